import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const AGILITY: DrillSource[] = [
  {
    id: 'any-sport-t-run',
    name: 'T run',
    kind: 'drill',
    intensity: 3,
    minutes: 8,
    ages: [10, ADULT_AGE],
    players: [3, 30],
    tags: ['agility', 'speed'],
    equipment: ['4 cones per group'],
    setUp:
      'Lay out a T for every four or five players: a start cone, a middle cone 10 m ahead, and a cone 5 m to each side of the middle one.',
    howItRuns:
      'Sprint to the middle cone, shuffle left and touch that cone, shuffle all the way right and touch that one, shuffle back to the middle and backpedal to the start. Face forward throughout. Each player makes five runs, resting while the others go, and alternates the first direction.',
    coachingPoints: [
      'Shorten your steps and drop your hips before each cone.',
      'Push off the outside foot, and never cross your feet in the shuffle.',
      'Keep your chest over your toes as you backpedal.',
    ],
    easier: 'Halve the distances and let players turn and run each leg.',
    harder: 'A partner points left or right just as the runner reaches the middle cone.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Sprint to the middle cone and shuffle left
      cones at 18,10, 50,10, 82,10, 50,74
      A1 at 44,74 facing up
      queue A2 A3 at 44,84 going down
      text "10 m" at 62,48
      text "5 m" at 66,9
      A1 run 47,17
      A1 run 18,17
      next Shuffle all the way across, still facing forward
      A1 run 82,17
      next Shuffle to the middle and backpedal to the start
      A1 run 50,17
      A1 backward cone4
    `,
  },
  {
    id: 'any-sport-lose-your-mirror',
    name: 'Lose your mirror',
    kind: 'drill',
    intensity: 2,
    minutes: 8,
    ages: [6, ADULT_AGE],
    players: [2, 40],
    tags: ['agility', 'coordination'],
    equipment: ['2 cones per pair'],
    setUp:
      'Pair players of similar speed and give each pair two cones 6 m apart. Partners face each other midway between the cones, each 1 m back from the line that joins them. Leave 3 m between pairs; a third player can rotate in.',
    howItRuns:
      "The leader shuffles and fakes from side to side while the mirror tries to stay level. Neither crosses the line. The leader has six seconds to break for either cone, and scores by getting past it a clear step ahead. Otherwise the point is the mirror's. Rest for 20 seconds and swap roles. Play to five points, then change partners.",
    coachingPoints: [
      'Leaders, sell the fake with your eyes and shoulders.',
      'Mirrors, watch the belly button, not the feet.',
      'Stay low, plant wide and push away.',
    ],
    easier: 'Drop the race: the leader side-steps slowly and the mirror copies for ten seconds.',
    harder:
      'Allow only one fake and three seconds, and have the mirror shuffle without ever crossing their feet.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step The leader fakes one way and the mirror stays level
      cones at 14,50, 86,50
      AL at 50,62 facing up
      BM at 50,38 facing down
      text "Cones 6 m apart" at 50,84
      AL run 29,62
      BM run 29,38
      next The leader pushes off and gets past the other cone first
      AL run 93,62
      BM run 74,38
    `,
  },
  {
    id: 'any-sport-leap-stick-and-catch',
    name: 'Leap, stick and catch',
    kind: 'drill',
    intensity: 1,
    minutes: 8,
    ages: [6, ADULT_AGE],
    players: [2, 40],
    tags: ['coordination', 'strength'],
    equipment: ['4 disc cones per pair', '1 soft ball or beanbag per pair'],
    setUp:
      'On grass or a dry floor, each pair lays four cones in a zigzag, one comfortable leap apart: about 60 cm for the youngest and 1.5 m for adults. The partner stands 2 m past the last cone with the ball.',
    howItRuns:
      'Leap from one foot to the other and land just inside each cone, on the left foot at a left cone and the right foot at a right one. Hold still for a count of two. Staying on that leg, catch an underhand toss and throw it back, then leap on. Each landing held without a hop or a touch of the other foot scores a point. Swap after every trip and make five trips each, for a score out of 20.',
    coachingPoints: [
      'Land softly and freeze like a statue.',
      'Bend the knee and point it over your toes.',
      'Balance first, then ask for the ball.',
    ],
    easier: 'Jump and land on two feet, and catch only at the last cone.',
    harder: 'Take off and land on the same leg, and catch wide tosses with one hand.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Leap onto the left foot and hold for a count of two
      cones at 29,77, 71,64, 29,51, 71,38
      A1 at 62,90
      A2 at 50,9 with ball
      A1 run 36,77
      next Stay on that leg to catch the toss and throw it back
      A2 pass A1
      A1 pass A2
      next Leap on from foot to foot, with a hold and a catch at each cone
      A1 run 64,64
      A1 run 36,51
      A1 run 64,38
      A2 pass A1
    `,
  },
];
