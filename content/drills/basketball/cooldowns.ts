import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const COOLDOWNS: DrillSource[] = [
  {
    id: 'basketball-ball-wrap-circle',
    name: 'Ball-wrap circle',
    kind: 'cooldown',
    intensity: 1,
    minutes: 5,
    ages: [6, 14],
    players: [2, 40],
    tags: ['mobility', 'coordination'],
    equipment: ['1 ball per player'],
    setUp:
      'Players stand in a ring with the coach, 6 ft (2 m) apart, each with a ball. With more than 20, make two rings. No ball bounces from here on.',
    howItRuns:
      'Copy the coach, getting slower each time. Pass the ball around the waist, then the knees, then in a figure eight through the legs, five times each way. Sit with the legs wide and use the fingertips to walk the ball out around each foot and back. Hold it high in both hands and lean slowly to each side. End lying down with the ball on the belly for five slow breaths, then ask what players learned today.',
    coachingPoints: [
      'Fingertips only, slow and quiet.',
      'Reach until it pulls a little, never until it hurts.',
      'Breathe in and make the ball rise.',
    ],
    easier: 'Roll the ball on the floor around the feet in place of the wraps.',
    harder: 'Do the wraps with eyes closed, or standing on one leg.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step Everyone copies the coach’s slow wraps, rolls and breaths
      coach at 50,46 with ball
      A1 at 67,56 with ball
      A2 at 67,74 with ball
      A3 at 50,83 with ball
      A4 at 33,74 with ball
      A5 at 33,56 with ball
      text "Waist, knees, figure eight" at 50,64
    `,
  },
  {
    id: 'basketball-free-throws-and-stretches',
    name: 'Free throws and stretches',
    kind: 'cooldown',
    intensity: 1,
    minutes: 8,
    ages: [10, ADULT_AGE],
    players: [2, 32],
    tags: ['shooting', 'mobility'],
    equipment: ['1 ball per basket'],
    setUp:
      'Groups of two to four. At each basket one group has a shooter on the free-throw line and the others along the lane. Up to three more groups stretch outside the arc, 25 ft (7.5 m) from the rim and facing it.',
    howItRuns:
      'Each player shoots two free throws with their full game routine, then the group moves one place around the lane. After two minutes they walk out to stretch and the next group walks in. The stretches, 30 seconds a side, are calves, fronts of the thighs, hamstrings, hips and shoulders. A lone group alternates shooting and stretching. Add up the team’s makes as the mark to beat next practice.',
    coachingPoints: [
      'Same routine, every single time.',
      'One long breath out before you shoot.',
      'Ease into each stretch and hold it still.',
    ],
    easier: 'Shoot from two steps in front of the line, or wherever good form reaches the rim.',
    harder: 'Shoot one-and-one: only a make earns the second shot, and a swish counts double.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 shoots two while 2 and 3 rebound and the other group stretches
      A1 at free-throw down 0.5 with ball
      A2 at left-block
      A3 at right-block
      queue B4 B5 B6 at 36,66 going right every 2
      text "Stretching" at 50,73
      A1 shoot basket
      next The group walks one place around the lane, and 2 shoots next
      ball1 with A2
      A1 run A3
      A3 run A2 via 50,26
      A2 dribble free-throw down 0.3 left 0.7
    `,
  },
  {
    id: 'basketball-box-inbound-walk-through',
    name: 'Box inbound walk-through',
    kind: 'cooldown',
    intensity: 1,
    minutes: 6,
    ages: [10, ADULT_AGE],
    players: [5, 20],
    tags: ['team offense', 'communication'],
    equipment: ['1 ball per basket'],
    setUp:
      'An inbounder (1) stands behind the baseline, level with the edge of the lane. Four players make a box: 4 on the near block, 5 on the far block, 2 on the near elbow and 3 on the far elbow. Two fives can take turns at each basket.',
    howItRuns:
      'Everything is at a walk, so that breathing settles while the team learns a play. When the inbounder slaps the ball, 4 and 5 screen up the lane. 2 goes around the screen to the near corner and 3 cuts to the rim. Then 4 turns back to the ball and 5 steps out to the top as the safe pass. The inbounder names the options in order, “rim, corner, screener, safety”, and passes to one. Rotate until everyone has walked every spot.',
    coachingPoints: [
      'Say your job out loud as you walk it.',
      'Cutters, wait until the screen is set.',
      'Screeners, turn and show your hands: you are often the open one.',
    ],
    easier: 'Keep everyone in one spot and teach only the first two options.',
    harder:
      'Add five walking defenders who may switch, and let the inbounder find the open player within five seconds.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step On the slap of the ball, 4 and 5 walk up the lane to screen
      A1 at right-inbound with ball
      A4 at 66,19
      A5 at 34,19
      A2 at 66,43
      A3 at 34,43
      A4 screen 66,35
      A5 screen 34,35
      next 3 cuts to the rim and 2 goes to the corner
      A3 run 53,25 via 44,39
      A2 run right-corner down 0.3 via 79,36
      next 4 turns back to the ball, 5 steps out as the safety, and 1 picks the corner
      A4 run 66,19
      A5 run top via 37,50
      A1 pass A2
    `,
  },
];
