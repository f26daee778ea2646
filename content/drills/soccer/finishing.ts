import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const FINISHING: DrillSource[] = [
  {
    id: 'soccer-two-way-goal',
    name: 'Two-way goal shooting',
    kind: 'drill',
    intensity: 1,
    minutes: 10,
    ages: [6, 12],
    players: [2, 36],
    tags: ['shooting', 'dribbling'],
    equipment: ['4 cones per pair', '1 ball per pair'],
    setUp:
      'Give each pair a cone goal 3 m wide, with a shooting cone 6 m out on both sides. Partners face each other through the goal, each 12 m from it, and the one waiting stands off to the side. Set the goals in one row, 8 m apart. There are no goalkeepers.',
    howItRuns:
      'One player dribbles to the shooting cone and strikes the moving ball through the goal with the laces. The partner lets it slow down, collects it and attacks from the other side. A goal counts if it is below knee height. Play three rounds of two to three minutes: stronger foot, other foot, then a match between partners.',
    coachingPoints: [
      'Plant your foot beside the ball.',
      'Toe down, and hit it with your laces.',
      'Lean over it and land on your shooting foot.',
    ],
    easier: 'Widen the goal to 5 m and stop the ball before shooting.',
    harder: 'Move the shooting cones back to 9 m, and beat the cone with a fake before the shot.',
    court: { surface: 'grid', view: 'full' },
    diagram: `
      step 1 dribbles to the shooting cone and shoots through the goal
      cones at 41,50, 59,50, 42,70, 58,30
      text "3 m goal" at 75,50
      A1 at 50,90 with ball
      A2 at 70,10
      A1 dribble 50,70
      A1 shoot 50,10
      next 2 collects the ball while 1 jogs back out of the way
      A2 run ball1
      A1 run 68,90
      next 2 dribbles in and shoots from the other side
      A2 dribble 50,30
      A2 shoot 50,90
    `,
  },
  {
    id: 'soccer-layoff-and-finish',
    name: 'Layoff and finish',
    kind: 'drill',
    intensity: 2,
    minutes: 12,
    ages: [10, ADULT_AGE],
    players: [4, 16],
    tags: ['shooting', 'passing'],
    equipment: ['1 anchored goal per group', '1 cone per group', '8 balls per group'],
    setUp:
      'With a goalkeeper in goal, a target player stands 16 m out, facing away from it. Shooters line up with the balls at a cone 15 m farther out. Bring everything 5 m closer for players under 13. Use a second goal for more than eight players.',
    howItRuns:
      'The shooter passes firmly to the target and runs forward. The target lays the ball off to one side for a shot within two touches, then spins to follow in for a rebound. The shooter becomes the target, and the target fetches the ball and joins the line. Wait until the goalkeeper is up and set. Play five minutes to each side, counting goals.',
    coachingPoints: [
      'Look at the keeper, then at the ball.',
      'Knee over the ball, low to the far post.',
      'Target: soft layoff, then follow every shot.',
    ],
    easier: 'The coach is the target and stops the ball for the shooter.',
    harder:
      'Shoot first time, with a defender who chases from 3 m behind the shooter and stays on their feet.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 passes firmly to the target
      goal at 50,6 facing down
      BGK at 50,13
      text "16 m" at 26,26
      AT at 50,43
      cone at 43,80
      queue A1 A2 A3 at 50,80 going down with balls
      A1 pass AT
      next The target lays it off into the path of 1
      A1 run 67,52
      AT pass A1
      next 1 shoots for the far post, and the target spins to follow in
      BGK at 56,13
      A1 shoot 47,8
      AT run 41,20 via 41,35
    `,
  },
  {
    id: 'soccer-overlap-and-cutback',
    name: 'Overlap and cutback',
    kind: 'drill',
    intensity: 2,
    minutes: 15,
    ages: [12, ADULT_AGE],
    players: [5, 32],
    tags: ['crossing', 'shooting', 'passing'],
    equipment: ['1 anchored goal per end', '2 cones per end', '10 balls per end'],
    setUp:
      'Use one end of the field, with a goalkeeper. A winger starts with the ball 35 m out near the touchline, a fullback 8 m behind, and two forwards in the middle 28 m out. A cone 18 m from the goal line stands for the opposing fullback. With nine or more players, use both wings in turn, and with more than 18, both ends.',
    howItRuns:
      'The winger dribbles inside, then passes behind the cone for the fullback, who sprints around the outside. As the fullback reaches the ball, one forward runs to the near post and the other arrives late at the penalty spot. The fullback picks one with a low cross, to be finished first time. Walk back around the outside. Change roles every four minutes and count goals out of ten attacks.',
    coachingPoints: [
      'Winger: go inside to open the lane.',
      'Forwards: wait, then arrive at speed.',
      'Look up before you cross, and pick a player.',
    ],
    easier: 'Take out the goalkeeper and allow a touch before the cross and the shot.',
    harder: 'Add a center back who marks one forward, so the fullback must find the other.',
    court: { surface: 'soccer', view: 'half' },
    diagram: `
      step Winger 7 dribbles inside, then passes for the overlapping fullback, 2
      BGK at 53,10
      cone at 84,34
      A7 at 84,59 with ball
      A2 at 90,71
      A9 at 54,48
      A10 at 38,48
      A7 dribble 71,42
      A2 run 85,15 via 92,38
      A7 pass A2
      next 9 runs to the near post, and 2 cuts the ball back for 10
      A9 run 62,13
      A10 run 49,26
      A2 pass A10
      next 10 finishes first time
      A10 shoot left-post
    `,
  },
  {
    id: 'soccer-free-wingers',
    name: 'Free wingers game',
    kind: 'game',
    intensity: 3,
    minutes: 20,
    ages: [14, ADULT_AGE],
    players: [10, 22],
    tags: ['crossing', 'shooting', 'defending'],
    equipment: ['2 anchored goals', '14 cones', '8 balls', 'Bibs in 3 colors'],
    setUp:
      'Mark a field 45 m long and 44 m wide, with a goal and goalkeeper at each end. Cone off a 6 m channel inside each touchline for a neutral winger. Play 3 v 3 to 6 v 6 in the middle. With more than 16 players, rotate a third team in.',
    howItRuns:
      'The wingers play for the team with the ball, have three touches and cannot be tackled. An ordinary goal counts one, and a goal from a cross counts three, whether by foot or header. Play four games of four minutes, changing wingers in the breaks. To limit heading, allow high crosses in one game only and keep them below the waist in the rest.',
    coachingPoints: [
      'Ball goes wide, fill the near post and the far post.',
      'Cross between the keeper and the defenders.',
      'Defenders: open up, so you see ball and runner.',
    ],
    easier: 'Give the wingers unlimited touches and keep every cross on the ground.',
    harder:
      'One defender may enter the channel after the first touch, and the far winger may come in to finish.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 passes into the channel, and the free winger carries the ball forward
      cones at 5,7, 95,7, 5,93, 95,93
      cones at 19,7, 19,30, 19,50, 19,70, 19,93, 81,7, 81,30, 81,50, 81,70, 81,93
      goal at 50,6 facing down
      goal at 50,94 facing up
      BGK at 53,12
      AGK at 50,88
      A1 at 50,68 with ball
      A2 at 66,48
      A3 at 30,52
      AW1 "W" at 88,57
      AW2 "W" at 12,44
      B4 at 48,57
      B5 at 56,38
      B6 at 42,40
      A1 pass AW1
      AW1 dribble 88,22
      next 2 runs to the near post, and the cross finds 3 at the far post
      A2 run 63,15
      A3 run 38,25 via 30,36
      AW1 pass A3
      A3 shoot 47,8
    `,
  },
];
