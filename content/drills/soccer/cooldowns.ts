import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const COOLDOWNS: DrillSource[] = [
  {
    id: 'soccer-golf',
    name: 'Soccer golf',
    kind: 'cooldown',
    intensity: 1,
    minutes: 6,
    ages: [6, ADULT_AGE],
    players: [2, 40],
    tags: ['passing', 'mobility'],
    equipment: ['1 cone per group', '1 ball per player'],
    setUp:
      'Make groups of two to four, with a ball each, and give every group its own strip of the field. One player sets a cone, the hole, 10 to 25 m away.',
    howItRuns:
      'Players take turns passing along the ground toward the cone, walk to where their ball stopped and play again. The fewest passes to touch the cone wins, and the winner places the next hole. Before each new hole, everyone holds one easy stretch for 15 seconds a side: calves, then thighs, then hamstrings. Nobody runs.',
    coachingPoints: [
      'Roll it so it stops by the cone.',
      'Standing foot and hips point at the hole.',
      'Walk slowly and let your breathing settle.',
    ],
    easier: 'Keep holes under 10 m, and count any ball that stops within a big step.',
    harder: 'Use the weaker foot, and put a bag in the way to play around.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Each player rolls a pass toward the cone
      cone at 50,16
      text "Hole" at 50,8
      A1 at 38,88 with ball
      A2 at 62,88 with ball
      A1 pass 30,38
      A2 pass 72,30
      next They walk to their balls and take turns trying to touch the cone
      A1 run 30,43
      A2 run 73,35
      A1 pass 47,19
      A2 pass 54,18
    `,
  },
  {
    id: 'soccer-one-bounce-circle',
    name: 'One-bounce juggling circle',
    kind: 'cooldown',
    intensity: 1,
    minutes: 6,
    ages: [10, ADULT_AGE],
    players: [3, 40],
    tags: ['first touch', 'teamwork', 'mobility'],
    equipment: ['1 ball per group'],
    setUp: 'Groups of three to five stand in circles about 4 m across, with one ball for each circle.',
    howItRuns:
      'A player drops the ball onto a foot and lifts it gently to a teammate, calling their name. It may bounce once between players. Use only feet and thighs, keep it below the shoulders, and count the passes together. After four minutes, sit in the circle and stretch hamstrings, groin and hips for 20 seconds a side while each player names one thing that went well.',
    coachingPoints: [
      'Let the ball drop low before you touch it.',
      'Flat foot, soft lift.',
      'Give your teammate a ball you would want.',
    ],
    easier: 'Catch the ball after the bounce, then drop it onto a foot to pass.',
    harder: 'Allow no bounce, and have each player touch it with both feet.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 calls a name and lifts the ball to 3, with one bounce on the way
      A1 at 50,82 with ball
      A2 at 20,60
      A3 at 31,24
      A4 at 69,24
      A5 at 80,60
      text "One bounce" at 56,50
      A1 pass A3
      next 3 lifts it to 5 and 5 to 2, as the circle counts out loud
      remove text1
      A3 pass A5
      A5 pass A2
    `,
  },
  {
    id: 'soccer-call-your-corner',
    name: 'Call-your-corner penalties',
    kind: 'cooldown',
    intensity: 1,
    minutes: 7,
    ages: [9, ADULT_AGE],
    players: [2, 16],
    tags: ['set pieces', 'shooting'],
    equipment: ['1 anchored goal per group', '2 cones per goal', '1 ball per player'],
    setUp:
      'Put a cone on the goal line 1.5 m inside each post. There is no goalkeeper. Up to eight players wait behind the penalty spot with a ball each. Use a second goal for more.',
    howItRuns:
      'Each player builds a calm routine: place the ball, name a corner, step back, breathe out slowly and pass it between that cone and the post at half power. Walk in to fetch it and return around the side. The next player waits until the goal is clear, while the rest stretch calves and thighs. Take four each, and add up a team score to beat next time.',
    coachingPoints: [
      'Pick your corner and stick with it.',
      'Same steps, same breath, every time.',
      'Pass it in: placement, not power.',
    ],
    easier: 'Shoot from 7 m and move the cones to 2 m inside the posts.',
    harder: 'Move the cones to 1 m inside the posts, and have teammates guess the corner from the run-up.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step 1 calls "left," breathes out and passes between the cone and the post
      text "Goal" at 50,5
      net at 50,11
      cones at 46.5,14, 53.5,14
      A1 at 50,50 with ball
      queue A2 A3 A4 at 50,72 going down with balls
      A1 shoot 42,12
      next 1 fetches the ball and walks it back around the side
      A1 run 40,16
      A1 dribble 42,93 via 24,36, 24,74
      next With the goal clear, 2 steps up and calls "right"
      A2 dribble 50,50
      A2 shoot 58,12
    `,
  },
];
