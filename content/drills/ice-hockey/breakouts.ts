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
    players: [3, 18],
    tags: ['breakouts', 'passing'],
    equipment: ['15 pucks', '1 net'],
    setUp:
      'A defender, a winger and a center start about 20 ft apart, just inside the blue line. The coach has the pucks at the point, and the other trios wait in the neutral zone.',
    howItRuns:
      'The coach dumps a puck into the corner. The defender collects it and carries it behind the net while the winger gets to the far half wall and the center comes back through the slot. The defender passes to the winger, who finds the center curling underneath, and the center carries it over the blue line. Alternate corners, and rotate positions every two reps until everyone has played all three.',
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
  {
    id: 'ice-hockey-wheel-or-over',
    name: 'Wheel or over under pressure',
    kind: 'drill',
    intensity: 3,
    minutes: 12,
    ages: [14, ADULT_AGE],
    players: [6, 24],
    tags: ['breakouts', 'passing', 'communication'],
    equipment: ['15 pucks', '1 net', 'Pinnies'],
    setUp:
      'Two defenders start at the tops of the circles, with three forwards 15 ft above them. The coach has the pucks at the blue line, beside one forechecker. Other units wait in the neutral zone.',
    howItRuns:
      'The coach dumps a puck into a corner and sends the forechecker two seconds later. The near defender retrieves it, the wingers take the half walls and the center comes back low. The other defender reads the pressure from the net front. If the forechecker trails, the call is "wheel": carry behind the net and up the far side. If the forechecker closes from the inside, that defender drops to the far corner and calls "over" for a pass behind the net. The unit scores by carrying out within ten seconds, the forechecker by stealing the puck, with no hitting. Play six reps a unit, alternating corners.',
    coachingPoints: [
      'Partner: call it early and call it loud.',
      'Look over both shoulders, and take the puck at an angle.',
      'Forwards: get open low before you leave the zone.',
    ],
    easier: 'Name the play before the dump, and have the forechecker skate at half speed.',
    harder: 'Send two forecheckers and add "reverse": bank the puck back against the pressure.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step The coach dumps the puck; D1 retrieves and the others come back
      coach at 20,86 with puck
      BF at 30,93
      AD1 at 30,56
      AD2 at 70,56
      ARW at 13,74
      AC at 50,74
      ALW at 87,74
      AD1 skate 23,13
      coach pass AD1
      AD2 skate 56,29
      AC skate 50,47
      ALW skate 91,48
      ARW skate 9,48
      next Wheel: F is trailing, so D1 carries behind the net and passes to LW
      BF at 17,38
      BF skate 17,19
      AD1 carry 73,19 via behind-net
      AD1 pass ALW
      step Over: F closes from the inside, so D1 passes behind the net to D2
      AD1 at 23,12 with puck
      AD2 at 56,29
      ARW at 9,48
      AC at 50,47
      ALW at 91,48
      BF at 39,44
      BF skate 30,20
      AD2 skate 78,13
      AD1 pass AD2 via 50,5
      next D2 passes up the wall, and LW finds C to carry it out
      AD2 pass ALW
      AC skate 68,63 via 64,48
      ALW pass AC
      AC carry 62,94
    `,
  },
];
