import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const COOLDOWNS: DrillSource[] = [
  {
    id: 'volleyball-six-zone-stretch',
    name: 'Six-zone stretch',
    kind: 'cooldown',
    intensity: 1,
    minutes: 6,
    ages: [6, ADULT_AGE],
    players: [1, 36],
    tags: ['mobility', 'communication'],
    equipment: [],
    setUp:
      'Put the balls away and spread players over the six zones, about 3 m apart, up to three to a zone and on both sides of the net if needed. Zone 1 is right back, and the numbers run counterclockwise. Under-9s tour the zones together with the coach.',
    howItRuns:
      'Each zone has a stretch, held for 20 seconds a side: arm across the chest in 1, calves in 6, front of the thigh in 5, hamstrings in 4, a kneeling lunge in 3 and an overhead side bend in 2. On "rotate", everyone walks one zone clockwise, as in a match, and says the new number aloud. Finish when all are back where they began.',
    coachingPoints: [
      'A gentle pull, never pain.',
      'Breathe out slowly, and don’t bounce.',
      'Point to your next zone before you walk.',
    ],
    easier: 'Everyone copies the same stretch from the coach, whatever their zone.',
    harder: 'Stand in match order, and name the teammates you must not overlap in each rotation.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step Players hold the stretch that belongs to their zone
      A1 at zone-1
      A2 at zone-2 down 0.4
      A3 at zone-3 down 0.4
      A4 at zone-4 down 0.4
      A5 at zone-5
      A6 at zone-6
      text "Shoulder" at A1 down 1.1
      text "Calves" at A6 down 1.1
      text "Thigh" at A5 down 1.1
      text "Hamstrings" at A4 up 1.1
      text "Lunge" at A3 up 1.1
      text "Side bend" at A2 up 1.1
      next On "rotate", everyone walks one zone clockwise
      A1 move zone-6 right 0.7
      A6 move zone-5 right 0.7
      A5 move zone-4 down 1.1
      A4 move zone-3 down 0.4 left 0.7
      A3 move zone-2 down 0.4 left 0.7
      A2 move zone-1 up 0.7
    `,
  },
  {
    id: 'volleyball-quiet-circle',
    name: 'Quiet hands circle',
    kind: 'cooldown',
    intensity: 1,
    minutes: 5,
    ages: [6, ADULT_AGE],
    players: [3, 40],
    tags: ['ball control', 'setting', 'communication'],
    equipment: ['A ball per circle, or a beach ball for under-10s'],
    setUp:
      'Groups of three to six stand in circles about 5 m across, or 3 m with a beach ball, spread over the gym.',
    howItRuns:
      'Say a teammate’s name softly and set the ball high to them, making as little sound as you can. Under-9s catch it first. Nobody jumps, dives or takes more than a step: let a stray ball drop and walk to it. After three minutes, sit down and roll the ball around the circle. Whoever has it names one thing a teammate did well today.',
    coachingPoints: [
      'Name first, then the ball.',
      'Soft fingers: I shouldn’t hear it.',
      'High and slow, and let your breathing settle.',
    ],
    easier: 'Toss and catch, going around the circle in order.',
    harder: 'Set once to yourself, turn to face your teammate, then send it.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step Players name a teammate and set softly to them
      A1 at 50,39 with ball
      A2 at 70,51.5
      A3 at 62,72
      A4 at 38,72
      A5 at 30,51.5
      A1 set A3 via 60,54
      A3 set A5 via 44,64
      next Seated, they roll the ball on, and each praises a teammate
      A5 pass A1
      A1 pass A2
      A2 pass A3
      A3 pass A4
    `,
  },
  {
    id: 'volleyball-breathe-and-toss',
    name: 'Breathe, toss, let it drop',
    kind: 'cooldown',
    intensity: 1,
    minutes: 5,
    ages: [10, ADULT_AGE],
    players: [1, 36],
    tags: ['serving', 'mobility'],
    equipment: ['A ball per player or pair', 'A flat marker per ball'],
    setUp:
      'Players spread along the court’s lines, 2 m apart, in their serving stance. Each lays a marker just ahead of the front foot, in line with the hitting shoulder. In a big group, partners share a ball and take turns watching.',
    howItRuns:
      'Go through your whole serving routine with one slow breath out, toss, draw the hitting arm back and let the ball fall without swinging. Count how many of ten land on the marker. Then walk the ball to the cart, and finish with ten slow shoulder rolls and a 20-second stretch of each arm across the chest.',
    coachingPoints: [
      'Long breath out, shoulders down.',
      'Lift the ball with a straight arm: no spin.',
      'Picture the serve landing where you want it.',
    ],
    easier: 'Aim for a hoop in place of the marker.',
    harder: 'Walk through the steps of a jump float, and land the toss on a marker two steps ahead.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step Each player breathes out, tosses and lets the ball drop on the marker ahead
      queue A1 A2 A3 A4 at 22,87 going right every 2.4 with balls
      queue cone cone cone cone at 25,75 going right every 2.4
      coach at zone-3
      A1 set cone1
      A2 set cone2
      A3 set cone3
      A4 set cone4
      next After ten tosses, they put the balls away and walk in to stretch their shoulders
      remove ball1 ball2 ball3 ball4 cone1 cone2 cone3 cone4
      A1 move 33,46
      A2 move 44,52
      A3 move 56,52
      A4 move 67,46
    `,
  },
];
