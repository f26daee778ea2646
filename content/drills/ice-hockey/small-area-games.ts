import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const SMALL_AREA_GAMES: DrillSource[] = [
  {
    id: 'ice-hockey-cross-ice',
    name: 'Cross-ice 3 on 3',
    kind: 'game',
    intensity: 3,
    minutes: 12,
    ages: [6, ADULT_AGE],
    players: [4, 36],
    tags: ['transition', 'puck handling', 'shooting'],
    equipment: ['10 pucks per game', '2 small nets or 4 cones per game', 'Pinnies'],
    setUp:
      'Put a net 8 ft from the boards on each side of a zone, facing across the ice. Teams of up to six wait at the blue line, with the coach and the pucks between them. Play 2 on 2 with fewer than six players, and run a game in each zone with more than 12.',
    howItRuns:
      'The coach spots a puck and three from each team race in. There are no positions, offside or hitting. After a goal, the scorers touch their own net while the coach gives the other team a new puck. Whistle every 40 seconds: players leave the puck where it is and the next three jump in. With no substitutes, rest 40 seconds between shifts. Keep shots on the ice unless there are goalies. Play to five, then mix the teams.',
    coachingPoints: [
      'No puck? Get where the carrier can see you.',
      'Lose it, and race back to the net side.',
      'Stop at the net for the rebound.',
    ],
    easier: 'Play with two pucks, so that everyone gets touches.',
    harder:
      'A team must complete two passes before it shoots, and nobody may hold the puck for more than three seconds.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step The coach spots a puck, and both teams race for it
      goal at 12,54 facing right
      goal at 88,54 facing left
      coach at 50,92 with puck
      queue A4 A5 A6 at 16,94 going right
      queue B4 B5 B6 at 70,94 going right
      A1 at 28,72
      A2 at 36,35
      A3 at 24,54
      B1 at 76,72
      B2 at 57,43
      B3 at 76,60
      A1 skate 48,66
      coach pass A1
      B1 skate 58,65
      next 1 carries wide and finds 2, who has skated into open ice
      B2 at 50,47
      B3 at 77,69
      A1 carry 68,75 via 55,77
      A2 skate 68,37 via 52,32
      A1 pass A2
      A2 shoot goal2
    `,
  },
  {
    id: 'ice-hockey-puck-pirates',
    name: 'Puck pirates',
    kind: 'game',
    intensity: 2,
    minutes: 8,
    ages: [6, 11],
    players: [4, 30],
    tags: ['puck handling', 'forechecking'],
    equipment: ['1 puck per player', '1 net per end', 'Pinnies'],
    setUp:
      'Sailors line up along the boards on one side, each with a puck. One pirate, or two for more than eight players, waits in the middle without one. The net is the treasure chest. Use both ends for more than 15.',
    howItRuns:
      'On "set sail", the sailors carry their pucks to the far boards, where they are safe until the next call. Pirates try to steal a puck and slide it into the net, and its owner may win it back until it is in. A sailor whose puck is in the net becomes a pirate, so nobody sits out. Sticks stay on the ice. The last sailor with a puck starts the next round as the pirate. Play four or five rounds.',
    coachingPoints: [
      'Look for open water before you go.',
      'Fake one way, then burst the other.',
      'Keep your body between the pirate and the puck.',
    ],
    easier: 'A coach is the only pirate, and a sailor who loses a puck fetches it and plays on.',
    harder: 'Sailors must cross between the tops of the circles and the blue line, within eight seconds.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step The sailors carry across while the pirate picks one to chase
      queue A1 A2 A3 at 10,42 going down every 2.6 with pucks
      BP at 62,55
      A1 carry 40,42
      A2 carry 91,63 via 36,63 62,69
      A3 carry 91,81
      BP skate 47,44
      next 1 chases, but the stolen puck goes in the net, so 1 becomes a pirate too
      BP at 50,46
      ball1 with BP
      BP carry 57,29
      BP shoot goal
      A1 skate 44,26
    `,
  },
  {
    id: 'ice-hockey-gate-game',
    name: 'Four-gate hockey',
    kind: 'game',
    intensity: 2,
    minutes: 10,
    ages: [8, ADULT_AGE],
    players: [4, 36],
    tags: ['passing', 'transition', 'communication'],
    equipment: ['5 pucks per game', '8 cones per game', 'Pinnies'],
    setUp:
      'Set four cone gates, each 8 ft wide, about 35 ft apart and well off the boards. Play 2 on 2 or 3 on 3, so that there are always more gates than defenders. A zone takes 12 players in two shifts; use the other zones for more.',
    howItRuns:
      'A team scores by passing through any gate, from either side, to a teammate who controls the puck. It keeps the puck, but must score next at a different gate. Passes stay on the ice, nobody may stand in a gate, and there is no hitting. Play one-minute shifts with a minute of rest, and keep a running team score.',
    coachingPoints: [
      'Get to the far side of the gate before the puck does.',
      'Gate covered? Turn away and find another.',
      'Pass, then skate to the next gate.',
    ],
    easier: 'Widen the gates to 12 ft, and count carrying the puck through as well.',
    harder: 'A point counts only if the receiver passes again with one touch.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step 2 gets behind a gate, and 1 passes through it for a point
      cones at 25,42 35,42 66,33 66,43 30,70 30,80 66,72 76,72
      A1 at 30,59 with puck
      A2 at 50,31
      B1 at 39,66
      B2 at 52,42
      A2 skate 30,27
      A1 pass A2
      next The next point must come at another gate, so 1 races to an open one
      B2 at 40,22
      A1 skate 82,42 via 55,56 73,53
      B1 skate 62,63
      A2 pass A1
    `,
  },
  {
    id: 'ice-hockey-breakaway-relay',
    name: 'Breakaway relay',
    kind: 'game',
    intensity: 2,
    minutes: 8,
    ages: [6, ADULT_AGE],
    players: [4, 30],
    tags: ['shooting', 'puck handling', 'speed'],
    equipment: ['10 pucks per team', '1 small net or cone goal per team', '2 marker cones per team'],
    setUp:
      'Teams of two to five line up with pucks at the boards on one side, in lanes 30 ft apart. Each faces its own net across the ice, with one cone 25 ft in front of it as a defender and another beside the line as the finish. Two teams fit in a zone, and six on the whole sheet.',
    howItRuns:
      'The first player carries across, fakes to one side of the cone, goes around the other and takes one shot. Score or miss, they race back along the edge of the lane, and the next player leaves when they pass the finish cone. Keep shots low, and use goalies only if every team faces one. The first team to eight goals wins. Collect the pucks together and play again, finishing on the backhand.',
    coachingPoints: [
      'Sell the fake with your shoulders.',
      'Make your move a stick length before the cone.',
      'Look at the net before you shoot.',
    ],
    easier: 'Take away the defender cone, play to five, and let players follow a miss until it goes in.',
    harder: 'Shoot within one stride of the cone, and count a goal only if the feet kept moving.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step The first player of each team fakes, goes around the cone and shoots
      goal at 89,40 facing left
      goal at 89,72 facing left
      cones at 60,40 60,72 20,47 20,79
      queue A1 A2 at 15,40 going left with puck
      queue B1 B2 at 15,72 going left with puck
      A1 carry 68,34 via 44,42 57,33
      B1 carry 68,66 via 44,74 57,65
      A1 shoot goal1
      B1 shoot goal2
      next They race back past the finish cone, which releases the next player
      A2 at 15,40 with puck
      B2 at 15,72 with puck
      A1 skate 11,53 via 73,43 64,52 40,53
      B1 skate 11,85 via 73,75 64,84 40,85
      A2 carry 42,40
      B2 carry 42,72
    `,
  },
];
