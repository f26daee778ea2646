import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const ATTACKING: DrillSource[] = [
  {
    id: 'volleyball-pass-to-attack',
    name: 'Pass to attack',
    kind: 'drill',
    intensity: 2,
    minutes: 12,
    ages: [12, ADULT_AGE],
    players: [4, 12],
    tags: ['attacking', 'passing', 'transition'],
    equipment: ['Net', 'Cart of balls'],
    setUp:
      'A setter at the net and one outside hitter in left back, with the other hitters behind the end line. The coach stands across the net with the cart.',
    howItRuns:
      'The coach sends a free ball to the hitter, who passes to the setter, moves outside the sideline, then approaches and hits the high set cross-court. The hitter fetches the ball around the post and rejoins the line. The group aims for 15 attacks in court, then changes setter.',
    coachingPoints: [
      'Finish the pass before you leave: hold the platform to the target.',
      'Get outside and behind the attack line before the setter touches the ball.',
      'Approach slow to fast, and keep the ball in front of your hitting shoulder.',
    ],
    easier: 'The setter catches the pass and tosses it, and the hitter plays a standing roll shot.',
    harder: 'Start with a real serve and add a blocker whom the hitter must beat.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step 1 passes the free ball to the setter and moves outside
      coach at far-left-short with ball
      AS at target
      A1 at left-seam
      queue A2 A3 A4 at left-serve going right
      coach pass A1
      A1 pass AS
      A1 move left-approach
      next 1 approaches and hits the high set cross-court
      A1 move left-pin
      AS set A1
      A1 attack far-zone-5
    `,
  },
];
