import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const DEFENSE: DrillSource[] = [
  {
    id: 'basketball-close-out-and-contain',
    name: 'Close out and contain',
    kind: 'drill',
    intensity: 3,
    minutes: 10,
    ages: [9, ADULT_AGE],
    players: [2, 20],
    tags: ['defense', 'footwork', 'finishing'],
    equipment: ['2 balls per basket'],
    setUp:
      'Defenders line up behind the baseline under the basket with the balls. Attackers line up on a wing, 20 ft (6 m) away, or as far out as they can really shoot. Up to ten players share a basket.',
    howItRuns:
      'The defender passes to the wing, sprints two thirds of the way and finishes with short, choppy steps and a high hand. Play is live on the catch: the attacker has three dribbles and one shot. The defender scores a point for a stop that ends with the ball in their hands. Players change lines after each turn. The first to five stops wins; then play from the other wing.',
    coachingPoints: [
      'Sprint, then chop your feet and sit down.',
      'High hand, but stay on the floor for the fake.',
      'Beat the drive with your feet and show your chest.',
    ],
    easier: 'Roll the ball out, so that the defender has time to arrive in balance.',
    harder:
      'A coach passes from the top while the defender starts in the middle of the lane. A drive through the middle takes away a stop.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step The defender passes to the wing and closes out with a high hand
      queue B1 B2 at baseline right 1 going left every 1.6 with balls
      queue A1 A2 A3 at right-wing going down
      B1 pass A1
      B1 run 74,38 via 62,24
      next 1 drives baseline; the defender slides across and forces a hard shot
      A1 dribble 78,16 via 85,28
      B1 run 69,21
      A1 shoot basket
    `,
  },
  {
    id: 'basketball-shell-defense',
    name: 'Four-on-four shell',
    kind: 'drill',
    intensity: 2,
    minutes: 15,
    ages: [12, ADULT_AGE],
    players: [8, 24],
    tags: ['defense', 'communication', 'teamwork'],
    equipment: ['1 ball per basket', 'Pinnies'],
    setUp:
      'Four attackers stand around the arc about 18 ft (5.5 m) apart, two high and two on the low wings, each with a defender. A third four waits at half court. With 16 or more, use both baskets.',
    howItRuns:
      'Attackers pass around the arc and hold each catch for two seconds; no steals yet. Defenders move on every pass and call their job: “ball” at arm’s length, “gap” when one pass away, and “help” with a foot in the lane when two or more away. After eight passes the coach calls “drive”: a wing attacks the baseline, the lowest helper meets them outside the lane and the next helper drops to cover. Play it out to a rebound. Offense goes to defense after three turns.',
    coachingPoints: [
      'Move while the ball is in the air.',
      'Point at the ball and your player, and see both.',
      'Somebody helps, somebody helps the helper.',
    ],
    easier: 'Leave out the drive, and freeze after each pass to put everyone in place.',
    harder:
      'Attackers cut after passing and may drive at any time. The defense needs three stops in a row to win the round.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 has the ball: defenders 2 and 3 are in the gaps, and defender 4 is in help
      A1 at right-slot with ball
      A2 at 89,31
      A3 at left-slot
      A4 at 11,31
      B1 at 64,48
      B2 at 76,36
      B3 at 44,48
      B4 at 37,29
      next On the pass to 2, all four defenders jump toward the ball
      A1 pass A2
      B2 run 80,26
      B1 run 70,37
      B3 run 52,37
      B4 run 50,25
      next 2 drives baseline: defender 4 stops the ball and defender 3 drops to cover
      A2 dribble 74,13 via 86,17
      B4 run 66,14
      B3 run 40,20
      B1 run 53,42
    `,
  },
  {
    id: 'basketball-three-second-box-out',
    name: 'Three-second box-out',
    kind: 'drill',
    intensity: 2,
    minutes: 8,
    ages: [9, ADULT_AGE],
    players: [2, 32],
    tags: ['rebounding', 'defense', 'strength'],
    equipment: ['1 ball per pair'],
    setUp:
      'Pair players by size. Partners face each other two steps apart, with a ball on the floor 8 ft (2.5 m) behind the defender. Keep 10 ft (3 m) between pairs; two rows of eight fit on a full court.',
    howItRuns:
      'On the call of “shot”, the attacker tries to step around to the ball. The defender steps to meet them, finds them with a forearm, turns and holds them off with the hips while the coach counts three. On “ball” the defender goes and grabs it with both hands. The defender scores if the attacker has not touched it first. No holding, shoving or diving. Swap after five turns, then change partners.',
    coachingPoints: [
      'Find your player first, then the ball.',
      'Sit low and wide, with your hands up.',
      'Short steps: stay in contact as they move.',
    ],
    easier: 'Start with the defender already turned and in contact, and the attacker at a walk.',
    harder: 'Start 10 ft (3 m) apart, let the attacker fake, and hold for a count of five.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step On “shot”, each attacker picks a side and the defender steps into their path
      balls at 28,42, 72,42
      B1 at 28,58
      B2 at 72,58
      A1 at 28,76
      A2 at 72,76
      A1 run 16,70
      B1 run 18,63
      A2 run 84,70
      B2 run 82,63
      next Defenders turn, hold their partner off for three, then go and get the ball
      B1 run ball1
      B2 run ball2
    `,
  },
];
