import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const WARMUPS: DrillSource[] = [
  {
    id: 'soccer-driving-school',
    name: 'Driving school',
    kind: 'warmup',
    intensity: 1,
    minutes: 6,
    ages: [6, 9],
    players: [2, 40],
    tags: ['dribbling', 'coordination'],
    equipment: ['4 cones', '1 ball per player'],
    setUp:
      'Mark a 15 m square for up to 12 players, or a 25 m square for more. Everyone has a ball, which is their car. Stand where they can all see you.',
    howItRuns:
      'Players dribble anywhere without bumping another car. Teach one call at a time: "green" is go, "yellow" is tiny slow touches, "red" is stop with a foot on the ball, and "U-turn" is pull it back with the sole and drive the other way. Start at a walk and build to a run. For the last two minutes, hold up fingers now and then and have the drivers shout the number.',
    coachingPoints: [
      'Little touches, so you can always brake.',
      'Eyes up and find the empty road.',
      'Now drive with your other foot.',
    ],
    easier: 'Use only green and red, at a walk.',
    harder: 'Scatter cones as potholes, and walk through the square as a truck to steer around.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step On "green," everyone dribbles into empty space
      cones at 12,16, 88,16, 12,92, 88,92
      coach at 50,7
      text "Green!" at 66,7
      A1 at 22,54 with ball
      A2 at 50,28 with ball
      A3 at 78,82 with ball
      A4 at 52,70 with ball
      A1 dribble 30,26
      A2 dribble 78,34
      A3 dribble 70,52
      A4 dribble 24,80
      next On "U-turn," they pull the ball back and drive the other way
      text1 "U-turn!" at 66,7
      A1 dribble 26,56
      A2 dribble 48,34
      A3 dribble 78,80
      A4 dribble 50,66
    `,
  },
  {
    id: 'soccer-four-way-turns',
    name: 'Four-way turns',
    kind: 'warmup',
    intensity: 2,
    minutes: 8,
    ages: [8, ADULT_AGE],
    players: [4, 40],
    tags: ['dribbling', 'agility'],
    equipment: ['8 cones per group', '4 balls per group'],
    setUp:
      'For each group of four to eight, mark a 3 m box and put a start cone 8 m out from each side. One or two players stand at each start cone with one ball.',
    howItRuns:
      'The four with a ball dribble in together, turn at the edge of the box and dribble back to hand over. Anyone without a partner does ten toe taps between turns. Spend 90 seconds on each turn: sole drag-back, inside hook, outside hook, and a fake kick cut behind the standing leg. Change feet every time. Jog the first two rounds and speed up for the last two.',
    coachingPoints: [
      'Slow into the turn, fast out of it.',
      'Bend your knees and get low as you turn.',
      'Look up and arrive with the player opposite.',
    ],
    easier: 'Stop the ball with the sole, step past it, turn and dribble back.',
    harder: 'One player picks any turn, and the other three must spot it and copy it at once.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Four players dribble to the edge of the box together
      cones at 42,42, 58,42, 42,58, 58,58, 43,87, 13,43, 57,13, 87,57
      queue A1 A5 at 50,87 going down with ball
      queue A2 A6 at 13,50 going left with ball
      queue A3 A7 at 50,13 going up with ball
      queue A4 A8 at 87,50 going right with ball
      A1 dribble 50,62
      A2 dribble 38,50
      A3 dribble 50,38
      A4 dribble 62,50
      next They turn sharply and speed back to hand the ball over
      A1 dribble 50,87
      A2 dribble 13,50
      A3 dribble 50,13
      A4 dribble 87,50
    `,
  },
  {
    id: 'soccer-pass-in-order',
    name: 'Pass in order',
    kind: 'warmup',
    intensity: 1,
    minutes: 8,
    ages: [9, ADULT_AGE],
    players: [4, 40],
    tags: ['passing', 'first touch', 'communication'],
    equipment: ['4 cones per square', '2 balls per group', 'Bibs'],
    setUp:
      'Make groups of four to six and number the players in each. Mark a 20 m square for every two groups, who share it in different colors. Number 1 has the ball.',
    howItRuns:
      'Everyone jogs while 1 passes to 2, 2 to 3 and so on, with the last player passing to 1. The ball never stops. Every two minutes, change what players do after their pass: jog into space, then skip with high knees, then side-shuffle, and finally run hard for 5 m.',
    coachingPoints: [
      'Find your next player before the ball reaches you.',
      'Get where the passer can see you, and call.',
      'Take your first touch toward your next pass.',
    ],
    easier: 'Give each group its own square and let players stop the ball.',
    harder: 'Send a second ball around the same order, with a limit of two touches.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 2 moves into view, and 1 passes and jogs into new space
      cones at top-left, top-right, bottom-left, bottom-right
      A1 at 22,78 with ball
      A2 at 20,20
      A3 at 56,20
      A4 at 80,80
      A2 run 32,42
      A1 pass A2
      A1 run 48,82
      next 2 finds 3, who has already seen where 4 is going
      A2 pass A3
      A4 run 78,54
      A3 pass A4
      A2 run 20,66
    `,
  },
  {
    id: 'soccer-serve-and-cushion',
    name: 'Serve and cushion',
    kind: 'warmup',
    intensity: 1,
    minutes: 8,
    ages: [11, ADULT_AGE],
    players: [2, 40],
    tags: ['first touch', 'coordination'],
    equipment: ['2 cones per pair', '1 ball per pair'],
    setUp: 'Partners stand at cones 10 m apart, with 4 m between pairs. The server holds the ball.',
    howItRuns:
      'The receiver jogs in to about 4 m, and the server tosses underhand, no higher than the chest. The receiver plays the ball back to the hands and backpedals to the cone. Swap after eight serves. Do one round each of side-foot volleys, laces volleys, thigh then volley, and chest then volley, changing feet on every serve.',
    coachingPoints: [
      'Quick feet: get behind the ball.',
      'Give with the ball as it lands on you.',
      'Lock your ankle and aim for the hands.',
    ],
    easier: 'Let the toss bounce, settle it and pass it back on the ground.',
    harder: 'Toss a step to either side, and control on one side of the body but volley with the other.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Receivers jog in and the servers toss underhand
      cones at 22,14, 22,86, 62,14, 62,86
      text "10 m" at 10,50
      AS1 "S" at 30,14 with ball
      AS2 "S" at 70,14 with ball
      A1 at 30,86
      A2 at 70,86
      A1 run 30,46
      A2 run 70,46
      AS1 pass A1
      AS2 pass A2
      next They volley back to the hands and backpedal to their cones
      A1 pass AS1
      A2 pass AS2
      A1 run 30,86
      A2 run 70,86
    `,
  },
  {
    id: 'soccer-match-ready-lane',
    name: 'Match-ready lane',
    kind: 'warmup',
    intensity: 2,
    minutes: 12,
    ages: [12, ADULT_AGE],
    players: [3, 40],
    tags: ['mobility', 'passing', 'speed'],
    equipment: ['4 cones per lane', '1 ball per lane'],
    setUp:
      'For each group of three to six, set four cones in a row, 5 m apart. A server with a ball stands 8 m past the last cone. The rest line up at the first.',
    howItRuns:
      'Players jog up the lane with an exercise at each cone, return a pass from the server, and come back on the outside. Do two trips each of hip openers, hip closers, walking lunges, leg swings, and side hops that land on one leg and hold. Change the server with each exercise. Finish with three runs at about 60, 75 and 90 percent, braking in short steps at the last cone.',
    coachingPoints: [
      'Land softly, with your knee over your toes.',
      'Chest tall, and take your time on each move.',
      'Set your feet, then punch the pass back.',
    ],
    easier: 'Land the hops on two feet and take a touch before passing back.',
    harder: 'The server points left or right after the pass, and the player cuts that way for 5 m.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 jogs up the lane, with an exercise at each cone
      cones at 38,78, 38,64, 38,50, 38,36
      text "5 m" at 28,71
      queue A1 A2 A3 at 46,78 going down
      AS at 46,10 with ball
      A1 run 46,36
      AS pass A1
      next 1 returns the pass and comes back on the outside as 2 sets off
      A1 pass AS
      A1 run 55,93 via 68,46, 70,76
      A2 run 46,52
    `,
  },
];
