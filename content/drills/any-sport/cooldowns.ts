import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const COOLDOWNS: DrillSource[] = [
  {
    id: 'any-sport-wind-down-spiral',
    name: 'Wind-down spiral',
    kind: 'cooldown',
    intensity: 1,
    minutes: 8,
    ages: [10, ADULT_AGE],
    players: [3, 40],
    tags: ['mobility'],
    equipment: ['4 cones'],
    setUp:
      'Mark a 15 m square (20 m for more than 20 players) on grass or a dry floor. Players line up at one corner and you stand in the middle.',
    howItRuns:
      'The line jogs gently around the square for two minutes, then walks in a shrinking spiral until it forms a circle around you, with an arm of space on each side. Lead five stretches, 20 seconds per side: calf (step back, heel down), thigh (standing, heel to seat), hamstring (heel forward, hips back), hip (kneeling lunge) and shoulder (arm across the chest). Finish with five slow breaths, and ask anyone who is sore to see you before leaving.',
    coachingPoints: [
      'Slow enough to chat.',
      'Find a gentle pull and hold it. No bouncing, no pain.',
      'Breathe in for four and out for six.',
    ],
    easier: 'Walk throughout and do only the calf, thigh and shoulder stretches, using a wall for balance.',
    harder: 'Hold for 30 seconds, with a different player naming and leading each stretch.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Jog around the square, then follow the leader inward at a walk
      cones at 17,17, 83,17, 83,83, 17,83
      coach at center
      queue A1 A2 A3 A4 A5 A6 at 14,92 going right
      A1 run 50,70 via 7,76, 7,28, 13,11, 50,7, 87,11, 93,48, 88,86, 52,83, 26,68, 27,36, 52,25, 71,42, 67,62
      next Form a circle and hold each stretch for 20 seconds per side
      A1 at 50,74
      A2 at 71,62
      A3 at 71,38
      A4 at 50,26
      A5 at 29,38
      A6 at 29,62
    `,
  },
  {
    id: 'any-sport-lunge-bocce',
    name: 'Lunge bocce',
    kind: 'cooldown',
    intensity: 1,
    minutes: 6,
    ages: [6, ADULT_AGE],
    players: [2, 40],
    tags: ['coordination', 'mobility'],
    equipment: ['1 ball of any kind per player', '2 cones per group'],
    setUp:
      'Groups of two to four stand at a cone with a ball each. Put a target cone 8 m away (5 m for the youngest), and leave 4 m between groups.',
    howItRuns:
      'In turn, step into a long, low lunge, roll the ball underhand toward the target and hold the lunge until the ball stops. Knocking another ball away is allowed. When all have rolled, walk up together, circling your arms slowly. The closest ball scores a point. Play back toward the first cone with the other leg in front, and keep going until someone has three points.',
    coachingPoints: [
      'Long step, tall chest, and hold it.',
      'Breathe out as you let the ball go.',
      'Wait for the last roll, then walk.',
    ],
    easier:
      'Roll with two hands from one knee, and give a point for every ball within a big step of the cone.',
    harder: 'Roll with the weaker hand while balancing on one leg, with the other stretched out behind.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step In turn, lunge and roll your ball as close to the cone as you can
      cones at 50,20, 50,93
      queue A1 A2 A3 at 32,84 going right every 2.5 with balls
      text "8 m" at 18,52
      A1 pass 35,24
      A2 pass 51,27
      A3 pass 65,15
      next Walk up together: 2 is closest and scores the point
      A1 run ball1
      A2 run ball2
      A3 run ball3
    `,
  },
  {
    id: 'any-sport-roll-and-praise',
    name: 'Roll and praise',
    kind: 'cooldown',
    intensity: 1,
    minutes: 5,
    ages: [6, ADULT_AGE],
    players: [3, 40],
    tags: ['communication', 'teamwork', 'mobility'],
    equipment: ['1 ball per circle'],
    setUp:
      'Walk for a minute to collect the gear and water bottles, then sit somewhere dry in circles of up to eight, about 4 m across. Keep the circles close enough for you to hear them all.',
    howItRuns:
      "Go first to show how: roll the ball to a player and name one thing they did well today. They roll it on to someone who has not had it, with praise of their own, until everyone has had a turn. Meanwhile all hold an easy seated stretch, changing on your call every 30 seconds: soles together, reaching along each leg, then twisting each way. Close by asking for the day's main lesson in the players' own words.",
    coachingPoints: [
      'Say their name and exactly what you saw.',
      'Effort and helping count as much as scoring.',
      'One voice at a time. Sit tall and breathe slowly.',
    ],
    easier: 'Roll to the next player around the circle and give the opening words: "I liked it when you…"',
    harder: 'Each player also names one thing that they will work on at the next practice.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Seated in a circle, roll the ball to someone and say what they did well
      coach at clock-12 with ball
      A1 at clock-4
      A2 at clock-10
      A3 at clock-6
      A4 at clock-2
      A5 at clock-8
      coach pass A1
      A1 pass A2
      A2 pass A3
      next Carry on until everyone has had the ball, then roll it to the coach
      A3 pass A4
      A4 pass A5
      A5 pass coach
    `,
  },
];
