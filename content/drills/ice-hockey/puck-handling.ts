import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const PUCK_HANDLING: DrillSource[] = [
  {
    id: 'ice-hockey-tight-turns',
    name: 'Tight turns to the net',
    kind: 'drill',
    intensity: 2,
    minutes: 8,
    ages: [6, ADULT_AGE],
    players: [2, 30],
    tags: ['puck handling', 'skating', 'shooting'],
    equipment: ['20 pucks per end', '6 cones per end', '1 net per end'],
    setUp:
      'On each side of the zone, set three cones in a zigzag, about 18 ft apart, between the blue line and the top of the circle. A line of up to eight waits with pucks at the blue line behind each zigzag. Use both ends for more than 15, and goalies if you have them.',
    howItRuns:
      'The first player carries a puck around the outside of each cone, turning as tightly as possible, then cuts to the slot and shoots. The other line starts when that player rounds the second cone, so shots come one at a time. Shooters return along the boards and change lines, to turn both ways. Each counts the trips, out of eight, on which the puck never got away.',
    coachingPoints: [
      'Puck first, then the inside skate, then the rest of you.',
      'Cup the puck so that it cannot slide off.',
      'Cross over out of the turn and go.',
    ],
    easier: 'Set the cones almost in a straight line, and skate the route once without a puck.',
    harder: 'Make a full circle around each cone and shoot within one stride of the last.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step 1 turns tightly around each cone, cuts to the slot and shoots
      cones at 19,80 35,68 19,56 81,80 65,68 81,56
      BG at crease
      queue A1 A3 at 30,93 going right every 1.3 with puck
      queue A2 A4 at 70,93 going left every 1.3 with puck
      A1 carry 43,42 via 13,82 20,74 36,75 41,67 33,62 17,63 12,54 22,47
      A1 shoot goal
      next 2 runs the other side while 1 clears out along the boards
      remove ball1
      A2 carry 57,42 via 87,82 80,74 64,75 59,67 67,62 83,63 88,54 78,47
      A1 skate 7,90 via 20,42 8,52
      A2 shoot goal
    `,
  },
  {
    id: 'ice-hockey-puck-protection',
    name: 'Puck protection circles',
    kind: 'drill',
    intensity: 3,
    minutes: 8,
    ages: [9, ADULT_AGE],
    players: [2, 30],
    tags: ['puck handling', 'defense', 'strength'],
    equipment: ['1 puck per pair'],
    setUp:
      'Pair players by size and put up to three pairs at each faceoff circle; the five circles hold 30. One pair starts inside with a puck while the others wait well outside the line.',
    howItRuns:
      'For 15 seconds the carrier keeps the puck inside the circle, with their body between it and the defender. The defender may lean, lift the stick and poke, but may not hit or push from behind. A defender who wins the puck protects it in turn, and whoever has it at the whistle scores a point. Pairs rotate, resting at least 30 seconds. Play eight rounds, taking turns to start with the puck.',
    coachingPoints: [
      'Wide feet, low hips, back to the pressure.',
      'Keep the puck at full reach, away from their stick.',
      'Feel them commit, then cut back.',
    ],
    easier: 'The defender plays without a stick and tries to touch the puck with a skate.',
    harder: 'Use half of the circle, and score only by carrying the puck over the dot.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step Each carrier circles with their body between the puck and the defender
      A1 at 16,33
      puck at 11.5,34
      B1 at 24,32
      A2 at 84,44
      puck at 88.5,43
      B2 at 76,45
      queue A3 B3 at 22,68 going right
      queue A4 B4 at 71,68 going right
      A1 carry 35,48 via 15,44 24,52
      B1 skate 32,40 via 22,41 26,44
      A2 carry 65,29 via 85,33 76,25
      B2 skate 68,37 via 78,36 74,33
      next The defender reaches in, so the carrier cuts back the other way
      ball1 at 34,53
      ball2 at 66,24
      A1 carry 14,33 via 24,52 15,44
      A2 carry 86,44 via 76,25 85,33
    `,
  },
];
