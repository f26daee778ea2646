import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const DEFENSE: DrillSource[] = [
  {
    id: 'volleyball-dig-then-chase-the-tip',
    name: 'Dig, then chase the tip',
    kind: 'drill',
    intensity: 3,
    minutes: 8,
    ages: [10, ADULT_AGE],
    players: [2, 32],
    tags: ['defense', 'ball control', 'agility'],
    equipment: ['A ball per pair', 'A flat marker per pair'],
    setUp:
      'A feeder stands with their back to the net, facing a digger at a marker 6 m away. Four lanes fit on each half court; past 16 players, two pairs share a lane and take turns. Under-13s throw overhand in place of hitting.',
    howItRuns:
      'The feeder hits a controlled ball at the knees, and the digger plays it high for the feeder to catch. The feeder then lobs a tip halfway between them. The digger runs in, plays it up and backs up to the marker. Swap after four of each. Pairs count the digs caught out of eight, over four rounds.',
    coachingPoints: [
      'Stopped and low, weight on your toes.',
      'Let the hard ball bounce off you: no swing.',
      'Stay low as you run, and get under the tip.',
    ],
    easier: 'Toss both balls underhand, and let the digger catch the short one.',
    harder: 'The feeder hits or tips in any order, so the digger has to read the arm.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step Each feeder hits at the knees, and the digger plays it back high
      B1 at 32,31 with ball
      B2 at 68,31 with ball
      A1 at 32,72
      A2 at 68,72
      cones at A1 left 0.9, A2 left 0.9
      B1 attack A1
      A1 pass B1
      B2 attack A2
      A2 pass B2
      next The feeder tips short, and the digger runs in low
      A1 move 36,53
      B1 pass A1
      A2 move 72,53
      B2 pass A2
      next The digger plays the tip up and backs up to the marker
      A1 pass B1
      A1 move 32,72
      A2 pass B2
      A2 move 68,72
    `,
  },
  {
    id: 'volleyball-close-the-block',
    name: 'Close the double block',
    kind: 'drill',
    intensity: 3,
    minutes: 12,
    ages: [14, ADULT_AGE],
    players: [6, 14],
    tags: ['blocking', 'defense', 'communication'],
    equipment: ['Net with antennas', 'Cart of balls'],
    setUp:
      'Three blockers stand at the net, about 3 m apart. Across from them are a setter, a hitter at each sideline and the coach with the cart. Sets stay 1 m off the net so that nobody lands on the center line. Spare players clear loose balls.',
    howItRuns:
      'The coach tosses to the setter, who sets high to either hitter. The blocker on that side lines up on the hitter and calls "ready, up"; the middle crosses over, closes shoulder to shoulder and jumps on the call. The third blocker drops to the attack line. Score one for a closed block and two for a stuff. Rotate after eight balls, aiming for eight points.',
    coachingPoints: [
      'Watch ball, setter, ball, hitter.',
      'Big first step, then jump straight up: no drifting.',
      'Press over, outside hand turned into the court.',
    ],
    easier: 'Name the side first, and have the hitters jump and throw the ball into the block.',
    harder: 'Add a quick hitter whom the middle must respect before leaving.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step The blockers wait with hands high as the coach tosses to the setter
      coach at far-zone-6 with ball
      BS at far-target up 0.3
      B1 "3" at far-right-approach
      B2 "4" at far-left-approach
      A1 at left-net left 0.5
      AM at middle-net
      A2 at right-net right 0.7
      coach pass BS
      next The set goes outside: the middle closes to 2, and 1 drops off the net
      B1 move far-right-pin up 0.8
      BS set B1
      AM move right-net left 0.2
      A1 move left-short up 1.1
      next Both jump together and turn the attack back into the court
      B1 attack AM
      AM pass far-middle-approach
    `,
  },
  {
    id: 'volleyball-base-read-counter',
    name: 'Base, read, counterattack',
    kind: 'drill',
    intensity: 2,
    minutes: 15,
    ages: [13, ADULT_AGE],
    players: [8, 16],
    tags: ['defense', 'transition', 'communication'],
    equipment: ['Net', 'Cart of balls'],
    setUp:
      'Six defenders start in base: three at the net, the two wings 1 m behind the attack line and middle back 7 m deep. Across the net the coach acts as setter, with a hitter near each sideline. Spare players collect balls and rotate in.',
    howItRuns:
      'The coach tosses high to either hitter. Two defenders block, the third front player pulls off to the attack line, the wing behind the block drops down the line, and the other wing takes the angle. Freeze the first four balls to check the spots. After that the hitter attacks, and the six dig, set and hit back while the coach steps clear. Rotate after five counterattacks land in court.',
    coachingPoints: [
      'Move on the set, be stopped on the hit.',
      'If you can’t see the ball, step out from behind the block.',
      'Dig high to the middle, off the net.',
    ],
    easier: 'Hitters stay on the floor and aim at a defender whom they name.',
    harder: 'Hitters may tip, and a ball that lands with nobody going for it resets the count.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step On the toss, 3 joins the block, 4 pulls off, 1 drops down the line and 5 takes the angle
      coach at far-target with ball
      B1 "H" at far-right-pin up 0.6
      B2 "H" at far-left-pin up 0.6
      A4 at left-net
      A3 at middle-net
      AS at right-pin
      A5 at left-short up 0.2
      A6 at zone-6 down 0.7
      A1 at right-short up 0.2
      coach set B1
      A3 move right-pin left 0.9
      A5 move zone-5 left 0.4
      A4 move 29,63
      A1 move right-corner up 0.9
      next The hit goes inside the block, where 5 is waiting
      B1 at far-right-net up 0.6 right 0.4
      B1 attack A5
      next 5 digs high and off the net as the setter comes off the block
      AS move zone-3 right 1.4 down 0.4
      A5 pass AS
      next 4 swings outside and hits the counterattack
      coach at far-right-post
      A4 move left-pin via left-approach up 0.6
      AS set A4
      A4 attack far-zone-6
    `,
  },
];
