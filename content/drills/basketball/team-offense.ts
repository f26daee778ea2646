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
    players: [4, 24],
    tags: ['passing', 'finishing', 'team offense'],
    equipment: ['2 balls per basket'],
    setUp:
      'A line at the top of the key with the balls, one passer 20 ft (6 m) away on the right wing and one defender guarding the first player in line. With more than 12 players, use both baskets.',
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
  {
    id: 'basketball-pick-and-roll-reads',
    name: 'Pick-and-roll reads',
    kind: 'drill',
    intensity: 3,
    minutes: 15,
    ages: [14, ADULT_AGE],
    players: [4, 16],
    tags: ['team offense', 'dribbling', 'shooting', 'defense'],
    equipment: ['1 ball per basket'],
    setUp:
      'A ball handler starts two steps above the arc and a screener at the right elbow, each with a defender. Up to four pairs share a basket, waiting at half court.',
    howItRuns:
      'The screener sprints up and sets both feet beside the ball defender. For three minutes the screener’s defender steps out at the ball, and the answer is a bounce pass to the roller. For three more they drop into the lane, and the answer is a pull-up jumper. Then the defenders switch, and the roller seals the smaller player for a pass inside. Finish live to seven baskets, with the defense choosing in secret. Offense goes to defense after each play.',
    coachingPoints: [
      'Wait for the screen, then brush shoulders with it.',
      'Read the screener’s defender, not your own.',
      'Roll hard, with your eyes on the ball and a hand up.',
    ],
    easier: 'Defenders play at half speed and call out their coverage before the screen.',
    harder: 'Add a corner shooter whose defender may help on the roll, and an eight-second shot clock.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 5 sprints up and screens the ball defender
      A1 at 44,66 with ball
      B1 at 44,58
      A5 at right-elbow
      B5 at 69,34
      A5 screen 51,58
      B5 run 69,51
      next Defender 5 steps out at the ball, so 1 finds the roller
      A1 dribble 63,63 via 53,68
      B5 run 69,65
      A5 run 44,29
      A1 pass A5
      A5 shoot basket
      step If defender 5 drops with the roller, 1 pulls up at the elbow
      A1 at 44,66 with ball
      B1 at 44,58
      A5 at 51,58
      B5 at 55,41
      A1 dribble 67,43 via 59,64
      A5 run 41,31
      B5 run 47,26
      A1 shoot basket
    `,
  },
  {
    id: 'basketball-three-on-two-two-on-one',
    name: 'Three-on-two, two-on-one break',
    kind: 'drill',
    intensity: 3,
    minutes: 12,
    ages: [11, ADULT_AGE],
    players: [8, 18],
    tags: ['transition', 'passing', 'finishing', 'defense'],
    equipment: ['2 balls'],
    setUp:
      'Three lines on one baseline, 18 ft (5.5 m) apart, with the balls in the middle. Two defenders wait at the other end, one at the free-throw line and one in front of the rim.',
    howItRuns:
      'Three attack two and get one shot. The top defender stops the ball and the low one takes the first pass. Whoever shoots or loses the ball sprints back alone, and the two defenders attack them two-on-one, make or miss. The other two attackers stay as the next defenders. A new three leaves as soon as the two-on-one ends. The team aims to score on six of every ten breaks.',
    coachingPoints: [
      'Wings, run wide and cut in at the free-throw line.',
      'Keep going until a defender stops you, then pass.',
      'Shooter, don’t watch it: sprint back to the rim.',
    ],
    easier: 'Play only the three-on-two, from half court.',
    harder:
      'Allow two passes a break, and send a third defender in from the sideline once the ball crosses half court.',
    court: { surface: 'basketball', view: 'full' },
    diagram: `
      step 1 pushes the ball up the middle while 2 and 3 run wide
      A1 at far-baseline with ball
      A2 at far-right-baseline
      A3 at far-left-baseline
      B4 at free-throw
      B5 at 50,15
      A1 dribble 50,32
      A2 run 84,25 via 87,60
      A3 run 16,25 via 13,60
      next Defender 5 takes the first pass, so 2 finds 3 cutting to the rim
      A1 pass A2
      B5 run 76,18
      A3 run 35,16
      A2 pass A3
      A3 shoot basket
      next The shooter sprints back, and 4 and 5 attack two-on-one
      ball1 with B5
      A1 at free-throw
      A2 at 50,15
      B4 at 22,24
      A3 at 39,21
      A3 run 50,78 via 43,45
      B5 dribble 70,78
      B4 run 32,87 via 19,60
      B5 pass B4
      B4 shoot far-basket
    `,
  },
];
