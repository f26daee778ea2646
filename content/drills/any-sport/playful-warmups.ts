import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const PLAYFUL_WARMUPS: DrillSource[] = [
  {
    id: 'any-sport-animal-safari',
    name: 'Animal safari',
    kind: 'warmup',
    intensity: 2,
    minutes: 6,
    ages: [6, 9],
    players: [2, 40],
    tags: ['coordination', 'strength', 'mobility'],
    equipment: ['4 cones per group'],
    setUp:
      'Mark a 12 × 6 m rectangle on grass or a dry floor for every ten players. Line the players up at one corner, facing along a long side, and stand in the middle to show each animal.',
    howItRuns:
      'Everyone travels clockwise and becomes a new animal at each cone: gallop like a horse up the long side, bear crawl on hands and feet across the short side, side-step like a crab down the other long side and frog jump home. Start players three seconds apart. After each lap, rest as flamingos, ten seconds on each leg. Do four laps, and let the children choose the animals for the last one.',
    coachingPoints: [
      'Bears, knees off the ground and eyes forward.',
      'Frogs, land so softly that I cannot hear you.',
      'Stay two big steps behind the animal in front.',
    ],
    easier: 'Lead the lap yourself, with one animal for the long sides and a walk for the short ones.',
    harder: 'Call "Lion!" at any moment: everyone freezes in their animal shape for a count of three.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Gallop up the long side, then bear crawl across
      cones at 32,14, 68,14, 68,86, 32,86
      coach at center
      queue A1 A2 A3 at 25,86 going left
      text "Horse" at 13,50
      text "Bear" at 50,15
      text "12 × 6 m" at 50,60
      A1 run 25,7
      A1 run 75,7
      next Side-step down and frog jump home as the next player sets off
      text "Crab" at 86,50
      text "Frog" at 50,85
      A1 run 75,93
      A1 run 30,93
      A2 run 25,12 via 24,72, 25,50
    `,
  },
  {
    id: 'any-sport-volcanoes-and-craters',
    name: 'Volcanoes and craters',
    kind: 'warmup',
    intensity: 2,
    minutes: 6,
    ages: [6, 12],
    players: [4, 40],
    tags: ['agility', 'teamwork'],
    equipment: ['2 disc cones per player', 'Pinnies for one team'],
    setUp:
      'On grass or a dry floor, scatter disc cones over a 15 m square (25 m for more than 16 players), half upright as volcanoes and half upside down as craters. Two teams start on opposite sides, one for each shape.',
    howItRuns:
      "On your call, players turn the other team's cones into their own shape, by hand. Nobody may guard a cone or flip the same one twice in a row. Stop after 45 seconds and count: the team with more cones wins the round. Play four rounds that build in speed, first walking, then skipping, side-stepping and running.",
    coachingPoints: [
      'Bend your knees to get down to the cone.',
      'Look up before you move off.',
      'Spread out and go where nobody else is.',
    ],
    easier: 'Everyone makes volcanoes together while you walk around making craters.',
    harder: 'After each flip, players must touch their own side of the square before the next.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step One team flips cones upright and the other flips them over
      cones at 30,18, 64,14, 40,42, 68,38, 26,62, 60,62, 38,86, 72,84
      A1 at 7,32
      A2 at 7,76
      B1 at 93,26
      B2 at 93,68
      text "Volcanoes" at 13,6
      text "Craters" at 88,6
      A1 run cone3
      A2 run cone7
      B1 run cone2
      B2 run cone6
      next Flip it, look up and move on to a different cone
      A1 at cone3 right 0.8
      A2 at cone7 right 0.8
      A1 run cone4
      A2 run cone8
      B1 run cone1
      B2 run cone5
    `,
  },
  {
    id: 'any-sport-four-color-compass',
    name: 'Four-color compass',
    kind: 'warmup',
    intensity: 2,
    minutes: 6,
    ages: [6, ADULT_AGE],
    players: [2, 40],
    tags: ['agility', 'coordination', 'communication'],
    equipment: ['4 cones or pinnies of different colors per group'],
    setUp:
      'For every two to four players, set four colors in a diamond, each 3 m from the middle. One player stands in the middle, facing a caller outside the diamond. Any others jog easy laps around it.',
    howItRuns:
      'The caller names a color. The player goes to it, touches it and returns to the middle, always facing the caller: forward to the front, shuffling to the sides and backpedaling to the rear. Change roles every 20 seconds. Everyone takes a first turn at a brisk walk, a second at a jog and the rest at speed.',
    coachingPoints: [
      'Keep your chest facing the caller.',
      'Back to the middle, knees bent, ready again.',
      'Callers, be loud and call as they reach the middle.',
    ],
    easier: 'Point as well as call, and let players turn and run to each color.',
    harder: 'Call three colors at once to remember, or have players go to the opposite of the color called.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 2 calls "Red!": 1 runs forward and touches it
      cones at 50,24, 82,56, 50,88, 18,56
      text "Red" at 60,24
      text "Blue" at 84,63
      text "Yellow" at 50,95
      text "White" at 16,63
      A1 at 50,56 facing up
      A2 at 50,8 facing down
      A1 run 50,32
      next 1 backpedals to the middle, ready for the next call
      A1 backward 50,56
      next 2 calls "Blue!": 1 shuffles out and back, still facing the caller
      A1 run 78,56
      A1 run 54,60
    `,
  },
  {
    id: 'any-sport-name-web',
    name: 'Name web',
    kind: 'warmup',
    intensity: 1,
    minutes: 7,
    ages: [8, ADULT_AGE],
    players: [5, 40],
    tags: ['communication', 'coordination', 'teamwork'],
    equipment: ['3 soft balls per group', '1 cone per player'],
    setUp:
      'Groups of five to nine stand in circles 8 m across, with a cone 3 m behind each player. Start with one ball per circle.',
    howItRuns:
      'Call the name of someone across the circle and toss underhand to them. Go on until everyone has had the ball once and it is back with the starter. That order is the web, and it never changes. After two clean trips, each thrower jogs around their own cone and back before the ball returns. After two more, add a second ball. Count catches in a row and try to beat the record.',
    coachingPoints: [
      'Name first, eye contact, then throw.',
      'Show two hands as a target.',
      'As soon as you are back, find the player who feeds you.',
    ],
    easier: 'Keep to one ball, shrink the circle to 5 m and allow a bounce.',
    harder: 'Add a third ball that travels through the web in reverse order.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Call a name and toss across the circle, always in the same order
      cones at 50,9, 92,40, 76,89, 24,89, 8,40
      A1 at 50,28 with ball
      A2 at 65,73
      A3 at 26,45
      A4 at 74,45
      A5 at 35,73
      A1 pass A2
      A2 pass A3
      A3 pass A4
      A4 pass A5
      next Back with 1, the order repeats: now jog around your cone after each throw
      ball1 with A1
      A1 pass A2
      A1 run 45,24 via 56,12, 50,3, 44,11
      A2 pass A3
      A2 run 71,73 via 69,89, 79,94, 81,85
    `,
  },
];
