import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const DEFENDING: DrillSource[] = [
  {
    id: 'soccer-press-and-cover',
    name: 'Press and cover in pairs',
    kind: 'drill',
    intensity: 3,
    minutes: 12,
    ages: [10, ADULT_AGE],
    players: [4, 36],
    tags: ['defending', 'communication'],
    equipment: ['4 cones per group', '4 balls per group', 'Bibs'],
    setUp:
      'For each group of four to eight, mark a 15 m square. Pairs of defenders start on one end with the balls, and pairs of attackers on the other.',
    howItRuns:
      'A defender passes to either attacker. The nearer defender calls "ball" and presses, while the other covers from 3 m behind and to the inside. On each pass across they swap jobs. Attackers score one by dribbling over the end line within 20 seconds. Defenders score two by winning the ball and dribbling over the other. Rest as long as you worked, and change roles after five turns. No slide tackles.',
    coachingPoints: [
      'One goes, one covers: never side by side.',
      'Curve your run and show them toward your partner.',
      'Drop and swap while the pass is rolling.',
    ],
    easier: 'Narrow the area to 10 m and have the attackers walk through the first turns.',
    harder: 'Add a target player behind the defenders. A pass between them to the target scores three.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 3 passes to 1 and presses, while 4 covers behind and inside
      cones at top-left, top-right, bottom-left, bottom-right
      B3 at 34,10 with ball
      B4 at 64,10
      A1 at 30,88
      A2 at 72,88
      B3 pass A1
      B3 run 25,72 via 20,46
      B4 run 48,54
      next 1 passes across, so 4 presses and 3 drops in to cover
      A1 pass A2
      B4 run 74,74 via 66,60
      B3 run 50,62
    `,
  },
  {
    id: 'soccer-back-four-slide',
    name: 'Back four against six',
    kind: 'drill',
    intensity: 2,
    minutes: 18,
    ages: [15, ADULT_AGE],
    players: [11, 20],
    tags: ['defending', 'communication', 'teamwork'],
    equipment: ['1 anchored goal', '2 mini goals', '8 balls', 'Bibs'],
    setUp:
      'On half a field, a goalkeeper and a back four defend the goal, starting 25 m out and about 10 m apart. Six attackers play as three midfielders, two wingers and a striker. Put two mini goals on the halfway line. Spare players form a second back four or rotate into the attack.',
    howItRuns:
      'For three minutes the attackers only pass from side to side: the nearest defender steps to the ball and the other three slide across behind. Then play live, with offside, starting each attack from a midfielder. The line steps up on every back pass and drops when the player on the ball has time to look forward. Defenders score in the mini goals. Play sets of five attacks, then rest or swap the four.',
    coachingPoints: [
      'One steps out, three tuck in.',
      'Ball goes back, we go up together.',
      'No pressure on the ball? Side-on and drop.',
    ],
    easier: 'Narrow the field to 50 m and add a holding midfielder in front of the four.',
    harder: 'Push a midfielder up as a second striker, and serve a new ball the moment an attack ends.',
    court: { surface: 'soccer', view: 'half' },
    diagram: `
      step The ball goes wide to 7, so 3 presses and the other three slide across
      goals at 22,84, 78,84 facing up
      BGK at keeper
      B2 at 27,42
      B4 at 42,42
      B5 at 57,42
      B3 at 72,42
      A6 at 52,77
      A8 at 68,70 with ball
      A10 at 34,68
      A7 at 90,58
      A11 at 10,58
      A9 at 49,53
      A8 pass A7
      B3 run 86,50
      B5 run 72,35
      B4 run 57,34
      B2 run 41,34
      next The ball is forced back to 6, and the line steps up together, leaving 9 offside
      A9 at 49,38
      A7 pass A8
      A8 pass A6
      B3 run 75,53
      B5 run 64,52
      B4 run 52,52
      B2 run 36,52
    `,
  },
];
