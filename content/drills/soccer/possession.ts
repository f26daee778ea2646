import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const POSSESSION: DrillSource[] = [
  {
    id: 'soccer-three-v-one-rondo',
    name: '3 v 1 rondo',
    kind: 'drill',
    intensity: 2,
    minutes: 10,
    ages: [9, ADULT_AGE],
    players: [4, 32],
    tags: ['possession', 'passing', 'first touch'],
    equipment: ['4 cones per group', '1 ball per group', '1 bib per group'],
    setUp:
      'Mark a 10 m square for each group of four. Three attackers take a side each, leaving one side empty. The defender starts in the middle, holding a bib.',
    howItRuns:
      'The attackers keep the ball, moving between sides so that the player on the ball always has a teammate to the left and to the right. Whoever loses the ball or plays it out takes the bib. Ten passes in a row score a point. Play rounds of two minutes.',
    coachingPoints: [
      'Move to the empty side while the ball is rolling, not after it arrives.',
      'Receive on the back foot, with your body open to both teammates.',
      'Draw the defender toward you before you pass.',
    ],
    easier: 'Use a 14 m square and have the defender walk.',
    harder: 'Use an 8 m square and allow two touches.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 passes to 2, and 3 runs to the empty side
      cones at top-left, top-right, bottom-left, bottom-right
      A1 at bottom-center with ball
      A2 at middle-left
      A3 at middle-right
      B1 at center
      B1 run lower-center
      A1 pass A2
      A3 run top-center
      next 2 has a pass on each side and finds 3, so 1 moves across
      B1 run middle-midleft
      A2 pass A3
      A1 run middle-right
    `,
  },
];
