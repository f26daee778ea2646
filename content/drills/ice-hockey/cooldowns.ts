import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const COOLDOWNS: DrillSource[] = [
  {
    id: 'ice-hockey-glide-and-stretch',
    name: 'Glide and stretch laps',
    kind: 'cooldown',
    intensity: 1,
    minutes: 5,
    ages: [6, ADULT_AGE],
    players: [1, 40],
    tags: ['skating', 'mobility'],
    equipment: [],
    setUp:
      'Clear away the pucks. Players spread around one zone, two stick lengths apart and all going the same way. Use the whole rink for more than 15.',
    howItRuns:
      'Skate easy laps for two minutes, each slower than the last. Change direction and glide through one gentle stretch on each straight: a deep knee bend, a shallow lunge on each leg, and a tall reach. Then kneel around a faceoff circle with one skate forward and ease the hips ahead for 20 seconds a side, while a few players name something that they did better today.',
    coachingPoints: [
      'Long, lazy strides.',
      'Breathe out slowly as you stretch.',
      'Feel a gentle pull, and never bounce.',
    ],
    easier: 'Do every stretch standing still, with one hand on the boards.',
    harder: 'Hold each stride on one skate for a count of five.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step Easy laps of the zone, gliding through a stretch on each straight
      coach at 50,55
      A1 at 12,55
      A2 at 50,82
      A3 at 88,55
      A4 at 50,29
      A1 skate 42,82 via 19,76
      A2 skate 88,63 via 78,78
      A3 skate 58,29 via 81,34
      A4 skate 12,47 via 22,32
      step Everyone kneels around a circle to stretch the hips and review the day
      coach at right-dot
      A1 at right-dot left 2.3 facing right
      A2 at right-dot down 2.3 facing up
      A3 at right-dot right 2.3 facing left
      A4 at right-dot up 2.3 facing down
    `,
  },
  {
    id: 'ice-hockey-puck-curling',
    name: 'Puck curling',
    kind: 'cooldown',
    intensity: 1,
    minutes: 5,
    ages: [6, ADULT_AGE],
    players: [2, 32],
    tags: ['passing', 'teamwork'],
    equipment: ['1 puck per player', '2 cones per circle', 'White tape to mark half of the pucks'],
    setUp:
      'Mark a line with two cones 30 ft from a faceoff dot, toward the blue line. Two teams of up to four stand behind it with a puck each, and one team tapes its pucks. The four end circles hold 32 players.',
    howItRuns:
      'Teams take turns sliding one puck with a soft pass, trying to stop it on the dot. Knocking other pucks away is allowed. When all have played, each puck inside the circle scores one point, and the nearest to the dot scores two more. Glide down together to collect them. Play four rounds, with the team that is behind going last.',
    coachingPoints: [
      'Long, slow sweep.',
      'Point your blade at the dot when you finish.',
      'Watch the puck before yours to judge the ice.',
    ],
    easier: 'Play from the edge of the circle.',
    harder: 'Play on the backhand from the blue line.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step 1 slides a puck, trying to stop it on the dot
      cones at 12,73 40,73
      queue A1 A2 at 21,77 going down every 1.3 with pucks
      queue B1 B2 at 31,77 going down every 1.3 with pucks
      A1 pass 22,45
      next The other team answers, and the nearest puck earns two extra points
      B1 pass 27,37
    `,
  },
  {
    id: 'ice-hockey-saucer-landing',
    name: 'Saucer pass landings',
    kind: 'cooldown',
    intensity: 1,
    minutes: 5,
    ages: [11, ADULT_AGE],
    players: [2, 30],
    tags: ['passing', 'puck handling'],
    equipment: ['1 puck per pair', '1 spare stick or foam noodle per pair'],
    setUp:
      'Partners stand 20 ft apart with a spare stick lying across the ice halfway between them. Keep pairs 12 ft apart and all passing in parallel lanes, five pairs to a zone.',
    howItRuns:
      'Partners float soft passes over the stick, no higher than the shin. Start the puck at the heel of a slightly open blade and roll it off the toe, so that it spins. A pass scores if it clears the stick and lands flat before it reaches the partner. After every five points, both players glide back a stick length. See which pair is farthest apart after four minutes, then collect the gear.',
    coachingPoints: ['Spin it from heel to toe.', 'Float it: no flicking.', 'Land it flat before the blade.'],
    easier: 'Stand 10 ft apart and count any pass that clears the stick.',
    harder: 'Use the backhand, or clear two sticks laid 4 ft apart.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step 1 floats the puck over the stick so that it lands flat for 2
      net at 50,70 facing right
      text "Stick" at 50,55
      A1 at 36,70 with puck
      A2 at 64,70
      A1 pass A2
      next After five flat landings, both move back and pass from farther away
      A1 at 27,70
      A2 at 73,70
      A2 pass A1
    `,
  },
];
