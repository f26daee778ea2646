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
  {
    id: 'volleyball-approach-and-throw',
    name: 'Approach, jump and throw',
    kind: 'drill',
    intensity: 2,
    minutes: 10,
    ages: [9, 14],
    players: [2, 32],
    tags: ['attacking', 'coordination'],
    equipment: ['Net', 'A beanbag per pair', 'A cone per lane'],
    setUp:
      'Make up to four lanes on a court, with the net at the height of the players’ raised wrists. In each, a hitter starts on the attack line with a beanbag in the hitting hand, and a partner waits behind a cone 5 m beyond the net. Two pairs can share a lane; add a court past 16 players.',
    howItRuns:
      'Walk through the steps first: left, right-left for a right-hander, and the reverse for a left-hander. Then hitters approach, jump off both feet 1 m from the net and throw over it at the cone. The partner slides the beanbag back once the hitter has walked clear. Swap after five jumps, for four rounds each.',
    coachingPoints: [
      'Slow, then quick-quick.',
      'Both arms back, both arms up.',
      'Land softly on two feet, short of the net.',
    ],
    easier: 'Use only the last two steps, and clap at the top of the jump.',
    harder:
      'Swap the beanbag for a volleyball that the partner tosses from beside the take-off spot, and hit it.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step Hitters take three steps from the attack line and jump off both feet
      queue A1 A2 A3 at 27,66 going right every 2.7
      queue cone cone cone at 27,28 going right every 2.7
      queue B1 B2 B3 at 27,18 going right every 2.7
      text "Left, right-left, jump" at 50,73
      A1 move A1 up 2.4
      A2 move A2 up 2.4
      A3 move A3 up 2.4
      next At the top of the jump, they throw the beanbag over the net at the cone
      remove text1
      ball with A1
      ball with A2
      ball with A3
      A1 attack cone1
      A2 attack cone2
      A3 attack cone3
    `,
  },
  {
    id: 'volleyball-line-or-angle',
    name: 'Line or angle',
    kind: 'drill',
    intensity: 3,
    minutes: 12,
    ages: [15, ADULT_AGE],
    players: [4, 12],
    tags: ['attacking', 'blocking'],
    equipment: ['Net with antennas', 'Cart of balls', 'Five flat markers'],
    setUp:
      'An outside hitter and a setter face one blocker, with the coach and cart in mid-court. On the far side, mark a lane 2 m wide down the line and a 3 m square in the cross-court corner, the angle. The others wait to hit or keep loose balls away from the net.',
    howItRuns:
      'The coach tosses to the setter, who sets high outside. While the set is up, the blocker takes away either the line or the angle, and the hitter attacks the one left open. A ball in the open target or off the hands and out scores for the hitter; a block or an error scores for the blocker. Change both after six swings, with at most four turns each.',
    coachingPoints: [
      'Keep the ball in front so you can see the block.',
      'Same approach for both shots.',
      'No gap? Swing high at the outside hand.',
    ],
    easier: 'The blocker picks a spot before the set and stays there.',
    harder: 'Add a second blocker and a digger, and allow one tip in each turn.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step The coach tosses to the setter, and 1 approaches for the high set
      coach at mid-court right 1 with ball
      AS at target
      queue A1 A2 A3 at left-approach left 0.3 going down every 1.2
      B1 "B" at far-left-pin
      cones at 31,12, 31,28, 61.5,12, 61.5,24, 83,24
      text "Line" at 23,7
      text "Angle" at 74,7
      coach pass AS
      A1 move left-pin down 0.2
      AS set A1
      next The blocker stays on the line, so 1 hits the angle
      A1 attack 80,17
      next Next ball: the blocker has stepped inside, so 1 hits the line
      B1 at far-left-net right 0.2
      ball1 with A1
      A1 attack 22,16
    `,
  },
  {
    id: 'volleyball-block-to-quick',
    name: 'Block, get off, hit the quick',
    kind: 'drill',
    intensity: 3,
    minutes: 10,
    ages: [15, ADULT_AGE],
    players: [4, 10],
    tags: ['transition', 'attacking', 'blocking'],
    equipment: ['Net', 'Cart of balls'],
    setUp:
      'A middle and a setter start at the net, with a passer 6 m back. The coach stands across the net with the cart, wide of the hitting lane. At least one more middle rests at the sideline and keeps loose balls off the court.',
    howItRuns:
      'On a slap of the ball the middle block jumps, lands, turns and runs to the attack line. The coach lobs to the passer, and the middle drives back in to hit a quick set just in front of the setter. Go four balls in a row, then swap middles. Each does four turns, resting at least a minute between them, and counts attacks in court.',
    coachingPoints: [
      'Land, turn and run: no backpedaling.',
      'Leave the floor as the setter touches it.',
      'Stay an arm’s length off the net and show your hand.',
    ],
    easier: 'Toss straight to the setter, who sets a ball 1 m above the net.',
    harder: 'The middle blocks at either pin first, then hits against an opposing middle.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step The middle blocks, then runs to the attack line as the coach lobs to 1
      coach at far-right-short with ball
      AM at middle-net left 0.9
      AS at target right 0.5
      A1 at zone-1 left 0.3
      AM2 at left-sideline
      AM move middle-approach left 1.4 down 0.2
      coach pass A1
      next The middle drives in while the pass travels to the setter
      A1 pass AS
      AM move middle-net left 0.5 down 0.3
      next The setter delivers a quick set, and the middle hits away from the coach
      AS set AM
      AM attack far-zone-1
    `,
  },
];
