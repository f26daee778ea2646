import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const AGILITY: DrillSource[] = [
  {
    id: 'any-sport-t-run',
    name: 'T run',
    kind: 'drill',
    intensity: 3,
    minutes: 8,
    ages: [10, ADULT_AGE],
    players: [3, 30],
    tags: ['agility', 'speed'],
    equipment: ['4 cones per group'],
    setUp:
      'Lay out a T for every four or five players: a start cone, a middle cone 10 m ahead, and a cone 5 m to each side of the middle one.',
    howItRuns:
      'Sprint to the middle cone, shuffle left and touch that cone, shuffle all the way right and touch that one, shuffle back to the middle and backpedal to the start. Face forward throughout. Each player makes five runs, resting while the others go, and alternates the first direction.',
    coachingPoints: [
      'Shorten your steps and drop your hips before each cone.',
      'Push off the outside foot, and never cross your feet in the shuffle.',
      'Keep your chest over your toes as you backpedal.',
    ],
    easier: 'Halve the distances and let players turn and run each leg.',
    harder: 'A partner points left or right just as the runner reaches the middle cone.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Sprint to the middle cone and shuffle left
      cones at top-midleft left 1, top-center, top-midright right 1, bottom-center up 1
      queue A1 A2 A3 at cone4 right 1 going right
      A1 run cone2 down 1
      A1 run cone1 down 1
      next Shuffle all the way across
      A1 run cone3 down 1
      next Shuffle to the middle and backpedal to the start
      A1 run cone2 down 1
      A1 backward cone4
    `,
  },
];
