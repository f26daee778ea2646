import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const SKATING: DrillSource[] = [
  {
    id: 'ice-hockey-pivot-box',
    name: 'Skating pivot box',
    kind: 'drill',
    intensity: 3,
    minutes: 8,
    ages: [8, ADULT_AGE],
    players: [2, 30],
    tags: ['skating', 'defense', 'agility'],
    equipment: ['4 cones per box'],
    setUp:
      'Mark a 25 ft square with cones and line up as many as five players at a corner. Two boxes fit side by side in a zone, and six on the whole sheet.',
    howItRuns:
      'The skater faces the same end of the rink throughout. They sprint forward up the first side, pivot around the cone and skate backward along the diagonal. They step out forward up the other side, pivot again and skate the second diagonal backward to the start. The next player goes when the box is empty. Do four reps from each of the two starting corners, with at least 30 seconds of rest between reps.',
    coachingPoints: [
      'Stay low through the pivot: no popping up.',
      'Turn your hips and keep your eyes up ice.',
      'Three hard steps out of every cone.',
    ],
    easier: 'Stop fully at each cone before setting off in the new direction.',
    harder: 'Carry a puck, and trade a pass with a partner on each backward leg.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step Forward up the side, pivot at the cone, backward along the diagonal
      cones at 36,46 64,46 36,75 64,75
      queue A1 A2 A3 at 29,79 going left
      A1 skate 39,40 via 29,55 31,42
      A1 backward 62,82
      next Forward up the other side, pivot, and backward to the start
      A1 skate 61,40 via 70,77 71,55 69,42
      A1 backward 39,81
    `,
  },
  {
    id: 'ice-hockey-penguin-course',
    name: 'Penguin obstacle course',
    kind: 'drill',
    intensity: 2,
    minutes: 8,
    ages: [6, 9],
    players: [2, 30],
    tags: ['skating', 'agility', 'coordination'],
    equipment: ['3 foam pool noodles per course', '4 cones per course'],
    setUp:
      'Lay three foam noodles 12 ft apart in a lane across the zone, with a turning cone 15 ft from the far boards. In a return lane 25 ft away, set a two-cone gate and, 30 ft after it, one more cone. One course takes ten players, without sticks; build one in each zone for more.',
    howItRuns:
      'Players step over each noodle and glide around the turning cone on two feet. At the gate they slide on their bellies like penguins, get up, skate a full circle around the last cone and rejoin the line. The next player starts when the one ahead clears the noodles, and nobody slides until the lane is clear. Aim for eight trips, with a short break after four.',
    coachingPoints: [
      'Knees high over the noodles.',
      'Slide with your arms out in front and your chin up.',
      'To get up: one skate flat, hands on that knee, push.',
    ],
    easier: 'Skate around the noodles, and kneel at the gate instead of sliding.',
    harder: 'Jump the noodles with both feet, and roll over once during the slide.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step Step over the three noodles and glide around the cone
      A1 at 15,74
      queue A2 A3 at 7,74 going up
      nets at 33,74 46,74 59,74 facing right
      text "Noodles" at 46,59
      cones at 81,61 68,39 68,52 34,45
      A1 skate 77,45 via 45,74 72,74 85,70 89,59 85,48
      next Belly slide through the gate, get up, circle the last cone and rejoin the line
      text "Slide" at 57,39
      A1 skate 48,45
      A1 skate 10,58 via 36,37 27,44 34,53 41,45 35,33 22,38
    `,
  },
];
