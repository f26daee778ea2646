import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const SETTING: DrillSource[] = [
  {
    id: 'volleyball-through-the-window',
    name: 'Set through the window',
    kind: 'drill',
    intensity: 1,
    minutes: 8,
    ages: [6, 11],
    players: [2, 40],
    tags: ['setting', 'ball control'],
    equipment: ['A light ball or beach ball per pair'],
    setUp:
      'Partners stand about 3 m apart anywhere in the gym, with 2 m between pairs. Each child first fits both hands around a ball on the floor and lifts it above the forehead: the gap between thumbs and first fingers is the window.',
    howItRuns:
      'One partner tosses a rainbow underhand. The other steps under it, catches it in the window, checks the hand shape and pushes it back high with arms and legs. Swap after eight. Hold the ball for a count of two in the first round, a count of one in the second, and as briefly as possible in the third.',
    coachingPoints: [
      'Hands up early, shaped like the ball.',
      'Look at the ball through your window.',
      'Bend, push and finish tall.',
    ],
    easier: 'Each child makes their own small toss, catches it in the window and pushes it to the partner.',
    harder: 'Both partners set with no catch and count their longest rally.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step 1 and 3 toss high; their partners step under and catch above the forehead
      A1 at 33,52 with ball
      A2 at 68,52
      A3 at 33,72 with ball
      A4 at 68,72
      A2 move 55,52
      A1 pass A2
      A4 move 55,72
      A3 pass A4
      next 2 and 4 check their hands and push the ball back in a high arc
      A2 set A1
      A4 set A3
    `,
  },
  {
    id: 'volleyball-front-back-long',
    name: 'Front set, back set, long set',
    kind: 'drill',
    intensity: 1,
    minutes: 9,
    ages: [12, ADULT_AGE],
    players: [3, 36],
    tags: ['setting', 'ball control'],
    equipment: ['A ball per group'],
    setUp:
      'Three players stand in a row parallel to the net, about 3.5 m apart, the middle one facing the ball. A fourth waits at one end and swaps in after each long set. Six rows fit on a court, 2.5 m apart; others use any clear floor.',
    howItRuns:
      'The first player sets to the middle, who back sets to the far end. That player sends a long, high set over the middle to the start. Count the laps without a drop, and move everyone along one place every 90 seconds.',
    coachingPoints: [
      'Take every ball above your forehead, front or back.',
      'Back set: hips forward, arms up past your ears.',
      'Long sets come from the legs.',
    ],
    easier: 'Close up to 2.5 m, and let the end players catch and toss.',
    harder:
      'The middle player jump sets, and an end player calls "front" or "back" while the ball is on its way.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step 1 sets to 2, who back sets to 3 without turning
      A1 at mid-court left 3.7 with ball
      A2 at mid-court facing left
      A3 at mid-court right 3.7
      A1 set A2
      A2 set A3
      next 3 sends a long, high set over 2 and back to the start
      A3 set A1
    `,
  },
  {
    id: 'volleyball-set-away-from-the-middle',
    name: 'Set away from the middle blocker',
    kind: 'drill',
    intensity: 2,
    minutes: 12,
    ages: [15, ADULT_AGE],
    players: [4, 12],
    tags: ['setting', 'attacking', 'blocking'],
    equipment: ['Net with antennas', 'Cart of balls'],
    setUp:
      'The setter starts in right back, with a hitter behind the attack line at each sideline and one middle blocker across the net. The coach has the cart in middle back, 6 m from the net. Spare hitters alternate, and collect balls outside the court.',
    howItRuns:
      'The coach slaps the ball to release the setter, then tosses high to the setting spot at the net. As the toss peaks, the blocker takes one clear step toward either sideline. The setter sets the other way, and the hitter attacks while the blocker tries to recover. Score a point for the right choice and another for an attack in court. Aim for 15 from ten balls, then change setter or blocker.',
    coachingPoints: [
      'Beat the pass to the target.',
      'Look ball, blocker, ball.',
      'Same posture for both sets: show nothing.',
    ],
    easier: 'Toss higher, and have the blocker move as the ball leaves the coach.',
    harder: 'Start from a served ball and a real pass, and add a blocker at each pin.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step The setter releases to the net; as the toss peaks, the middle blocker steps one way
      coach at left-seam with ball
      AS at zone-1 up 1
      A1 at left-approach
      A2 at right-approach
      BM at far-middle-net
      AS move target
      coach pass AS
      BM move far-middle-net left 1.9
      next The setter sets the other way, and 2 attacks the open net
      A2 move right-pin down 0.2
      AS set A2
      A2 attack far-zone-1
    `,
  },
];
