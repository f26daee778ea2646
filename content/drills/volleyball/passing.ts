import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const PASSING: DrillSource[] = [
  {
    id: 'volleyball-bump-into-the-hoop',
    name: 'Bump into the hoop',
    kind: 'drill',
    intensity: 1,
    minutes: 8,
    ages: [6, 11],
    players: [2, 40],
    tags: ['passing', 'ball control'],
    equipment: ['A light ball or beach ball per pair', 'A hoop per pair'],
    setUp:
      'Partners stand 3 m apart, with a hoop on the floor one big step to the side of the tosser. Spread pairs over the gym, 2 m apart and all facing the same way. Give under-8s a beach ball.',
    howItRuns:
      'The tosser lobs underhand to waist height, and the passer forearm passes so that the ball drops into the hoop. Score one point for a pass that rises above the tosser and two more if it lands in the hoop. Swap after eight tosses. Then move the hoop to the other side and try to beat the total.',
    coachingPoints: [
      'Thumbs together, elbows straight.',
      'Play it just above your wrists.',
      'Point your arms at the hoop and freeze.',
    ],
    easier: 'Stand 2 m apart, and let the tosser catch the pass anywhere for the two points.',
    harder: 'Toss a step to the left, right or front, so that the passer moves first.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step 1 and 3 lob to their partners; each cone stands for a hoop
      A1 at 24,50 with ball
      A2 at 24,73
      A3 at 60,50 with ball
      A4 at 60,73
      cones at 38,50, 74,50
      text "Hoop" at 39,40
      text "Hoop" at 75,40
      A1 pass A2
      A3 pass A4
      next 2 and 4 pass high so that the ball drops into the hoop
      A2 pass cone1
      A4 pass cone2
    `,
  },
  {
    id: 'volleyball-butterfly',
    name: 'Butterfly serve and pass',
    kind: 'drill',
    intensity: 2,
    minutes: 12,
    ages: [11, ADULT_AGE],
    players: [8, 32],
    tags: ['passing', 'serving'],
    equipment: ['Net', 'Six balls per court'],
    setUp:
      'Each side has a passer in right back, a target at the net and a line of servers behind left back, straight across from the opposite passer. Servers start 6 m from the net and work back to the end line. A court takes 8 to 16 players; use two for more.',
    howItRuns:
      'Both sides serve down the line at once. The passer plays the ball to the target, who catches it. Everyone then follows their ball: the server jogs around the post to pass, the passer becomes the target, and the target carries the ball to the serving line on that side. The court works toward 30 passes caught within one step.',
    coachingPoints: [
      'Call it before it crosses the net.',
      'Arms out early, then keep them quiet.',
      'Aim a step off the net, never over it.',
    ],
    easier: 'Throw the ball over the net in place of the serve.',
    harder: 'Serve flat floaters from the end line, and take one off the count for an overpass.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step Both 1s serve down the line to the opposite passer
      queue A1 A4 at left-serve going right with ball
      A2 at zone-1
      A3 at target
      queue B1 B4 at far-right-serve going left with ball
      B2 at far-zone-1
      B3 at far-target
      A1 attack B2
      B1 attack A2
      next Each 2 passes to 3, who catches and carries the ball to the serving line
      A2 pass A3
      B2 pass B3
      A3 move left-serve right 2
      B3 move far-right-serve left 2
      next Passers become targets, and servers jog around the post to pass
      A2 move target
      B2 move far-target
      A1 move far-zone-1 left 0.6 down 0.3 via left-sideline, left-post left 0.3, far-left-approach left 0.7
      B1 move zone-1 right 0.6 up 0.3 via far-right-sideline, far-right-post right 0.3, right-approach right 0.7
    `,
  },
  {
    id: 'volleyball-own-the-seam',
    name: 'Own the seam',
    kind: 'drill',
    intensity: 2,
    minutes: 15,
    ages: [14, ADULT_AGE],
    players: [5, 14],
    tags: ['passing', 'communication', 'serving'],
    equipment: ['Net', 'Cart of balls', 'Whiteboard'],
    setUp:
      'Three passers stand 3 m apart and about 6.5 m from the net, with a setter at the net. Everyone else serves from the far end. Agree on a rule for the gaps: the passer nearer the server cuts in front for a short ball, and the other drops behind for a deep one.',
    howItRuns:
      'Servers take turns aiming between two passers, who name their seams before every serve. The setter catches and grades each pass: 3 if any hitter could be set, 2 if only a high set is possible, 1 if barely playable, 0 for an ace. A missed serve counts 2. Passers win with 21 or more from ten serves; then bring in the next three.',
    coachingPoints: [
      'Say "I have short" or "I have deep" before the toss.',
      'Both move: one in front, one behind.',
      'Drop the shoulder nearest the target.',
    ],
    easier: 'Serve from 6 m, and tell the passers which seam is coming.',
    harder: 'Two passers cover the whole court against jump serves.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step The serve goes deep into the seam: 1 cuts in front and 2 drops behind
      B1 at far-left-serve with ball
      B2 at far-right-serve with ball
      A1 at zone-5
      A2 at zone-6
      A3 at zone-1
      AS at target
      A1 move left-seam up 1.7 left 0.3
      A2 move left-seam down 1.6 right 0.2
      B1 attack A2
      next 2 passes to the setter, who catches and calls a grade from 0 to 3
      A2 pass AS
      next The next serve drops short in the other seam, so 3 cuts in and takes it
      remove ball1
      A1 at zone-5
      A2 at zone-6
      A3 move right-seam up 1.8 right 0.5
      A2 move right-seam down 1.6
      B2 attack A3
    `,
  },
];
