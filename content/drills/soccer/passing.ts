import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const PASSING: DrillSource[] = [
  {
    id: 'soccer-step-back-passing',
    name: 'Step-back gate passing',
    kind: 'drill',
    intensity: 1,
    minutes: 8,
    ages: [6, 11],
    players: [2, 40],
    tags: ['passing', 'first touch'],
    equipment: ['2 cones per pair', '1 ball per pair'],
    setUp:
      'Each pair has a ball and a cone gate 1.5 m wide. Partners face each other through it, each 2 m away. Put the gates in a row, 4 m apart, so that all passes travel the same way.',
    howItRuns:
      'Partners stop the ball and pass it through the gate with the inside of the foot. After three good passes in a row, both take a big step back. After a miss, both take a step in. See how far apart each pair can get in three minutes, then start again with the other foot.',
    coachingPoints: [
      'Point your standing foot at the gate.',
      'Toe up, ankle stiff, hit the middle of the ball.',
      'Get behind the ball and stop it softly.',
    ],
    easier: 'Widen the gate to 3 m and step back after every good pass.',
    harder: 'Narrow the gate to 1 m, receive with one foot and pass with the other.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Partners start close and pass through the gate
      cones at 44,50, 56,50
      A1 at 50,66 with ball
      A2 at 50,34
      A1 pass A2
      next After three in a row, both take a big step back
      A1 run 50,86
      A2 dribble 50,14
      next They pass again from farther apart
      A2 pass A1
    `,
  },
  {
    id: 'soccer-touch-around-the-gate',
    name: 'First touch around the gate',
    kind: 'drill',
    intensity: 1,
    minutes: 10,
    ages: [8, ADULT_AGE],
    players: [2, 40],
    tags: ['first touch', 'passing'],
    equipment: ['2 cones per pair', '1 ball per pair'],
    setUp:
      'Partners stand 10 m apart, with 6 m between pairs. The receiver waits 1 m behind a 2 m cone gate, which stands for a defender.',
    howItRuns:
      'The server passes through the gate. The receiver takes one touch sideways past a cone, passes back outside the gate with the second touch and returns to the middle. Alternate sides, and swap after ten. Score a point for each clean two-touch return. Play rounds with the inside of the foot, with the outside, and with a fake the other way first.',
    coachingPoints: [
      'Stay on your toes as the ball travels.',
      'Push it out of your feet, one stride away.',
      'Touch, step, pass: keep the rhythm.',
    ],
    easier: 'Narrow the gate to 1 m and allow three touches.',
    harder:
      'The server hits the pass firmly and points to a side as it travels. The receiver must go the other way.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 passes through the gate, and 2 takes the first touch past the right cone
      cones at 42,72, 58,72
      text "10 m" at 14,48
      A1 at 50,14 with ball
      A2 at 50,82
      A1 pass A2
      A2 dribble 72,79
      next 2 passes back with the second touch and returns to the middle
      A2 pass A1
      A2 run 50,82
      next The next ball goes around the left cone
      A1 pass A2
      A2 dribble 28,79
      A2 pass A1
    `,
  },
  {
    id: 'soccer-up-back-and-through',
    name: 'Up, back and through',
    kind: 'drill',
    intensity: 2,
    minutes: 12,
    ages: [12, ADULT_AGE],
    players: [4, 36],
    tags: ['passing', 'first touch', 'communication'],
    equipment: ['5 cones per group', '3 balls per group'],
    setUp:
      'For each group of four to six, set a start cone, a cone for the forward 18 m ahead, and one for the midfielder halfway up and 6 m to the left. Put a 4 m gate 5 m beyond the forward and 8 m to the right. Spare players wait at the start with the balls.',
    howItRuns:
      'The forward checks toward the ball. The starter passes up to the forward, who sets it back first time for the midfielder. The starter runs on, and the midfielder plays through the gate to meet that run. The runner dribbles back around the outside as the next one starts. Change the forward and midfielder every two minutes, and mirror the layout halfway through.',
    coachingPoints: [
      'Firm pass up, soft pass back.',
      'Midfielder: arrive late, facing forward.',
      'Pass into the run, so nobody breaks stride.',
    ],
    easier: 'Shorten every distance by a third and allow two touches.',
    harder: 'Put a defender behind the forward, who sets the ball if marked tightly and turns if not.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Up: the forward checks toward the ball and 1 passes to feet
      cones at 39,85, 46,18, 14,56, 65,11, 78,18
      queue A1 A2 at 46,85 going down with ball
      AF at 46,25
      AM at 21,56
      AF run 46,41
      A1 pass AF
      next Back: the forward sets it for the midfielder as 1 starts to run
      AM run 38,64
      AF pass AM
      A1 run 76,52 via 64,74
      next Through: the midfielder passes through the gate to meet the run
      A1 run 77,7 via 87,24
      AM pass A1
    `,
  },
  {
    id: 'soccer-through-ball-end-zones',
    name: 'Through-ball end zones',
    kind: 'game',
    intensity: 2,
    minutes: 15,
    ages: [9, ADULT_AGE],
    players: [4, 40],
    tags: ['passing', 'possession', 'first touch'],
    equipment: ['8 cones per field', '3 balls per field', 'Bibs'],
    setUp:
      'Mark a field 30 m by 22 m with a 5 m end zone beyond each end, for 3 v 3 to 5 v 5. For 2 v 2, use 20 m by 15 m. Add a field for every ten players.',
    howItRuns:
      'A team scores when a player runs into the end zone it attacks and controls a pass there. Nobody may enter before the pass is played, dribble in or wait there, and defenders stay out. The scorer leaves the ball for the other team to bring out. Restart from the sides with a pass. Play three games of four minutes with a minute between.',
    coachingPoints: [
      'Run when the passer looks up.',
      'Weight the pass so it slows down in the zone.',
      'No gap? Keep the ball and move them again.',
    ],
    easier: 'Add a neutral player who always helps the team with the ball.',
    harder: 'The scoring pass must be played first time, and defenders may follow runners in.',
    court: { surface: 'grid', view: 'full' },
    diagram: `
      step The way forward is blocked, so 1 passes to 2, which draws out 5
      cones at 10,5, 90,5, 10,18, 90,18, 10,82, 90,82, 10,95, 90,95
      text "End zone" at 28,11
      text "End zone" at 28,89
      A1 at 54,68 with ball
      A2 at 20,54
      A3 at 80,42
      B4 at 54,56
      B5 at 30,28
      B6 at 68,36
      A1 pass A2
      B5 run 20,42
      next 2 passes between the defenders, and 3 runs in to control it in the end zone
      A3 run 62,11 via 78,26
      A2 pass A3
    `,
  },
];
