import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const SERVING: DrillSource[] = [
  {
    id: 'volleyball-step-back-serving',
    name: 'Step-back serving',
    kind: 'drill',
    intensity: 1,
    minutes: 10,
    ages: [6, 14],
    players: [2, 32],
    tags: ['serving'],
    equipment: ['Net', 'A ball per lane, light for under-10s', 'A flat marker per player'],
    setUp:
      'Partners face each other over the net, each at a marker on the attack line, 3 m back. A court holds four lanes with one or two players at each end; past 16 players, add a court or a rope. Under-9s serve underhand over a net lowered to about 1.8 m.',
    howItRuns:
      'One player serves, and the partner collects the ball and serves back. After two serves in a row that cross the net and stay in the lane, a player moves their marker one big step back. A miss leaves the marker where it is. Note how far each player gets, and start a step short of that next time.',
    coachingPoints: [
      'Opposite foot points at your partner.',
      'Firm hand through the middle of the ball.',
      'Finish with your arm reaching to the target.',
    ],
    easier: 'Start 2 m from the net and throw the ball over, then try hitting it out of the hand.',
    harder: 'Serve overhand, and step back only when the partner catches it within one step.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step Partners serve to each other from markers on the attack lines
      queue A1 A2 A3 at 27,64 going right every 2.7 with balls
      queue B1 B2 B3 at 27,36 going right every 2.7
      cones at A1 left 0.8, A2 left 0.8, A3 left 0.8, B1 left 0.8, B2 left 0.8, B3 left 0.8
      A1 attack B1
      A2 attack B2
      A3 attack B3
      next Two good serves earn a step back, so each player finds their own distance
      A1 at 27,73
      A2 at 50,87
      B2 at 50,22
      B3 at 72.6,30
      cone1 at A1 left 0.8
      cone2 at A2 left 0.8
      cone5 at B2 left 0.8
      cone6 at B3 left 0.8
      B1 attack A1
      B2 attack A2
      B3 attack A3
    `,
  },
  {
    id: 'volleyball-deep-deep-short',
    name: 'Deep, deep, short serving',
    kind: 'drill',
    intensity: 1,
    minutes: 10,
    ages: [13, ADULT_AGE],
    players: [2, 32],
    tags: ['serving'],
    equipment: ['Net', 'A ball per pair', 'Eight flat markers per court'],
    setUp:
      'On the far side, mark a 3 m square in each deep corner (zones 1 and 5) and the middle 3 m of the front zone (zone 3). Servers spread along the end line, and each has a partner watching from outside the far court. Use a second court past eight pairs.',
    howItRuns:
      'Each server must land a ball in zone 1, then zone 5, then zone 3, staying on a target until it is hit. The partner calls where it landed and returns it along the sideline. Swap roles every five serves, and pick up where you left off. Pairs count their completed circuits in eight minutes.',
    coachingPoints: [
      'Same routine, same toss, every serve.',
      'Face the target with your hips and front foot.',
      'Flat palm and a stiff wrist: no spin.',
    ],
    easier: 'Use two targets, the left and right halves of the court.',
    harder: 'Tie elastic between the antenna tips. Deep serves count only when they pass under it.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step 1 starts on deep zone 1 while partners watch from outside the court
      A1 at left-serve with ball
      A2 at right-serve with ball
      A3 at middle-serve with ball
      B1 at 7,17
      B2 at 93,17
      B3 at 93,32
      cones at 15.4,23.7, 38.5,23.7, 38.5,10.5, 84.6,23.7, 61.5,23.7, 61.5,10.5, 38.5,36.8, 61.5,36.8
      text "Zone 1" at 27,7
      text "Zone 5" at 73,7
      text "Zone 3" at 50,36.8
      A1 attack 27,17
      next 2 has hit zone 1 and moves on to deep zone 5
      remove ball1
      A2 attack 73,17
      next 3 completes a circuit with a short serve to zone 3
      remove ball2
      A3 attack far-zone-3
    `,
  },
];
