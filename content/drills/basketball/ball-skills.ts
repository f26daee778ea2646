import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const BALL_SKILLS: DrillSource[] = [
  {
    id: 'basketball-crossover-zigzag',
    name: 'Crossover zigzag',
    kind: 'drill',
    intensity: 2,
    minutes: 10,
    ages: [6, ADULT_AGE],
    players: [1, 32],
    tags: ['dribbling', 'footwork', 'agility'],
    equipment: ['1 ball per player', '4 cones per lane'],
    setUp:
      'Set four cones in a zigzag between half court and the baseline, 16 ft (5 m) from one to the next. Up to eight players line up at half court with a ball each. Two lanes fit in each half, one beside each sideline.',
    howItRuns:
      'Dribble at each cone with the hand on that side, plant the outside foot, push the ball across below the knees and burst toward the next cone. The next player goes when you reach the second cone. Dribble back outside the sideline. Make three trips at a walk, three at a jog and three at full speed, calling out how many fingers the coach holds up at the baseline.',
    coachingPoints: [
      'Cross it low and quick, under your knees.',
      'Slow into the cone, fast out of it.',
      'Eyes up: how many fingers?',
    ],
    easier: 'For first-year players: stop at each cone, catch the ball and start again with the other hand.',
    harder:
      'Go between the legs or behind the back, then swap the cones for a defender who tries to turn the dribbler three times.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 attacks each cone and crosses over to the other hand
      queue A1 A2 A3 at 68,87 going left every 1.4 with balls
      cones at 90,70, 64,54, 90,38, 64,22
      coach at 70,4.5
      A1 dribble cone1 left 0.6
      A1 dribble cone2 right 0.6
      next 2 starts as 1 leaves the second cone
      A1 dribble cone3 left 0.6
      A1 dribble cone4 right 0.6
      A2 dribble cone1 left 0.8
      next 1 dribbles back outside the sideline
      A1 dribble 96,88 via 84,14, 95,24, 96,50
      A2 dribble cone2 right 0.6
    `,
  },
  {
    id: 'basketball-jump-stop-pivot-pass',
    name: 'Jump stop, pivot, pass',
    kind: 'drill',
    intensity: 2,
    minutes: 8,
    ages: [6, 14],
    players: [2, 36],
    tags: ['footwork', 'passing', 'dribbling'],
    equipment: ['1 ball per group', '1 cone per group'],
    setUp:
      'Groups of two to four line up on a sideline, 10 ft (3 m) apart, each with a ball and a cone 15 ft (4.5 m) in front. Nine groups fit along a full court.',
    howItRuns:
      'The first player dribbles to the cone and lands on both feet at once with the ball under the chin. They freeze for a count of two, turn on the ball of one foot to face their line, pass to the next player and jog to the back. Spend two minutes on each turn: forward on the left foot, forward on the right, then backward on each. A stop and turn with no travel earns the group a point.',
    coachingPoints: [
      'Two feet, one sound.',
      'Your pivot foot is glued to the floor.',
      'Stay low as you turn, then step into the pass.',
    ],
    easier: 'Move the cone in to 8 ft (2.5 m), carry the ball out and use forward turns only.',
    harder:
      'The next player follows and crowds the dribbler, who must pivot twice and step past them to pass to a third.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 and 3 dribble to their cones and land in a jump stop
      queue A1 A2 at 11,57 going left with ball
      queue A3 A4 at 11,76 going left with ball
      cones at 44,57, 44,76
      A1 dribble 38,57
      A3 dribble 38,76
      next They pivot to face their line, pass and jog to the back
      A2 at 11,57
      A4 at 11,76
      A1 pass A2
      A3 pass A4
      A1 run 4,53 via 22,49
      A3 run 4,72 via 22,68
    `,
  },
  {
    id: 'basketball-bullseye-bounce-passes',
    name: 'Bullseye bounce passes',
    kind: 'drill',
    intensity: 1,
    minutes: 8,
    ages: [6, 10],
    players: [2, 40],
    tags: ['passing', 'coordination', 'teamwork'],
    equipment: ['1 ball per pair', '2 flat markers or tape crosses per pair'],
    setUp:
      'Partners face each other 12 ft (3.5 m) apart, with two flat markers that split the gap into thirds. Line pairs up side by side, 7 ft (2 m) apart, so that all passes go across the court. Use two rows for more than 24 players.',
    howItRuns:
      'Each passer aims a two-hand bounce pass at the marker nearer their partner, so that the ball comes up to the waist. The pair scores one point for hitting the marker and another for a clean catch. Play four rounds of 90 seconds. Pairs try to beat their first score, then change partners for the last two rounds.',
    coachingPoints: [
      'Step at the target and push from your chest.',
      'Finish with your thumbs pointing down.',
      'No pass until you see your partner’s hands.',
    ],
    easier: 'Stand 8 ft (2.5 m) apart with a lighter ball, and aim into a hoop laid on the floor.',
    harder:
      'Step out to the side, as if around a defender, and pass with one hand. Alternate right and left.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 and 3 bounce the ball on the far marker, two thirds of the way across
      A1 at 32,60 with ball
      A2 at 68,60
      A3 at 32,72 with ball
      A4 at 68,72
      cones at 44,60, 56,60, 44,72, 56,72
      text "Aim" at 56,54
      A1 pass A2
      A3 pass A4
      next Their partners catch at the waist and aim back at the other marker
      text1 at 44,54
      A2 pass A1
      A4 pass A3
    `,
  },
  {
    id: 'basketball-fake-a-pass-make-a-pass',
    name: 'Fake a pass, make a pass',
    kind: 'drill',
    intensity: 2,
    minutes: 8,
    ages: [9, ADULT_AGE],
    players: [3, 36],
    tags: ['passing', 'footwork', 'defense'],
    equipment: ['1 ball per group'],
    setUp:
      'Groups of three: two passers 15 ft (4.5 m) apart and a defender an arm’s length from the ball. A fourth player counts deflections and rotates in. Six groups fit in each half court.',
    howItRuns:
      'The passer may pivot but not dribble or lob. They fake to move the defender’s hands, then pass through the gap: past an ear or under an arm. The receiver holds the ball until the defender arrives, so that every pass is under pressure. Change the defender every 30 seconds. Each deflection is a point, and the most points after three turns each wins.',
    coachingPoints: [
      'Fake high, pass low. Fake low, pass high.',
      'Step past the defender’s hip; don’t lean back.',
      'Defenders, trace the ball with both hands.',
    ],
    easier: 'The defender stays a big step away and keeps one hand behind their back.',
    harder: 'In fours, two defenders trap the passer, who has four seconds to split them with a pass.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 fakes high, steps past the defender’s hip and bounces the ball to 2
      A1 at 32,66 with ball
      A2 at 68,66
      B3 at 39,61.5
      A1 pass A2
      next 2 holds the ball until the defender has closed in
      B3 run 61,70.5
      next 2 fakes low and passes by the defender’s ear
      A2 pass A1
    `,
  },
];
