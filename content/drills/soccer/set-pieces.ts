import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const SET_PIECES: DrillSource[] = [
  {
    id: 'soccer-throw-in-options',
    name: 'Throw-in: feet or line',
    kind: 'drill',
    intensity: 1,
    minutes: 10,
    ages: [9, ADULT_AGE],
    players: [3, 36],
    tags: ['set pieces', 'first touch', 'possession'],
    equipment: ['4 cones per group', '1 ball per group', '1 bib per group'],
    setUp:
      'For each group of three or four, mark a box 15 m long and 10 m wide along a touchline, and pick an end to attack. The thrower stands outside it, with a receiver and a defender inside. A fourth player judges the throws and rotates in.',
    howItRuns:
      'Start with five unopposed throws each. Then the receiver checks toward the thrower and reads the defender. If the defender stays off, the throw goes to feet and is passed back to the thrower stepping in. If the defender follows tightly, the receiver spins and the throw goes down the line. The pair scores by dribbling over the far end. Rotate after five throws.',
    coachingPoints: [
      'Both feet down, both hands, from behind and over.',
      'Throw it to land at the feet, not to bounce at the knees.',
      'Throw, then step on: you are the free player.',
    ],
    easier: 'The defender only shadows, and the receiver points to where the ball should go.',
    harder: 'Add a second receiver and defender, and allow five seconds to throw.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step The defender stays off, so 2 checks in and 1 throws to feet
      cones at 22,10, 76,10, 22,90, 76,90
      text "Attack this end" at 49,5
      A1 at 16,68 with ball
      A2 at 60,42
      B3 at 60,28
      A2 run 48,60
      A1 pass A2
      next 1 steps onto the field for the return pass and dribbles over the end
      A1 run 28,46
      A2 pass A1
      A1 dribble 32,10
      step The defender follows tightly, so 2 spins and the throw goes down the line
      cones at 22,10, 76,10, 22,90, 76,90
      text "Attack this end" at 49,5
      A1 at 16,68 with ball
      A2 at 44,60
      B3 at 51,55
      A2 run 33,22 via 38,48
      A1 pass A2
    `,
  },
  {
    id: 'soccer-short-corner',
    name: 'Short corner 2 v 1',
    kind: 'drill',
    intensity: 1,
    minutes: 12,
    ages: [11, ADULT_AGE],
    players: [7, 18],
    tags: ['set pieces', 'crossing', 'shooting'],
    equipment: ['1 anchored goal', '8 balls', 'Bibs'],
    setUp:
      'A taker stands at the corner with the balls, a partner 12 m away and one defender guarding them. Two runners wait at the far side of the penalty area, against one defender and a goalkeeper. Extra players rotate in, or set up at the other corner and take turns.',
    howItRuns:
      'The taker passes short and loops behind the partner, which keeps the taker onside. If the defender presses, the partner lays the ball off to the taker, and if not, dribbles into the area. The free player drives a low cross as one runner attacks the near post and the other the penalty spot. Walk through it three times, then play six live corners from each side. A goal scores two for the attack, and a clearance one for the defense.',
    coachingPoints: [
      'Take it quickly, before a second defender comes.',
      'Hold the ball until the defender commits.',
      'Runners: go when the crosser looks up.',
    ],
    easier: 'Take out the defender in the middle and have the other one walk.',
    harder: 'Add two defenders. If a second one comes out, the taker crosses low straight from the corner.',
    court: { surface: 'soccer', view: 'half' },
    diagram: `
      step 7 plays short to 8, which draws out the defender
      BGK at 52,10
      A7 at right-corner with ball
      A8 at 85,23
      B2 at 72,10
      B4 at 44,17
      A9 at 40,28
      A10 at 33,36
      A7 pass A8
      B2 run 81,16
      next 7 loops behind 8 and takes the layoff
      A7 run 74,37 via 93,26, 86,37
      A8 pass A7
      next 9 attacks the near post, and 7 crosses low for 10
      A9 run 60,15
      A10 run 50,28
      A7 pass A10
      next 4 has followed 9, which leaves 10 free to shoot first time
      B4 at 55,20
      A10 shoot left-post
    `,
  },
];
