import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const SHOOTING: DrillSource[] = [
  {
    id: 'ice-hockey-wrist-shot-ladder',
    name: 'Wrist shot ladder',
    kind: 'drill',
    intensity: 1,
    minutes: 8,
    ages: [6, ADULT_AGE],
    players: [1, 30],
    tags: ['shooting'],
    equipment: ['5 pucks per player', 'Stick tape for targets'],
    setUp:
      'Players spread along both side boards, 9 ft apart and 12 ft out, each with five pucks and a 1 ft tape square low on the boards. Everyone shoots outward, away from doors and benches. A zone holds ten; use the length of the rink for more.',
    howItRuns:
      'Stand side-on with the puck beside the back skate, sweep it forward while shifting onto the front leg, and finish with the blade pointing at the target. Everyone takes five shots, then waits for the whistle to collect pucks together. Play two rounds each from 12, 20 and 28 ft, where a hit is worth one, two and three points. The whole line moves back together, so that nobody stands ahead of a shooter. Finish with a backhand round from 12 ft. Peel off the tape afterward.',
    coachingPoints: [
      'Look at the target, not the puck.',
      'Back leg to front leg, and press into the stick.',
      'Snap your wrists and point at the target.',
    ],
    easier:
      'Shoot light pucks from 6, 9 and 12 ft, and count any shot that reaches the boards under the square.',
    harder: 'Pull the puck in toward the skates just before the release, and shoot off either leg.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step Everyone shoots outward at their own target on the boards
      queue A1 A2 A3 at 18,46 going down every 2 with pucks
      queue A4 A5 A6 at 82,46 going down every 2 with pucks
      A1 shoot 4,46
      A2 shoot 4,61
      A3 shoot 4,76
      A4 shoot 96,46
      A5 shoot 96,61
      A6 shoot 96,76
      step After two rounds the whole line steps back, so nobody is ahead of a shooter
      queue A1 A2 A3 at 27,46 going down every 2 with pucks
      queue A4 A5 A6 at 73,46 going down every 2 with pucks
      A1 shoot 4,46
      A2 shoot 4,61
      A3 shoot 4,76
      A4 shoot 96,46
      A5 shoot 96,61
      A6 shoot 96,76
    `,
  },
  {
    id: 'ice-hockey-low-to-high',
    name: 'Low to high, screen and tip',
    kind: 'drill',
    intensity: 2,
    minutes: 10,
    ages: [13, ADULT_AGE],
    players: [3, 24],
    tags: ['shooting', 'passing'],
    equipment: ['20 pucks per end', '1 net per end'],
    setUp:
      'A forward starts in the corner with the pucks, and a defender stands at each point. Everyone else waits outside the blue line, away from the shots. Use a goalie if you have one, and both ends for more than 12.',
    howItRuns:
      'The forward passes up the wall to the near point and skates to the top of the crease. That defender passes across, and the partner walks the puck to the middle and takes a wrist shot below knee height once the forward is set and facing them. The forward screens, tips the shot and plays one rebound. No slap shots. Count tips that reach the net, and change corners after five minutes.',
    coachingPoints: [
      'Points: eyes up as you walk the line.',
      'Shoot low, for the blade.',
      "Take away the goalie's eyes, stick out in front.",
    ],
    easier: 'Slide the shots along the ice from the tops of the circles.',
    harder: 'Add a defender at the net who boxes out and ties up the stick.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step F passes up the wall to the point and goes to the net
      BG at crease
      AF at 13,20 with puck
      AD1 at 13,82
      AD2 at right-point
      AF pass AD1
      AF skate 50,33 via 30,31
      next D1 passes across to D2
      AD1 pass AD2
      next D2 walks to the middle and shoots low for F to tip
      AD2 carry 57,80
      AD2 shoot AF
      AF shoot goal right 0.3
    `,
  },
];
