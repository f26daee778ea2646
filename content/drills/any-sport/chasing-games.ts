import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const CHASING_GAMES: DrillSource[] = [
  {
    id: 'any-sport-fox-tails',
    name: 'Fox tails',
    kind: 'game',
    intensity: 3,
    minutes: 8,
    ages: [6, 14],
    players: [4, 40],
    tags: ['agility', 'conditioning'],
    equipment: ['1 pinnie per player, plus spares', '4 cones'],
    setUp:
      'Mark a square well clear of walls: 10 m for four players, 15 m for twelve and 25 m for thirty or more. Each player tucks a pinnie in at one hip, with most of it hanging out. Stand at the side with the spares.',
    howItRuns:
      'Everyone tries to pull other tails while keeping their own. Whoever pulls a tail scores a point and brings it straight to you. A player who loses theirs runs to you for a new one and rejoins, so nobody is ever out. Players are safe on the way to you and back. No holding, pushing or covering a tail. Play five rounds of 45 seconds with 45 seconds of rest, each player trying to beat their own score.',
    coachingPoints: [
      'Look over both shoulders.',
      'Fake one way, burst the other.',
      'Swing your hip away and keep your hands off the chaser.',
    ],
    easier: 'Only you and one or two players chase, so that the rest can think about dodging.',
    harder: 'Wear a tail on each hip and play in two teams that work together to corner a runner.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 pulls 2's tail, while 4 dodges away from 3
      cones at 8,12, 82,12, 82,86, 8,86
      coach at 93,48
      text "Tails" at 93,56
      A1 at 22,24
      A2 at 56,32
      A3 at 18,74
      A4 at 46,64
      A1 run A2
      A3 run 39,64
      A4 run 72,78 via 53,55, 61,68
      next 2 fetches a new tail and 1 hands in the stolen one; both rejoin
      A2 run 89,41
      A1 run 86,50 via 62,45
      A3 run 62,78
      A4 run 36,50 via 68,62
    `,
  },
  {
    id: 'any-sport-corner-raiders',
    name: 'Corner raiders',
    kind: 'game',
    intensity: 3,
    minutes: 10,
    ages: [6, ADULT_AGE],
    players: [4, 36],
    tags: ['speed', 'conditioning', 'communication'],
    equipment: ['7 balls or beanbags per square', '4 cones or hoops per square'],
    setUp:
      'On grass or a dry floor, mark a 12 m square with a team of one to three players at each corner and seven balls in the middle. Add a square for every twelve players.',
    howItRuns:
      'One runner per team fetches a ball, carries or dribbles it home and tags the next runner. Once the middle is empty, runners raid the other corners. Take one ball at a time, with no throwing and no guarding. The first team with three balls at home wins the round; after 60 seconds, call it a tie. Rest for 45 seconds while the balls go back, and play five rounds.',
    coachingPoints: [
      'Eyes up in the middle, and slow down to pick up.',
      'Raid the team that is closest to three.',
      'Teammates, tell your runner where to go next.',
    ],
    easier: 'Use twelve balls and no raids, and count them when the middle is empty.',
    harder: 'Widen the square to 18 m and bring each ball home with the weaker hand or foot.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step One runner from each corner races to the seven balls
      cones at 10,10, 90,10, 90,90, 10,90
      balls at 42,42, 58,42, 58,58, 42,58, 50,47, 47,52, 53,52
      A1 at 17,17
      A2 at 83,17
      A3 at 83,83
      A4 at 17,83
      A1 run ball1
      A2 run ball2
      A3 run ball3
      A4 run ball4
      next Carry or dribble one ball home at a time
      A1 at 36,36
      ball1 with A1
      A2 at 64,36
      ball2 with A2
      A3 at 64,64
      ball3 with A3
      A4 at 36,64
      ball4 with A4
      A1 dribble 16,16
      A2 dribble 84,16
      A3 dribble 84,84
      A4 dribble 16,84
      step With the middle empty, 1 raids a corner for a winning third ball
      cones at 10,10, 90,10, 90,90, 10,90
      balls at 5,15, 15,5, 82,12, 94,16, 85,94, 94,85, 6,84
      A1 at 19,19
      A2 at 86,48
      A3 at 58,86
      A4 at 30,68
      A1 run ball3 via 50,24
      A1 dribble 22,8
      A2 run 90,79
      A3 run 14,84
      A4 run 20,46
    `,
  },
];
