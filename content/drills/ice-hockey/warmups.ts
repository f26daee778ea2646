import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const WARMUPS: DrillSource[] = [
  {
    id: 'ice-hockey-edge-lanes',
    name: 'Cross-ice edge lanes',
    kind: 'warmup',
    intensity: 1,
    minutes: 6,
    ages: [6, ADULT_AGE],
    players: [2, 36],
    tags: ['skating', 'coordination'],
    equipment: [],
    setUp:
      'Players line up without pucks along the boards on one side, in three lanes about 18 ft apart with up to four in a lane. One zone holds 12; use the other zones for more.',
    howItRuns:
      'Show one move, then send the players across, each leaving when the one ahead is halfway. They wait at the far boards until their lane is empty. Make two crossings of each move: two-foot swizzles, long one-foot curves on the inside edges, the same on the outside edges, and backward C-cuts, carving a C with one skate at a time. Finish with two crossings at three-quarter speed.',
    coachingPoints: [
      'Bend your knees until they hide your toes.',
      'Hold each edge for a count of two.',
      'Chest up, eyes on the far glass.',
    ],
    easier: 'Keep both skates on the ice for the curves, and march backward in small steps.',
    harder: 'Carry a puck throughout, and skate the one-foot curves backward too.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step The first wave crosses in long curves, one skate and one edge at a time
      queue A1 A2 A3 at 15,36 going down every 2.8
      queue A4 A5 A6 at 7,36 going down every 2.8
      A1 skate 92,36 via 28,31 46,41 64,31 81,40
      A2 skate 92,57 via 28,52 46,62 64,52 81,61
      A3 skate 92,78 via 28,73 46,83 64,73 81,82
      next Once the lanes are empty, they return with backward C-cuts
      queue A1 A2 A3 at 85,36 going down every 2.8
      queue A4 A5 A6 at 93,36 going down every 2.8
      A1 backward 8,36
      A2 backward 8,57
      A3 backward 8,78
    `,
  },
  {
    id: 'ice-hockey-snowplow-signals',
    name: 'Snowplow signals',
    kind: 'warmup',
    intensity: 2,
    minutes: 6,
    ages: [6, 9],
    players: [2, 30],
    tags: ['skating', 'agility'],
    equipment: [],
    setUp:
      'Players stand 6 ft apart along the boards on one side, up to ten in each zone. The coach faces them from the far boards, where all can see.',
    howItRuns:
      'The coach signals without a word. Both arms up means skate, arms out wide means stop, and kneeling means drop to both knees and get straight back up. Change the signal every three or four seconds. Players count their own clean stops and make a last one two stick lengths from the far boards. The coach then changes sides. Make six crossings; nobody is sent back or put out.',
    coachingPoints: [
      'Toes out and three fast steps to start.',
      'Sit low, push your heels out and make snow.',
      'Eyes on me, not on your skates.',
    ],
    easier: 'Call each signal aloud, and first practice scraping snow while holding the boards.',
    harder: 'Point left or right for a two-foot hockey stop facing that way, then add pucks.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step Arms up: everyone skates, then stops when the arms go wide
      queue A1 A2 A3 A4 at 8,34 going down every 2
      coach at 92,57
      A1 skate 40,34
      A2 skate 46,49
      A3 skate 36,64
      A4 skate 43,79
      next They start again, and make the last stop well short of the boards
      A1 skate 84,34
      A2 skate 84,49
      A3 skate 84,64
      A4 skate 84,79
    `,
  },
  {
    id: 'ice-hockey-rush-hour',
    name: 'Rush-hour stickhandling',
    kind: 'warmup',
    intensity: 1,
    minutes: 6,
    ages: [6, ADULT_AGE],
    players: [4, 36],
    tags: ['puck handling', 'skating'],
    equipment: ['1 puck per player', '4 cones per square'],
    setUp:
      'Mark a 50 ft square with four cones. Up to 12 players start around its edges, each with a puck. Put a square in each zone for a bigger group.',
    howItRuns:
      'Everyone carries a puck through the middle to the opposite side, turns and comes back by a new route, touching nobody. Play five 40-second rounds with 20 seconds of rest: free handling, forehand only, top hand only, wide reaches from side to side, and kicking the puck from skate to stick. After the third round, move the cones in to a 30 ft square and slow down. The coach holds up fingers for players to call out.',
    coachingPoints: [
      'Eyes up: how many fingers?',
      'Roll your wrists and cup the puck.',
      'Top hand away from your hip.',
    ],
    easier: 'Keep the square large and push the puck at walking pace.',
    harder: 'Players may poke other pucks away while they keep their own.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step Everyone carries across the square at once, steering through the traffic
      cones at 22,28 78,28 22,85 78,85
      A1 at 22,46 with puck
      A2 at 78,68 with puck
      A3 at 39,85 with puck
      A4 at 62,28 with puck
      A1 carry 77,46
      A2 carry 23,68
      A3 carry 39,30
      A4 carry 62,84
      step The square shrinks to 30 ft, so the gaps are tighter
      cones at 33,42 67,42 33,77 67,77
      A1 at 33,50 with puck
      A2 at 67,57 with puck
      A3 at 33,64 with puck
      A4 at 67,70 with puck
      A1 carry 66,49
      A2 carry 37,57
      A3 carry 63,64
      A4 carry 35,71
    `,
  },
  {
    id: 'ice-hockey-two-circle-crossovers',
    name: 'Two-circle crossovers',
    kind: 'warmup',
    intensity: 2,
    minutes: 7,
    ages: [8, ADULT_AGE],
    players: [2, 30],
    tags: ['skating', 'speed'],
    equipment: ['1 puck per player'],
    setUp:
      'Up to 15 players line up in one corner, with the pucks against the boards. A second group uses the far end.',
    howItRuns:
      'Players go in threes, two stick lengths apart, and the next three leave when the first circle is empty. Each skates a full lap of the near circle with crossovers, carries on around to cut through the slot, and laps the other circle in the opposite direction. They leave along the boards and coast back by way of the blue line. Make two trips forward, two with a puck and one backward, building from half speed.',
    coachingPoints: [
      'Push under with the inside leg: two pushes in every crossover.',
      'Shoulders level, stick inside the circle.',
      'No gliding: keep your feet moving.',
    ],
    easier: 'Keep the inside skate on the painted line and push with the outside skate only.',
    harder: 'Face the blue line all the way, pivoting between forward and backward on each circle.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step 1 leaves the corner and laps the near circle with crossovers
      A1 at 11,22
      A2 at 16,15
      A3 at 22,10
      A1 skate 19,23 via 8,39 13,51 26,57 38,51 43,38 38,26 28,21
      next After the lap, 1 cuts through the slot and circles the other way
      A1 at 26,57
      A2 at 14,52
      A3 at 8,40
      A1 skate 58,41 via 41,51 50,38 61,25 74,20 87,26 92,38 87,51 74,57 63,52
    `,
  },
  {
    id: 'ice-hockey-horseshoe',
    name: 'Horseshoe pass and shot',
    kind: 'warmup',
    intensity: 2,
    minutes: 8,
    ages: [10, ADULT_AGE],
    players: [4, 30],
    tags: ['passing', 'shooting'],
    equipment: ['20 pucks per end', '2 cones per end', '1 net per end'],
    setUp:
      'Make a line with pucks in each corner of one end, up to eight in a line. Set a cone 15 ft inside the blue line in line with each faceoff dot. Use a goalie if you have one, and both ends for more than 15.',
    howItRuns:
      'The first player skates up the boards without a puck and turns around the cone toward the middle. The first player in the other corner passes to them, and they shoot in stride from the tops of the circles, then join the line that passed. The passer leaves as the shot is taken and gets a pass from the opposite corner. For three minutes shoot at the pads, then at the gloves, and only then to score.',
    coachingPoints: [
      'Show a target as you come around the cone.',
      'Pass to where the skater will be.',
      'Wait until the goalie is set, and stay below the shoulders.',
    ],
    easier: 'Move the cones to the tops of the circles and let players glide as they receive.',
    harder: 'Pivot backward to take the pass, turn forward and shoot within two touches.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step 1 turns around the cone and takes a pass from the far corner
      cones at 26,72 74,72
      BG at crease
      A1 at 12,22
      A3 at 16,14
      A2 at 88,22 with puck
      A4 at 84,14
      A1 skate 45,72 via 10,50 16,76 31,81
      A2 pass A1
      next 1 shoots in stride from the tops of the circles
      A1 carry 50,54
      A1 shoot goal
      next The passer goes next, and 3 passes from the other side
      remove ball1
      A1 at 77,9
      A3 at 12,22 with puck
      A2 skate 55,72 via 90,50 84,76 69,81
      A3 pass A2
    `,
  },
];
