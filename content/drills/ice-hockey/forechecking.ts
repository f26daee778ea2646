import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const FORECHECKING: DrillSource[] = [
  {
    id: 'ice-hockey-angling',
    name: 'Angle to the boards',
    kind: 'drill',
    intensity: 2,
    minutes: 10,
    ages: [9, ADULT_AGE],
    players: [4, 24],
    tags: ['forechecking', 'defense', 'skating'],
    equipment: ['15 pucks per end', '2 cones per end', '1 net per end'],
    setUp:
      'Carriers line up with pucks in one corner, and forecheckers in the middle above the circles. On the side away from the carriers, mark a 20 ft exit gate on the blue line next to the boards. Match players by size, and use both ends for more than 12.',
    howItRuns:
      'The carrier skates behind the net and tries to carry out through the gate. The forechecker leaves at the same moment, curves in to close off the middle, and skates alongside until the carrier runs out of room, then takes the puck stick on stick. There is no hitting. An exit is a point for the carrier and a steal a point for the forechecker. Players change lines after each rep; change sides after five minutes.',
    coachingPoints: [
      'Skate a curve, never straight at them.',
      'Match their speed and aim for the inside hip.',
      'Stick on the ice, stick on the puck.',
    ],
    easier: 'The carrier goes at half speed and stays within a stick length of the boards.',
    harder: 'The carrier may cut back once, and a forechecker who steals the puck attacks the net.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step As the carrier rounds the net, the forechecker curves in to close the middle
      cones at 72,89 94,89
      A1 at 23,12 with puck
      A2 at 14,18
      queue B1 B2 at 46,62 going down
      A1 carry 84,21 via 50,7 72,10
      B1 skate 70,29 via 48,43 57,31
      next The forechecker skates alongside and closes the lane before the gate
      A1 carry 93,63 via 92,38
      B1 skate 87,63 via 80,42
    `,
  },
  {
    id: 'ice-hockey-two-one-two',
    name: '2-1-2 forecheck',
    kind: 'drill',
    intensity: 3,
    minutes: 12,
    ages: [15, ADULT_AGE],
    players: [10, 24],
    tags: ['forechecking', 'breakouts', 'teamwork'],
    equipment: ['15 pucks', '1 net', 'Pinnies'],
    setUp:
      'Five breakout players start in their zone, with a goalie if you have one. Five forecheckers start at the blue line, where the coach has the pucks. Spare players wait at the bench.',
    howItRuns:
      'The coach dumps a puck in. The nearest forward, F1, pressures from the inside and steers the carrier up the wall. F2 goes deep to cut off the pass to the other defender, and F3 stays in the high slot. When the puck goes up the wall, the near defender pinches on the winger while F3 covers that point. Walk through it once on each side, then play 25-second reps with angling and stick pressure but no hits. A steal and a shot scores for the forecheck, and a controlled exit for the breakout. Rest 45 seconds between reps and swap roles after four.',
    coachingPoints: [
      'F1: take away one side and force the play.',
      'F2: read the pass and get there with it.',
      'D: pinch only when F3 is above the puck.',
    ],
    easier: 'The breakout must go up the near wall, so the forecheckers know where the puck is going.',
    harder: 'The breakout starts two seconds early, and attacks the far net if it gets out.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step After the dump, F1 pressures from the inside, F2 cuts off the partner and F3 stays high
      BG at crease
      BD1 at 19,14 with puck
      BD2 at 72,13
      BRW at 8,46
      BC at 47,37
      BLW at 91,46
      queue AF1 AF3 AF2 at 36,84 going right every 2
      AD1 at 13,86
      AD2 at 79,86
      AF1 skate 27,20 via 37,45
      AF2 skate 63,19
      AF3 skate 46,56
      next The puck is forced up the wall: D1 pinches, F3 covers the point and F2 goes to the net
      BD1 pass BRW
      AD1 skate 9,54
      AF3 skate 20,82
      AD2 skate 56,83
      AF2 skate 57,37
      next D1 wins the puck and finds F2 for a shot
      ball1 with AD1
      BC at 27,58
      AD1 pass AF2
      AF2 shoot goal
    `,
  },
];
