import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const BREAKOUTS: DrillSource[] = [
  {
    id: 'ice-hockey-wall-breakout',
    name: 'Wall breakout',
    kind: 'drill',
    intensity: 2,
    minutes: 10,
    ages: [10, ADULT_AGE],
    players: [6, 18],
    tags: ['breakouts', 'passing'],
    equipment: ['Pucks'],
    setUp:
      'A defender, a winger and a center start inside the blue line. The coach has the pucks at the point, and the other trios wait in the neutral zone.',
    howItRuns:
      'The coach dumps a puck into the corner. The defender collects it and carries it behind the net while the winger gets to the far half wall and the center comes back through the slot. The defender passes to the winger, who finds the center curling underneath, and the center carries it over the blue line. Alternate corners.',
    coachingPoints: [
      'Check both shoulders before you reach the puck.',
      'Winger: back to the boards and stick on the ice, so that you see the puck and the point.',
      'Center: stay below the puck until the winger has it, then accelerate.',
    ],
    easier: 'Place the puck behind the net and have the winger carry it out alone.',
    harder: 'Send a forechecker two seconds after the dump, and let the coach pinch on the winger.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step The coach dumps the puck, and all three come back
      coach at left-point left 0.7 with puck
      AD at left-point right 1.5
      AC at middle-point
      AW at right-point
      AD skate left-corner
      coach pass AD
      AC skate slot
      AW skate right-half-wall down 1
      next D carries behind the net and passes up the wall
      AD carry right-corner left 2 via behind-net
      AD pass AW
      next W finds C curling underneath, who carries it out
      AC skate right-circle-top left 1.5 down 1.5 via right-dot left 1.7
      AW pass AC
      AC carry blue-line down 1 right 1
    `,
  },
];
