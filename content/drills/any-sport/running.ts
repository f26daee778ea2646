import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const RUNNING: DrillSource[] = [
  {
    id: 'any-sport-beat-the-second-bounce',
    name: 'Beat the second bounce',
    kind: 'drill',
    intensity: 2,
    minutes: 8,
    ages: [6, ADULT_AGE],
    players: [2, 40],
    tags: ['speed', 'coordination'],
    equipment: ['1 tennis ball or other bouncy ball per pair', '1 cone per pair'],
    setUp:
      'Pairs work side by side on firm ground, 3 m apart and all running the same way. The runner starts at a cone. The partner stands 3 m away (2 m for the youngest), holding a ball high and out to one side.',
    howItRuns:
      'The partner drops the ball without warning. The runner sprints, catches it before its second bounce and runs on past the partner to slow down. After a catch the partner moves half a step farther away; after two misses, half a step closer. Walk back between tries and swap after four. Play three turns each, and remember your longest catch.',
    coachingPoints: [
      'One foot forward, nose over your toes.',
      'Go when the hand opens, not when the ball lands.',
      'Pump your arms and reach late. No diving.',
    ],
    easier: 'Toss a large ball upward instead of dropping it, and allow an extra bounce.',
    harder: 'Hold a ball in each hand and drop only one, or start the runner side-on or on one knee.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 2 drops the ball out to one side and 1 sprints for it
      cone at 38,84
      A1 at 45,84 facing up
      A2 at 56,40 facing down
      ball at 45,40
      text "3 m" at 34,62
      text "Drop" at 34,40
      A1 run ball1
      next After a catch, 2 backs up half a step and 1 tries again
      remove text1
      A1 at 45,84
      A2 at 56,28
      ball1 at 45,28
      text2 at 34,28
      text "3.5 m" at 33,56
      A1 run ball1
    `,
  },
  {
    id: 'any-sport-fifteen-on-fifteen-off',
    name: 'Fifteen on, fifteen off',
    kind: 'drill',
    intensity: 3,
    minutes: 14,
    ages: [15, ADULT_AGE],
    players: [1, 30],
    tags: ['conditioning', 'speed'],
    equipment: ['8 cones', 'Stopwatch', 'Whistle'],
    setUp:
      'From one start line, mark three running lanes with turning lines at 25, 28 and 31 m. In a gym use 11, 12.5 and 14 m and go out and back twice. Warmed-up players pick the lane that feels like 8 out of 10 and stand 1.5 m apart. If the line is crowded, a second wave runs while the first rests.',
    howItRuns:
      'On the whistle, run to your turning line and back, pacing it to arrive as the next whistle goes at 15 seconds. Rest for 15 seconds and go again. Do two sets of ten runs, with three minutes of walking and water between sets. Anyone who is late twice in a row moves to a shorter lane. Anyone dizzy or in pain stops. Leave this out in high heat and on the day before a competition.',
    coachingPoints: [
      'Arrive on the whistle, not before it.',
      'Sink into the turn, and change your turning foot each run.',
      'Keep walking and breathe deep while you rest.',
    ],
    easier: 'Bring each turning line a fifth closer and do two sets of six.',
    harder: 'Players who made every run on time move up a lane, or add 2 m, for the second set.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step On the whistle, run to the turning line that suits your fitness
      cones at 6,84, 94,84, 12,28, 32,28, 40,21, 60,21, 68,14, 88,14
      A1 at 22,86
      A2 at 50,86
      A3 at 78,86
      text "25 m" at 22,20
      text "28 m" at 50,13
      text "31 m" at 78,6
      A1 run 22,28
      A2 run 50,21
      A3 run 78,14
      next Turn and get home together as the whistle goes at 15 seconds
      text "Rest 15 s" at 50,93
      A1 run 22,86
      A2 run 50,86
      A3 run 78,86
    `,
  },
];
