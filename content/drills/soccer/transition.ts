import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const TRANSITION: DrillSource[] = [
  {
    id: 'soccer-ten-second-counter',
    name: 'Ten-second counterattack',
    kind: 'drill',
    intensity: 3,
    minutes: 15,
    ages: [13, ADULT_AGE],
    players: [7, 22],
    tags: ['transition', 'shooting', 'speed'],
    equipment: ['1 anchored goal', '8 balls', 'Bibs'],
    setUp:
      'On half a field, three attackers spread out 45 m from goal. Two defenders start 25 m out, in front of a goalkeeper, and a third waits on the halfway line. The coach has the balls there, and the other players wait in threes.',
    howItRuns:
      'Pass to an attacker, as if the ball had just been won, and count down from ten. The third defender chases on the first touch, so the 3 v 2 lasts only a moment. Attackers must shoot before zero, and offside applies. Defenders who win the ball score by passing to the coach. Walk back, with at least 45 seconds between runs, and change defenders after five attacks.',
    coachingPoints: [
      'First touch forward, and drive at a defender.',
      'Runners: stay wide and stay onside.',
      'Release it the moment the defender steps.',
    ],
    easier: 'Allow 15 seconds and hold the chaser for a count of three.',
    harder: 'Allow seven seconds and send a second chaser.',
    court: { surface: 'soccer', view: 'half' },
    diagram: `
      step The coach serves, 1 drives at the defenders, and 6 gives chase
      BGK at 48,10
      B4 at 41,41
      B5 at 61,38
      B6 at 62,84
      coach at 30,86 with ball
      A1 at 50,73
      A2 at 22,73
      A3 at 80,73
      coach pass A1
      A1 dribble 54,52
      A2 run 24,48
      A3 run 82,50
      B6 run 62,66
      next 5 has stepped to the ball, so 1 releases 3 to shoot before 6 gets back
      B5 at 54,43
      A3 run 69,28
      A1 pass A3
      A2 run 38,20
      A3 shoot right-post
      B6 run 68,48
    `,
  },
  {
    id: 'soccer-new-ball',
    name: 'New ball 2 v 2',
    kind: 'game',
    intensity: 3,
    minutes: 10,
    ages: [6, 14],
    players: [4, 32],
    tags: ['transition', 'shooting', 'dribbling'],
    equipment: ['2 mini goals per field', '4 cones per field', '8 balls per field', 'Bibs'],
    setUp:
      'For up to 12 players, mark a field 20 m by 15 m with a mini goal at each end. Stand on the side at halfway with all the balls, and a team lined up on either side of you. Each extra field needs a parent or assistant to serve.',
    howItRuns:
      'Roll a ball in, and two players from each team run on to play. The moment it goes in a goal or out, shout "new ball" and roll another somewhere else. After three balls, the four fetch them and the next four run on. With nobody waiting, rest for 45 seconds between turns. Serve toward players who have had few touches. The first team to ten goals wins.',
    coachingPoints: [
      'New ball: find it first!',
      'If the goal is open, go straight for it.',
      'They have it? Run back between the ball and our goal.',
    ],
    easier: 'Play one ball a turn, and have players point to the goal they attack before it starts.',
    harder: 'Call uneven numbers, such as two against three, and serve a bouncing ball.',
    court: { surface: 'grid', view: 'full' },
    diagram: `
      step The coach rolls a ball in, and 1 gets there first and scores
      cones at 18,12, 94,12, 18,88, 94,88
      goal at 56,11 facing down
      goal at 56,89 facing up
      coach at 11,50 with ball
      balls at 3,47, 3,53
      queue A3 A4 at 10,64 going down
      queue B7 B8 at 10,36 going up
      A1 at 46,64
      A2 at 74,52
      B5 at 30,30
      B6 at 34,55
      A1 run 54,42
      coach pass A1
      A1 shoot goal1
      next "New ball!" 6 reacts first, and 1 and 2 race back to defend
      ball2 with coach
      B6 run 34,72
      coach pass B6
      A1 run 54,72
      A2 run 62,82
    `,
  },
  {
    id: 'soccer-six-second-counterpress',
    name: 'Six-second counterpress',
    kind: 'game',
    intensity: 3,
    minutes: 16,
    ages: [15, ADULT_AGE],
    players: [8, 36],
    tags: ['transition', 'defending', 'possession', 'conditioning'],
    equipment: ['4 mini goals or cone gates per field', '4 cones per field', '6 balls per field', 'Bibs'],
    setUp:
      'Mark a 20 m square with a mini goal 2 m outside each side, and play 5 v 3. Grow it toward 30 m for 6 v 4 up to 9 v 6. From 16 players, use two or three fields. Keep spare balls by the goals.',
    howItRuns:
      'The larger team scores a point for eight passes in a row. When the smaller team wins the ball, it scores by passing into any mini goal. The larger team presses at once while you count to six, and earns two points for winning the ball back in that time. Every restart goes to the larger team. Play five rounds of two minutes with 75 seconds of rest, changing the smaller team each round.',
    coachingPoints: [
      'Nearest player: press now!',
      'Everyone else, close a pass or a goal.',
      'Won it back? First pass out of the crowd.',
    ],
    easier: 'Use two goals, and make the smaller team complete two passes before it scores.',
    harder: 'Limit the larger team to two touches and count only to four.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 tries to find 3, and 6 steps across to intercept
      cones at 12,12, 88,12, 12,88, 88,88
      goal at 50,5 facing down
      goal at 50,95 facing up
      goal at 5,50 facing right
      goal at 95,50 facing left
      A1 at 26,74 with ball
      A2 at 20,28
      A3 at 68,18
      A4 at 84,56
      A5 at 66,82
      B6 at 62,54
      B7 at 74,36
      B8 at 42,80
      B6 run 45,48
      A1 pass B6
      next 1 presses at once, while the others close the paths to the goals and to 7 and 8
      A1 run 39,55
      A2 run 34,45
      A3 run 48,36
      A4 run 59,46
      A5 run 47,64
    `,
  },
];
