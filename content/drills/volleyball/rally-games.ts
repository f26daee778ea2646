import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const RALLY_GAMES: DrillSource[] = [
  {
    id: 'volleyball-short-court-doubles',
    name: 'Short-court doubles ladder',
    kind: 'game',
    intensity: 2,
    minutes: 15,
    ages: [11, ADULT_AGE],
    players: [4, 32],
    tags: ['ball control', 'attacking', 'defense'],
    equipment: ['Net', 'A ball per game', 'Flat markers'],
    setUp:
      'Pairs play between the attack lines on half the court’s width, so each side is 4.5 m by 3 m and a net holds two games. With more than eight players to a net, make teams of three or four who swap in after every rally. Use a second net past 16.',
    howItRuns:
      'Serve underhand from the attack line. A side must use two or three contacts and may attack only with tips, sets and soft roll shots. Stop the rally if a stray ball comes in. Games last three minutes; then winners move one court toward the top and the others move one down. With four players, change partners each game and keep individual totals.',
    coachingPoints: [
      'First touch high, and off the net.',
      'Setter, look across and call the open spot.',
      'Ball over? Get low right away.',
    ],
    easier: 'The second contact may be caught and tossed.',
    harder: 'Require three contacts and a jump on the attack, and allow a block.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step Two games share the net; on the left, 1 receives an underhand serve and passes to 2
      cones at 50,36.8, 50,44, 50,56, 50,63.2
      B3 at 20,35 with ball
      B4 at 42,46
      A1 at 21,62
      A2 at 42,54
      B7 at 60,42
      B8 at 77,42
      A5 at 60,59
      A6 at 77,64.5 with ball
      B3 pass A1
      A1 pass A2
      A6 pass B8
      next 2 sets, and 1 steps in to tip into the open corner
      B3 at 21,41
      A1 move 21,53
      A2 set A1
      A1 attack 42,38
    `,
  },
  {
    id: 'volleyball-hold-the-throne',
    name: 'Hold the throne triples',
    kind: 'game',
    intensity: 3,
    minutes: 15,
    ages: [12, ADULT_AGE],
    players: [9, 30],
    tags: ['transition', 'attacking', 'serving', 'defense'],
    equipment: ['Net', 'A ball per team'],
    setUp:
      'Teams of three use the full court. One starts on the far side, the throne, and a challenger faces it. The rest wait well behind the challengers’ end line with a ball ready; an odd player rotates into a team. Use a second court past five teams.',
    howItRuns:
      'The challengers serve and the rally is played out, with all jumping attacks taken from behind the attack line. If the throne side wins, it scores a point and stays. If the challengers win, they cross to the throne without scoring. The beaten team fetches the ball and joins the line, and the next team serves once the receivers are set. First to eight wins; then mix the teams.',
    coachingPoints: [
      'Name your setter before the serve.',
      'Set just in front of the attack line so the hitter can fly in.',
      'Swing for the deep corners: no free balls.',
    ],
    easier: 'The coach starts each rally with a free ball, and standing attacks are fine.',
    harder: 'Only a kill scores, and a team that sends a free ball loses the rally.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step The challengers serve, and the throne side passes and sets a back-row hitter
      text "Throne" at far-middle-serve
      B1 at far-zone-1 down 1
      B2 at far-zone-3
      B3 at far-zone-5
      A1 at right-serve with ball
      A2 at middle-approach
      A3 at zone-5
      queue A4 A5 A6 at 20,97 going right with ball
      A1 attack B3
      B3 pass B2
      B2 set B1
      next The challengers dig the attack and win the rally from the back row
      A1 at right-short
      B1 attack A3
      A3 pass A2
      A2 set A1
      A1 attack far-middle-deep
      step The winners cross to the throne, the beaten team joins the line and the next three come on
      text "Throne" at far-middle-serve
      A1 at far-zone-5
      A2 at far-zone-3
      A3 at far-zone-1
      queue A4 A5 A6 at 33,96 going right
      ball with A6
      queue B1 B2 B3 at 6,66 going up
      B1 move 20,96 via 7,88
      A4 move zone-5
      A5 move middle-approach
      A6 attack A1
    `,
  },
  {
    id: 'volleyball-two-ball-wash',
    name: 'Two-ball wash',
    kind: 'game',
    intensity: 3,
    minutes: 20,
    ages: [14, ADULT_AGE],
    players: [12, 18],
    tags: ['transition', 'passing', 'attacking', 'communication'],
    equipment: ['Net with antennas', 'Cart of balls', 'Scoreboard'],
    setUp:
      'Two teams of six take their match positions on the full court. The coach stands 1 m outside a sideline with the cart. Extra players clear loose balls and come in at each rotation.',
    howItRuns:
      'One team serves and the rally is played out. As soon as it ends, the coach lobs a free ball to the side that won it. Winning both rallies scores a point; a split is a wash and scores nothing. The teams take turns serving, and both rotate after every point. Play to six, and note which rotations keep losing the first ball.',
    coachingPoints: [
      'Rally over? Reset and find the next ball.',
      'Call "free": hitters off, setter in.',
      'Perfect pass on the easy ball, then use the middle.',
    ],
    easier: 'Pause for five seconds before the free ball, and send it to the same passer.',
    harder: 'A point takes three rallies in a row: the serve, a free ball and a driven ball.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step First ball: the far team serves, and the near team passes to the setter
      coach at far-right-sideline down 1.5 with ball
      B1 at far-left-serve with ball
      B2 at far-left-pin left 0.1
      B3 at far-middle-net
      B4 at far-right-net
      B5 at far-right-short
      B6 at far-zone-6
      AS at target right 0.5
      A3 at middle-approach left 1.5
      A4 at left-approach
      A5 at zone-5
      A6 at zone-6 down 0.5
      A1 at zone-1
      B1 attack A6
      A6 pass AS
      next The near team sets outside and wins the rally
      B1 at far-zone-1
      A4 move left-pin
      AS set A4
      A4 attack far-right-corner
      next Second ball: the coach lobs to the winners at once
      remove ball2
      A4 move left-approach
      coach pass A1
      A1 pass AS
      next They win again through the middle, and score the point
      A3 move middle-net left 0.7 down 0.2
      AS set A3
      A3 attack far-left-short left 0.5
    `,
  },
];
