import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const TEAM_GAMES: DrillSource[] = [
  {
    id: 'any-sport-three-in-a-row-relay',
    name: 'Three-in-a-row relay',
    kind: 'game',
    intensity: 2,
    minutes: 10,
    ages: [6, ADULT_AGE],
    players: [4, 40],
    tags: ['speed', 'teamwork', 'communication'],
    equipment: ['11 cones per game', '3 pinnies per team, in its own color'],
    setUp:
      'Lay nine cones 1.5 m apart as a tic-tac-toe board. Two teams of two to four line up at start cones 10 m away, with three pinnies per team. Build a board for every eight players.',
    howItRuns:
      "The first runner of each team sprints out with one pinnie, drops it on a free cone and runs back to tag the next. Teams do not wait for each other's turn. Once a team's three pinnies are down, its runners each move one of them to a free cone. Three in a row across, down or diagonally wins. Rest for 30 seconds between games, and change opponents when a team has won three.",
    coachingPoints: [
      'Read the board while you run.',
      'If they have two in a row, block it.',
      'Teammates, one clear call for your runner.',
    ],
    easier: 'Start 5 m away and have the teams take turns, so that there is time to think.',
    harder: 'Start 15 m away, with waiting runners facing away from the board until they are tagged.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step The first runners each drop a pinnie on a free cone
      cones at 37,9, 50,9, 63,9, 37,22, 50,22, 63,22, 37,35, 50,35, 63,35, 20,78, 80,78
      queue A1 A2 A3 at 27,78 going down
      queue B1 B2 B3 at 73,78 going down
      text "10 m" at 50,60
      A1 run 36,42
      B1 run 64,42
      next With the pinnies down (X and O), they sprint back and tag the next runner
      remove cone7 cone9
      text "X" at 37,35
      text "O" at 63,35
      A1 run A2
      B1 run B2
      step The third runner completes a diagonal before it can be blocked
      cones at 37,9, 50,9, 63,9, 37,22, 63,22, 20,78, 80,78
      text "X" at 37,35
      text "X" at 50,22
      text "O" at 63,35
      text "O" at 50,35
      queue A3 A1 A2 at 27,78 going down
      queue B3 B1 B2 at 73,78 going down
      A3 run cone3 via 28,34, 33,17, 52,15
      B3 run 72,30
    `,
  },
  {
    id: 'any-sport-end-zone-catch',
    name: 'End-zone catch',
    kind: 'game',
    intensity: 2,
    minutes: 15,
    ages: [9, ADULT_AGE],
    players: [6, 40],
    tags: ['teamwork', 'communication', 'conditioning'],
    equipment: ['1 soft ball per field', '8 cones per field', 'Pinnies'],
    setUp:
      'On grass or a dry floor, mark a 25 × 15 m field that includes a 3 m zone at each end. Play 3 v 3 up to 5 v 5, with a field for every ten players. An odd player joins whichever team has the ball.',
    howItRuns:
      'Teams throw and catch by hand, and score with a catch in the far end zone. The holder may pivot but not run, and has four seconds to pass. Defenders stay an arm away and may intercept, with no contact. A ball that is dropped, goes out or is held too long goes to the other team on that spot. After a score, the other team starts from that zone. Play three games of four minutes, with a minute between them for teams to make a plan.',
    coachingPoints: [
      'Pass, then move right away.',
      'Step away from the space you want, then burst into it.',
      'Lost it? Shout who you are guarding.',
    ],
    easier: 'Allow three steps with the ball and one bounce before a catch.',
    harder: 'Allow two seconds on the ball, and count a score only if the whole team is past halfway.',
    court: { surface: 'grid', view: 'full' },
    diagram: `
      step 2 breaks free for the pass, and 1 moves as soon as it is thrown
      cones at 10,5, 90,5, 10,17, 90,17, 10,83, 90,83, 10,95, 90,95
      text "End zone" at 26,8
      text "End zone" at 26,92
      A1 at 46,74 with ball
      A2 at 68,38
      A3 at 22,42
      B1 at 46,64
      B2 at 62,32
      B3 at 20,32
      A2 run 82,54
      A1 pass A2
      A1 run 48,46 via 36,62
      next 1 takes the return and finds 3 cutting into the end zone
      B2 at 78,45
      A2 pass A1
      A3 run 54,11 via 33,28
      A1 pass A3
    `,
  },
  {
    id: 'any-sport-stepping-stones',
    name: 'Stepping stones',
    kind: 'game',
    intensity: 1,
    minutes: 10,
    ages: [7, ADULT_AGE],
    players: [3, 40],
    tags: ['teamwork', 'communication', 'coordination'],
    equipment: ['1 flat non-slip marker per player, plus 1 per team', '4 cones'],
    setUp:
      'On grass or a dry floor, mark two riverbanks 10 m apart. Teams of three to six stand 3 m apart on one bank. Each has flat markers as its stones, one more than it has players.',
    howItRuns:
      'Give teams a minute to plan. They must get everyone and every stone across, standing only on stones. Stones are placed by hand, never thrown or slid, and nobody may be carried. If a foot touches the water, the team freezes for a count of five. Let them discover the method: step forward together and hand the last stone up the line. After the first crossing, ask what they would change, then cross twice more against the clock, with a new player in front each time.',
    coachingPoints: [
      "Hear everyone's idea before you start.",
      'Place each stone for the shortest legs on your team.',
      'Say "Stepping" before you move.',
    ],
    easier: 'Narrow the river to 6 m and give each team two more stones.',
    harder: 'Take away two stones so that players must share, or allow only the last in line to speak.',
    court: { surface: 'grid', view: 'full' },
    diagram: `
      step Each player is on a stone (shown as a cone), and all step forward onto the next
      cones at 10,8, 90,8, 10,92, 90,92
      text "Far bank" at 50,6
      text "Start bank" at 50,94
      cones at 45,82, 45,67, 45,52, 45,37
      text "Free stone" at 28,37
      A1 at 51,52
      A2 at 51,67
      A3 at 51,82
      A3 run A2
      A2 run A1
      A1 run 51,37
      next 3 picks up the last stone (shown as a ball) and it is handed forward
      remove cone5 text3
      ball with A3
      A3 pass A2
      A2 pass A1
      next 1 lays it in front and everyone steps again
      remove ball1
      cone at 45,22
      text "Free stone" at 28,22
      A3 run A2
      A2 run A1
      A1 run 51,22
    `,
  },
];
