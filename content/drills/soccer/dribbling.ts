import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const DRIBBLING: DrillSource[] = [
  {
    id: 'soccer-gate-hunt',
    name: 'Dribbling gate hunt',
    kind: 'drill',
    intensity: 2,
    minutes: 8,
    ages: [6, 11],
    players: [2, 36],
    tags: ['dribbling', 'agility'],
    equipment: ['16 cones per square', '1 ball per player'],
    setUp:
      'For every nine players or fewer, mark a 20 m square and scatter six cone gates in it, each 2 m wide. Everyone has a ball.',
    howItRuns:
      'Players have 45 seconds to dribble through as many gates as they can, counting out loud. The same gate never counts twice in a row, and if a gate is busy they find another. Rest for 30 seconds, then try to beat your own score. Play six rounds: two with either foot, two with the right and two with the left.',
    coachingPoints: [
      'Spot your next gate before you finish this one.',
      'Big touches in space, small touches at the gate.',
      'Toe down, and push the ball with your laces.',
    ],
    easier: 'Make the gates 3 m wide and visit each one with no clock.',
    harder: 'Two players without a ball move around and close gates by standing in them.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Each player dribbles through a free gate
      cones at 6,6, 94,6, 6,94, 94,94
      cones at 16,66, 28,66, 22,24, 34,30, 58,14, 58,26, 76,44, 88,44, 66,74, 66,86, 44,54, 56,54
      A1 at 22,84 with ball
      A2 at 42,18 with ball
      A3 at 84,80 with ball
      A1 dribble 22,50
      A2 dribble 76,21
      A3 dribble 50,80
      next They look up, turn and go for a different gate
      A1 dribble 33,13
      A2 dribble 85,60
      A3 dribble 50,40
    `,
  },
  {
    id: 'soccer-two-gate-duel',
    name: 'Two-gate duel',
    kind: 'drill',
    intensity: 3,
    minutes: 10,
    ages: [6, ADULT_AGE],
    players: [4, 36],
    tags: ['dribbling', 'defending', 'speed'],
    equipment: ['6 cones per group', '3 balls per group'],
    setUp:
      'For each group of four to six, mark a 12 m square with a 2 m gate in both corners of one end. Defenders line up between the gates with the balls, and attackers at the other end.',
    howItRuns:
      'The defender passes to the attacker and runs out to close down. The attacker has eight seconds to dribble through either gate for a point. A defender who wins the ball scores by dribbling over the opposite line. Both then change lines, and the next pair starts. No slide tackles. Play to five points, then change opponents.',
    coachingPoints: [
      'Run straight at the defender, so both gates stay open.',
      'Drop your shoulder one way and burst the other.',
      'Defender: arrive fast, slow down, get low.',
    ],
    easier:
      'The attacker starts with the ball and the gates are 4 m wide. Start here with players under eight.',
    harder: 'Allow five seconds, and count the gate on the side of the weaker foot double.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 3 passes to 1 and closes down
      cones at 14,15, 27,15, 73,15, 86,15, 14,85, 86,85
      queue B3 B4 at 50,15 going up with ball
      queue A1 A2 at 50,85 going down
      B3 pass A1
      B3 run 44,42
      next 1 fakes toward the left gate, then bursts through the right one
      B3 run 28,36
      A1 dribble 81,8 via 44,62, 68,44
    `,
  },
  {
    id: 'soccer-shield-and-escape',
    name: 'Shield and escape',
    kind: 'drill',
    intensity: 2,
    minutes: 8,
    ages: [8, ADULT_AGE],
    players: [2, 40],
    tags: ['possession', 'dribbling', 'strength'],
    equipment: ['4 cones per pair', '1 ball per pair'],
    setUp:
      'Pair players of similar size. Give each pair a ball and a 6 m square, with 3 m between squares. A spare player joins a pair and rotates in.',
    howItRuns:
      'The attacker stands side-on and keeps the ball on the far foot while the defender tries to get around and poke it away. After about ten seconds call "escape," and the attacker turns away from the defender and dribbles out over any side. Score a point for keeping the ball and another for escaping. Rest for 20 seconds and swap. No pushing, holding or kicking through the legs.',
    coachingPoints: [
      'Ball, body, defender: stay in that order.',
      'Knees bent, feet wide, arm low to feel the pressure.',
      'When they commit to one side, spin out the other.',
    ],
    easier: 'The defender walks and scores by touching the ball with a sole.',
    harder: 'Name the side that the attacker must leave by.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 2 tries to get around, and 1 moves the ball away to stay in between
      cones at 20,20, 80,20, 20,80, 80,80
      text "6 m" at 50,86
      A1 at 40,52 with ball
      B2 at 33,57
      B2 run 51,45 via 29,46, 38,39
      A1 dribble 58,58
      next On "escape," 2 lunges one way, so 1 spins out the other
      text "Escape!" at 50,10
      B2 run 70,48 via 61,43
      A1 dribble 32,90 via 48,68
    `,
  },
  {
    id: 'soccer-pirate-crossing',
    name: 'Pirate crossing',
    kind: 'game',
    intensity: 2,
    minutes: 8,
    ages: [6, 10],
    players: [4, 32],
    tags: ['dribbling', 'defending'],
    equipment: ['4 cones per field', '2 mini goals per field', '1 ball per player', 'Bibs'],
    setUp:
      'For up to 16 players, mark a 20 m square with a mini goal, the treasure chest, on each side. Pick one pirate for every six players or fewer. The others are sailors, and line up on one end with a ball each.',
    howItRuns:
      'On "set sail," the sailors dribble across and stop the ball on the far line. Pirates try to steal a ball and score in either chest, and its owner may win it back until it goes in. A sailor whose ball is scored joins the pirates, so nobody sits out. Cross back and forth until one or two sailors are left, who start the next game as pirates. No slide tackles.',
    coachingPoints: [
      'Look for the gap, then go fast.',
      'Keep the ball on the foot far from the pirate.',
      'Lost it? Chase it and win it back!',
    ],
    easier: 'The coach is the only pirate, and walks.',
    harder: 'Narrow the field to 12 m and allow ten seconds to cross.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step The sailors set off, and the pirate goes after 3
      cones at top-left, top-right, bottom-left, bottom-right
      goal at 8,50 facing right
      goal at 92,50 facing left
      A1 at 24,90 with ball
      A2 at 44,90 with ball
      A3 at 68,90 with ball
      BP at 50,26
      A1 dribble 22,48
      A2 dribble 38,54
      A3 dribble 62,66
      BP run 58,56
      next 1 and 2 get across, while the pirate steals the ball and scores before 3 can win it back
      ball3 with BP
      A1 dribble 24,10
      A2 dribble 44,10
      BP shoot goal2
      A3 run 84,62
    `,
  },
];
