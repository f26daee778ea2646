import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const TEAM_OFFENSE: DrillSource[] = [
  {
    id: 'basketball-give-and-go',
    name: 'Give and go',
    kind: 'drill',
    intensity: 2,
    minutes: 10,
    ages: [9, ADULT_AGE],
    players: [4, 12],
    tags: ['passing', 'finishing', 'team offense'],
    equipment: ['2 balls'],
    setUp:
      'A line at the top of the key with the balls, one passer on the right wing and one defender guarding the first player in line.',
    howItRuns:
      'The first player passes to the wing, takes two steps away from the ball, then cuts hard across the defender’s face for a return pass and a layup. The cutter becomes the defender, the defender goes to the wing, and the wing rebounds and joins the line. Change sides halfway.',
    coachingPoints: [
      'Walk the defender away, then sprint: the change of pace gets you open.',
      'Show your lead hand as a target.',
      'Bounce the return pass ahead of the cutter, so that they need no dribble.',
    ],
    easier: 'Replace the defender with a cone and allow one dribble before the layup.',
    harder: 'The defender plays live. If they jump to the ball, the cutter goes behind them.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 passes to the wing and takes the defender away
      queue A1 A3 A4 at top down 0.5 going down with ball
      A2 at right-wing
      B1 at A1 up 1.5
      A1 pass A2
      A1 run A1 left 1.7
      B1 run B1 left 1.7
      next 1 cuts in front of the defender for the return pass and a layup
      A1 run paint right 1 down 0.3 via top up 0.8
      A2 pass A1
      A1 shoot basket
    `,
  },
];
