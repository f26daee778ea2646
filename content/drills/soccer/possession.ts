import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const POSSESSION: DrillSource[] = [
  {
    id: 'soccer-three-v-one-rondo',
    name: '3 v 1 rondo',
    kind: 'drill',
    intensity: 2,
    minutes: 10,
    ages: [9, ADULT_AGE],
    players: [4, 32],
    tags: ['possession', 'passing', 'first touch'],
    equipment: ['4 cones per group', '1 ball per group', '1 bib per group'],
    setUp:
      'Mark a 10 m square for each group of four. Three attackers take a side each, leaving one side empty. The defender starts in the middle, holding a bib. A fifth player swaps in whenever the defender changes.',
    howItRuns:
      'The attackers keep the ball, moving between sides so that the player on the ball always has a teammate to the left and to the right. Whoever loses the ball or plays it out takes the bib. Ten passes in a row score a point. Play rounds of two minutes.',
    coachingPoints: [
      'Move to the empty side while the ball is rolling, not after it arrives.',
      'Receive on the back foot, with your body open to both teammates.',
      'Draw the defender toward you before you pass.',
    ],
    easier: 'Use a 14 m square and have the defender walk.',
    harder: 'Use an 8 m square and allow two touches.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 passes to 2, and 3 runs to the empty side
      cones at top-left, top-right, bottom-left, bottom-right
      A1 at bottom-center with ball
      A2 at middle-left
      A3 at middle-right
      B4 at center
      B4 run lower-center
      A1 pass A2
      A3 run top-center
      next 2 has a pass on each side and finds 3, so 1 moves across
      B4 run middle-midleft
      A2 pass A3
      A1 run middle-right
    `,
  },
  {
    id: 'soccer-four-goal-switch',
    name: 'Four-goal switch',
    kind: 'game',
    intensity: 2,
    minutes: 15,
    ages: [6, ADULT_AGE],
    players: [4, 40],
    tags: ['possession', 'dribbling', 'passing'],
    equipment: ['4 mini goals or cone gates per field', '4 cones per field', '3 balls per field', 'Bibs'],
    setUp:
      'Mark a 30 m square for 4 v 4 or 5 v 5, or a 20 m square for 2 v 2 or 3 v 3, which suit players under nine. Put two mini goals on each end line, near the corners. Add fields until everyone plays. A spare player helps whichever team has the ball.',
    howItRuns:
      'Each team attacks two goals and defends two, with no goalkeepers. When defenders crowd one goal, attackers dribble or pass across to the other. Restart by dribbling or passing in from where the ball left, or from the end line after a goal. Play games of four minutes, and in each break ask which goal was open and how the players could tell.',
    coachingPoints: [
      'Look up: which goal is free?',
      'Crowded? Turn out and go the other way.',
      'Someone stay wide on the far side.',
    ],
    easier: 'Use cone gates 4 m wide and score by dribbling through.',
    harder: 'Allow three touches, and count a goal double if it comes within five seconds of a switch.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 attacks the left goal and draws the defenders across
      cones at 7,9, 93,9, 7,91, 93,91
      goals at 22,8, 78,8 facing down
      goals at 22,92, 78,92 facing up
      A1 at 20,72 with ball
      A2 at 48,68
      A3 at 84,56
      B4 at 38,36
      B5 at 58,48
      B6 at 64,24
      A1 dribble 18,46
      B4 run 20,32
      B5 run 36,46
      B6 run 42,22
      next The ball goes through 2 to 3, who scores in the open goal
      A1 pass A2
      A2 pass A3
      A3 dribble 80,30
      A3 shoot goal2
    `,
  },
  {
    id: 'soccer-four-v-four-plus-three',
    name: '4 v 4 plus 3',
    kind: 'game',
    intensity: 3,
    minutes: 16,
    ages: [14, ADULT_AGE],
    players: [11, 26],
    tags: ['possession', 'transition', 'passing'],
    equipment: ['4 cones per field', '6 balls per field', 'Bibs in 3 colors'],
    setUp:
      'Mark a field 25 m by 18 m for two teams of four and three neutrals, one on each end and one in the middle. Up to 17 players share a field 5 m larger each way, with bigger teams. From 18, use two fields, with teams of three if needed.',
    howItRuns:
      'The team with the ball spreads along the long sides and plays with the neutrals, making 7 v 4. It scores by moving the ball on the ground from one end neutral to the other. When the defenders win it, they spread out at once, and the team that lost it comes in to press. Play four rounds of three minutes with a minute of rest, changing the neutrals each time.',
    coachingPoints: [
      'Short passes draw them in, then play through.',
      'Middle player: stand between defenders, half turned.',
      'Win it and get wide. Lose it and get tight.',
    ],
    easier: 'Add 5 m each way, and do not allow tackles on the end neutrals.',
    harder: 'Allow two touches, and only one for the neutrals.',
    court: { surface: 'grid', view: 'full' },
    diagram: `
      step The end neutral passes to 1, which pulls the defenders to that side
      cones at top-left, top-right, bottom-left, bottom-right
      AN1 "N" at 50,90 with ball
      AN2 "N" at 54,50
      AN3 "N" at 50,10
      A1 at 10,68
      A2 at 10,32
      A3 at 90,32
      A4 at 90,68
      B5 at 44,70
      B6 at 70,72
      B7 at 36,40
      B8 at 68,34
      AN1 pass A1
      B5 run 24,69
      B6 run 50,80
      B7 run 18,50
      next 1 finds the middle neutral between them, who turns and plays to the far end for a point
      A1 pass AN2
      AN2 pass AN3
    `,
  },
];
