import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const WARMUPS: DrillSource[] = [
  {
    id: 'volleyball-balloon-journey',
    name: 'Balloon journey',
    kind: 'warmup',
    intensity: 1,
    minutes: 6,
    ages: [6, 8],
    players: [1, 32],
    tags: ['ball control', 'coordination'],
    equipment: ['A balloon or beach ball per player', 'A cone per lane'],
    setUp:
      'Make four lanes on each half court, each from the end line to a cone 6 m away on the attack line. Up to four children share a lane, each with a balloon. Use beach balls if anyone has a latex allergy, and pick up burst pieces at once.',
    howItRuns:
      'Children walk around the cone and home, tapping the balloon up all the way. The next child leaves when the one in front reaches the cone. Change the touch every two trips: either hand, two straight forearms, then ten fingers above the forehead. A child whose balloon lands carries on from there.',
    coachingPoints: [
      'Walk your feet under the balloon.',
      'Long arms, flat like a table.',
      'Tap it high so you have time.',
    ],
    easier: 'Catch the balloon after every tap.',
    harder: 'Repeat forearms, fingers, one hand in that order, saying "pass, set, hit".',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step Each child taps a balloon up and ahead, and walks under it
      queue A1 A2 A3 at 29,87 going right every 3.1 with balls
      queue cone cone cone at 25,44 going right every 3.1
      A1 set A1 up 3 via A1 up 1.5 right 0.9
      A1 move A1 up 3
      A2 set A2 up 3 via A2 up 1.5 right 0.9
      A2 move A2 up 3
      A3 set A3 up 3 via A3 up 1.5 right 0.9
      A3 move A3 up 3
      next They keep tapping to the cone, where they turn for home
      A1 set A1 up 3.8 right 0.4 via A1 up 1.9 right 1.1
      A1 move A1 up 3.8 right 0.4
      A2 set A2 up 3.8 right 0.4 via A2 up 1.9 right 1.1
      A2 move A2 up 3.8 right 0.4
      A3 set A3 up 3.8 right 0.4 via A3 up 1.9 right 1.1
      A3 move A3 up 3.8 right 0.4
    `,
  },
  {
    id: 'volleyball-call-and-catch',
    name: 'Call "mine" and catch',
    kind: 'warmup',
    intensity: 2,
    minutes: 6,
    ages: [6, 11],
    players: [2, 40],
    tags: ['communication', 'passing', 'agility'],
    equipment: ['A light ball per pair', 'Two cones per pair'],
    setUp:
      'One partner stands between two cones 3 to 4 m apart, and the other faces them from 3 m with the ball. Spread pairs over the whole gym, 2 m from their neighbors. An odd player joins a pair and takes turns.',
    howItRuns:
      'The tosser lobs the ball underhand toward either cone. The catcher shouts "mine", shuffles behind it and catches it at waist height after one bounce, then tosses it back and returns to the middle. Swap after six tosses. In the last round, pairs count how many they catch with both feet already still.',
    coachingPoints: [
      'Shout "mine" before the bounce.',
      'Slide your feet, no crossing.',
      'Belly button behind the ball.',
    ],
    easier: 'Point to the side first, and roll the ball.',
    harder: 'Catch it with no bounce, on two straight arms.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step 1 lobs toward a cone; 2 calls, shuffles across and catches after the bounce
      A1 at middle-approach with ball
      A2 at zone-6
      cones at zone-6 left 2.1 down 0.9, zone-6 right 2.1 down 0.9
      A2 move zone-6 left 2.1
      A1 pass A2
      next 2 tosses it back and shuffles to the middle
      A2 pass A1
      A2 move zone-6
      next The next lob can go to either cone
      A2 move zone-6 right 2.1
      A1 pass A2
    `,
  },
  {
    id: 'volleyball-platform-shuttle',
    name: 'Platform shuttle',
    kind: 'warmup',
    intensity: 2,
    minutes: 8,
    ages: [11, ADULT_AGE],
    players: [4, 36],
    tags: ['passing', 'ball control', 'communication'],
    equipment: ['A ball per group'],
    setUp:
      'Groups of four to seven split into two lines that face each other 4 m apart, away from the net. Three groups fit side by side on each half court.',
    howItRuns:
      'The first player forearm passes high to the front of the other line, then jogs to the back of that line, keeping to their own right. Everyone does the same. Play two minutes of forearm passes, two of sets, and two of a pass to yourself followed by a set across. Finish with a race to 20 in a row.',
    coachingPoints: [
      'Stop your feet before you play it.',
      'Pass high to buy the next player time.',
      'Finish the pass, then run.',
    ],
    easier: 'Allow one bounce between contacts.',
    harder: 'Move the lines 6 m apart and alternate a pass from one line with a set from the other.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step 1 passes across and jogs to the back of the other line
      queue A1 A3 A5 at mid-court left 2.1 going left with ball
      queue A2 A4 at mid-court right 2.1 going right
      A1 pass A2
      A1 move mid-court right 4.1 via mid-court down 1.7, mid-court right 3.2 down 1.5
      next 2 passes back to 3 and follows, also keeping right
      queue A3 A5 at mid-court left 2.1 going left
      A2 pass A3
      A2 move mid-court left 4.1 via mid-court up 1.5, mid-court left 3.2 up 1.3
    `,
  },
  {
    id: 'volleyball-arm-swing-build-up',
    name: 'Arm swing build-up',
    kind: 'warmup',
    intensity: 1,
    minutes: 7,
    ages: [10, ADULT_AGE],
    players: [2, 36],
    tags: ['attacking', 'serving', 'mobility'],
    equipment: ['A ball per pair'],
    setUp:
      'Partners face each other across the court, 7 to 9 m apart, with 2 m between pairs so that all balls travel parallel to the net. Eight pairs fit on a court; continue the rows behind the end lines or on the next court.',
    howItRuns:
      'After a minute of jogging with arm circles, each partner does eight of each: two-handed overhead throws, two-handed throws down into the floor, one-handed throws with a step, and standing hits from a self-toss that bounce once on the way. Start at half effort and build to three quarters. Anyone with a sore shoulder stops and tells the coach.',
    coachingPoints: [
      'Elbow back, chest open.',
      'Hips turn first, then the arm.',
      'Big firm hand over the top of the ball.',
    ],
    easier: 'Stand 5 m apart, and hit the ball out of the other hand with no toss.',
    harder: 'Finish with topspin roll shots that the partner can catch without taking a step.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step Partners throw across the court, parallel to the net
      queue A1 A3 A5 at 18,37 going down every 2.8 with balls
      queue A2 A4 A6 at 82,37 going down every 2.8
      A1 pass A2
      A3 pass A4
      A5 pass A6
      next Then they toss and hit into the floor, so that one bounce reaches the partner
      A2 attack A2 left 4.5
      A4 attack A4 left 4.5
      A6 attack A6 left 4.5
    `,
  },
  {
    id: 'volleyball-pepper-with-a-setter',
    name: 'Pepper with a setter',
    kind: 'warmup',
    intensity: 2,
    minutes: 8,
    ages: [13, ADULT_AGE],
    players: [3, 36],
    tags: ['ball control', 'defense', 'setting'],
    equipment: ['A ball per group'],
    setUp:
      'Two players face each other 6 m apart, with a setter halfway and 2 m off to one side. A fourth player swaps in whenever the ball drops. Four groups fit on a court, all hitting parallel to the net; others use any clear floor.',
    howItRuns:
      'One player hits a controlled standing shot at the other, who digs to the setter. The setter sets back to the digger, who now hits, so the attack changes ends every three contacts. Count digs in a row, and change the setter every two minutes.',
    coachingPoints: [
      'Hit at the knees, at a pace they can dig.',
      'Low and still before the swing.',
      'Dig it high, then get ready to hit.',
    ],
    easier: 'The setter catches and tosses, and hitters play roll shots.',
    harder: 'Hitters mix tips with hard shots one step to either side.',
    court: { surface: 'volleyball', view: 'half' },
    diagram: `
      step 1 hits at 2, who digs to the setter
      A1 at zone-5 with ball
      A2 at zone-1
      AS at mid-court up 0.4
      A1 attack A2
      A2 pass AS
      next The setter sets back to 2, who hits at 1
      AS set A2
      A2 attack A1
    `,
  },
];
