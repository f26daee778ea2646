import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const WARMUPS: DrillSource[] = [
  {
    id: 'basketball-stoplight-dribbling',
    name: 'Stoplight dribbling',
    kind: 'warmup',
    intensity: 2,
    minutes: 6,
    ages: [6, 10],
    players: [2, 32],
    tags: ['dribbling', 'footwork', 'coordination'],
    equipment: ['1 ball per player', '3 cones: green, yellow and red'],
    setUp:
      'Players spread along the baseline 6 ft (2 m) apart, each with a ball. With more than eight, go in waves. The coach stands just past half court with three colored cones behind their back.',
    howItRuns:
      'The coach holds up one cone at a time and says nothing, so players have to look up. Green means dribble forward at a jog, yellow means walk with a knee-high dribble, and red means stop on two feet and keep the ball bouncing. Nobody is out: fetch a lost ball and carry on. At half court, walk back along the sideline. Make six trips, changing hands each time.',
    coachingPoints: [
      'Eyes on my cone, not on your ball.',
      'Push with your finger pads; don’t slap.',
      'On red: feet wide, knees bent, ball alive.',
    ],
    easier: 'Call the colors aloud, and let players catch the ball on red.',
    harder: 'Two cones up means cross over, and a waving cone means take three dribbles backward.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step Green cone up: everyone dribbles forward at a jog
      queue A1 A2 A3 A4 at 17,8 going right every 3 with balls
      coach at 50,91
      cone at coach right 0.9
      text "Green" at 50,81
      A1 dribble 17,45
      A2 dribble A2 down 3.8
      A3 dribble A3 down 5.3
      A4 dribble A4 down 4.6
      next Red cone up: stop on two feet and keep the ball bouncing
      text "Red" at 50,81
      remove text1
      step Yellow cone up: walk on with a low dribble
      A1 at 17,45 with ball
      A2 at 38.7,35.3 with ball
      A3 at 60.3,46 with ball
      A4 at 82,41 with ball
      coach at 50,91
      cone at coach right 0.9
      text "Yellow" at 50,81
      A1 dribble A1 down 2.7
      A2 dribble A2 down 2.7
      A3 dribble A3 down 2.7
      A4 dribble A4 down 2.7
    `,
  },
  {
    id: 'basketball-lunge-and-dribble-lanes',
    name: 'Lunge and dribble lanes',
    kind: 'warmup',
    intensity: 1,
    minutes: 8,
    ages: [10, ADULT_AGE],
    players: [1, 36],
    tags: ['dribbling', 'mobility', 'coordination'],
    equipment: ['1 ball per player'],
    setUp:
      'Players line up on one sideline with a ball each, in lanes 7 ft (2 m) apart. A full court holds twelve lanes of up to three players. The next player leaves when the one in front is halfway across.',
    howItRuns:
      'Cross the court with the right hand, wait for the rest of your lane, and come back with the left. Make one round trip of each: an easy jog; walking lunges with the ball bouncing beside the front foot; high skips; side shuffles; three dribbles forward and two back; and a build-up to three-quarter speed that ends in a jump stop on the sideline.',
    coachingPoints: [
      'Whatever your legs do, the dribble keeps its beat.',
      'Lunge tall, with your knee in line with your toes.',
      'Land softly and hold the stop for two counts.',
    ],
    easier: 'Hold the ball at the chest for the lunges and skips.',
    harder: 'Dribble between the legs on every lunge, and use two balls for the jog.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step Jog across the court, dribbling with the right hand
      queue A1 A2 A3 at 8,47 going down every 2 with balls
      A1 dribble 92,47
      A2 dribble 92,61.4
      A3 dribble 92,75.7
      next Come back with the left hand
      A1 dribble 8,47
      A2 dribble 8,61.4
      A3 dribble 8,75.7
      next Each round trip has a new movement, and the dribble never stops
      text "Lunges, then skips, then shuffles" at 50,68.5
      A1 dribble 92,47
      A2 dribble 92,61.4
      A3 dribble 92,75.7
    `,
  },
  {
    id: 'basketball-slide-and-pass',
    name: 'Slide and chest pass',
    kind: 'warmup',
    intensity: 2,
    minutes: 6,
    ages: [8, ADULT_AGE],
    players: [2, 32],
    tags: ['passing', 'footwork', 'communication'],
    equipment: ['1 ball per pair'],
    setUp:
      'Partners face each other at the baseline, 12 ft (3.5 m) apart, with one ball. Use one channel on each side of the basket. The next pair starts when the pair ahead passes the free-throw line. A spare player pairs with the coach.',
    howItRuns:
      'Partners slide sideways to the far baseline, trading chest passes without a dribble, then jog back outside the sideline. Make two trips with chest passes, two with bounce passes and two with one-hand push passes. Swap sides after every trip, so that each leg leads. Pairs count their trips without a drop.',
    coachingPoints: [
      'Pass to where your partner is going.',
      'Show ten fingers and call for it.',
      'Step and push: your feet never cross.',
    ],
    easier: 'Stand 8 ft (2.5 m) apart, walk, and stop for each catch.',
    harder: 'Use two balls at once: one partner throws chest passes and the other bounce passes.',
    court: { surface: 'basketball', view: 'full' },
    diagram: `
      step Partners slide up the court and lead each other with chest passes
      A1 at 62,91 with ball
      A2 at 84,91
      A3 at 62,97.4
      A4 at 84,97.4 with ball
      A2 run 84,79
      A1 pass A2
      A1 run 62,69
      A2 pass A1
      next They keep going while the next pair starts
      A2 run 84,57
      A1 pass A2
      A1 run 62,46
      A2 pass A1
      A3 run 62,84
      A4 pass A3
      step At the far end, jog back outside the sideline
      A1 at 62,8
      A2 at 84,8 with ball
      A3 at 62,48 with ball
      A4 at 84,48
      A2 run 96,62 via 94,13, 96,25
      A1 run 92,2.5 via 72,3
      A4 run 84,36
      A3 pass A4
    `,
  },
  {
    id: 'basketball-two-line-layups',
    name: 'Two-line layups',
    kind: 'warmup',
    intensity: 2,
    minutes: 6,
    ages: [9, ADULT_AGE],
    players: [6, 28],
    tags: ['finishing', 'passing', 'rebounding'],
    equipment: ['2 balls per basket'],
    setUp:
      'A shooting line on the right wing and a rebounding line on the left, both a step outside the three-point line. The first two shooters have balls. With more than 14 players, use both baskets.',
    howItRuns:
      'The shooter drives for a right-hand layup. The first rebounder times their run to take the ball before it lands, then passes to the next shooter who has no ball. The two jog to the back of the opposite lines. After three minutes, move the balls to the left side. The team counts its makes aloud and tries to match the total with the left hand.',
    coachingPoints: [
      'Jump off the inside foot and drive the outside knee.',
      'Lay it softly on the top corner of the square.',
      'Rebounders, the ball never touches the floor.',
    ],
    easier: 'Start at the elbows and finish with a jump stop and a bank shot.',
    harder: 'Aim for 15 in a row, changing the finish each minute: reverse, inside hand, floater.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 drives for a layup while 4 runs in to rebound
      queue A1 A2 at right-wing going down every 1.3 with balls
      A3 at A2 down 1.3
      queue A4 A5 A6 at left-wing going down every 1.3
      A1 dribble 61,26
      A1 shoot basket
      A4 run 41,23
      next 4 rebounds and passes to the next shooter without a ball
      ball1 with A4
      A4 pass A3
      next The two change lines as 2 sets off
      A1 run A6 down 1.2
      A4 run A3 down 1.4 via 52,58
      A2 dribble 70,30
    `,
  },
  {
    id: 'basketball-three-player-weave',
    name: 'Three-player weave to a layup',
    kind: 'warmup',
    intensity: 2,
    minutes: 8,
    ages: [11, ADULT_AGE],
    players: [3, 21],
    tags: ['passing', 'transition', 'communication'],
    equipment: ['1 ball per group of three'],
    setUp:
      'Three lines on one baseline, 18 ft (5.5 m) apart, with the balls in the middle line. Each group leaves when the one ahead crosses half court.',
    howItRuns:
      'The middle player passes to a wing and runs behind them. That wing carries on toward the middle, passes to the other wing and runs behind them in turn. Weave to the far basket without a dribble and finish with a bounce pass for a layup. Groups wait off the far baseline, then come back. Jog the first two lengths and build up speed over six more.',
    coachingPoints: [
      'Pass, then go behind the player you passed to.',
      'Call the name before the ball leaves your hands.',
      'Get wide, then cut in to meet the ball.',
    ],
    easier: 'Walk it from half court, with the lines 10 ft (3 m) apart.',
    harder: 'Allow only four passes a length, then three, and count layups made in a row.',
    court: { surface: 'basketball', view: 'full' },
    diagram: `
      step 1 passes to 2, who is cutting in, and runs behind them
      A1 at far-baseline with ball
      A2 at far-right-baseline
      A3 at far-left-baseline
      A2 run 58,76
      A1 pass A2
      A1 run 82,66 via 74,82
      next 2 passes to 3 and runs behind them
      A3 run 42,59 via 22,78
      A2 pass A3
      A2 run 18,47 via 28,63
      next 3 passes to 1 and runs behind them
      A1 run 56,36 via 77,50
      A3 pass A1
      A3 run 82,28 via 72,42
      next 1 bounces the last pass to 2 for the layup
      A2 run 37,16 via 20,28
      A1 pass A2
      A2 shoot basket
    `,
  },
];
