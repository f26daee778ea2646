import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const ATHLETIC_WARMUPS: DrillSource[] = [
  {
    id: 'any-sport-dynamic-movement-lanes',
    name: 'Dynamic movement lanes',
    kind: 'warmup',
    intensity: 1,
    minutes: 8,
    ages: [9, ADULT_AGE],
    players: [1, 40],
    tags: ['mobility', 'coordination'],
    equipment: ['3 cones per lane'],
    setUp:
      'On grass or a dry floor, make a lane for every four or five players, with cones at 0, 10 and 20 m. Leave 4 m between lanes for the way back.',
    howItRuns:
      'Do the exercise as far as the middle cone, jog on to the last, turn right and jog back beside the lane. The next player starts when the one in front reaches the middle. Make one trip each of: easy jog, skips with arm circles, walking knee hugs, knee lifts that circle outward, lunges with an overhead reach, straight-leg swings, side shuffles (switch sides halfway) and high knees. Finish with two runs at three-quarter speed.',
    coachingPoints: [
      'Stand tall and bring the knee up to you.',
      'Reach a little farther each time, but never force it.',
      'Good shapes first. This is not a race.',
    ],
    easier: 'Choose four exercises and lead each trip yourself so that players can copy you.',
    harder: 'Balance on one leg for two seconds between steps, and have a different player lead each trip.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Do the exercise to the middle cone, then jog on
      cones at 26,76, 26,45, 26,14, 70,76, 70,45, 70,14
      queue A1 A2 A3 at 20,78 going down
      queue A4 A5 A6 at 64,78 going down
      text "Exercise 10 m" at 44,60
      text "Jog 10 m" at 44,30
      A1 run 20,45
      A1 run 20,14
      A4 run 64,45
      A4 run 64,14
      next Turn right and jog back beside the lane as the next player works
      remove text1 text2
      A1 run 29,93 via 26,6, 35,15, 36,50, 35,82
      A4 run 73,93 via 70,6, 79,15, 80,50, 79,82
      A2 run 20,45
      A5 run 64,45
    `,
  },
  {
    id: 'any-sport-knee-and-ankle-primer',
    name: 'Knee and ankle primer',
    kind: 'warmup',
    intensity: 2,
    minutes: 10,
    ages: [12, ADULT_AGE],
    players: [2, 40],
    tags: ['strength', 'mobility', 'agility'],
    equipment: ['8 cones per course'],
    setUp:
      'On grass or a dry floor, set two rows of four cones, with 8 m between rows and 5 m between cones. Partners start side by side, one on each row. Use a course for every four pairs.',
    howItRuns:
      "Jog the course for two minutes first. Then pairs set off 30 seconds apart. At the second cone do eight squats and four lunges on each leg. At the third, shuffle in toward your partner, stop 2 m apart, make three jumps holding each landing for two seconds, and shuffle out. Run to the last cone, brake in short steps, cut outward and jog home. Partners watch each other's knees and say what they see. Do three trips, with a 20-second side plank on each side after every trip. Skip anything that hurts.",
    coachingPoints: [
      'Knees in line with your toes, never caving in.',
      'Land quietly with your hips back.',
      'Brake in three short steps, not one long one.',
    ],
    easier: 'Use half squats and small jumps, and hold the side plank from the knees.',
    harder:
      'Jump from two feet and land on one, three times on each leg, and make the cut at near full speed.',
    court: { surface: 'grid', view: 'half' },
    diagram: `
      step Jog to the second cone for squats and lunges
      cones at 24,86, 24,62, 24,38, 24,14, 76,86, 76,62, 76,38, 76,14
      queue A1 A3 at 30,87 going down
      queue A2 A4 at 70,87 going down
      text "Squat, lunge" at 50,62
      A1 run 30,62
      A2 run 70,62
      next At the third cone, shuffle in, jump and hold each landing
      text "Jump, hold" at 50,30
      A1 run 30,38
      A1 run 44,38
      A2 run 70,38
      A2 run 56,38
      next Shuffle out, run to the last cone, brake, cut and jog home
      A1 run 30,38
      A1 run 30,7
      A1 run 13,88 via 16,12, 13,40
      A2 run 70,38
      A2 run 70,7
      A2 run 87,88 via 84,12, 87,40
    `,
  },
  {
    id: 'any-sport-sprint-gears',
    name: 'Sprint gears',
    kind: 'warmup',
    intensity: 2,
    minutes: 10,
    ages: [13, ADULT_AGE],
    players: [1, 40],
    tags: ['speed', 'coordination'],
    equipment: ['8 cones'],
    setUp:
      'Mark a running strip 10 m wide with pairs of cones at 0, 10, 20 and 30 m, and leave 15 m clear beyond it. In a gym, put the pairs 5 m apart and leave 10 m. Players go in waves of up to six.',
    howItRuns:
      'Jog for two minutes and swing each leg ten times. Cover the first zone twice each with a high-knee march, a high-knee skip and quick ankle bounces. Then make four runs that change gear at each pair of cones: jog the first zone, stride the second and run the third fast. The top gear rises from 70 to 80, 90 and 95 percent. Ease down gradually and walk back around the outside.',
    coachingPoints: [
      'Run tall and land under your hips.',
      'Swing your hands from cheek to back pocket.',
      'Loose face, loose shoulders, and coast to a stop.',
    ],
    easier: 'Use only the first two zones and stay at or below 80 percent.',
    harder: 'Add two starts at the end: lean forward until you must step, then sprint the first zone.',
    court: { surface: 'grid', view: 'full' },
    diagram: `
      step March, skip and bounce through the first zone
      cones at 28,86, 72,86, 28,66, 72,66, 28,46, 72,46, 28,26, 72,26
      queue A1 A2 at 41,88 going right every 2.5
      queue A3 A4 at 41,94 going right every 2.5
      text "10 m" at 16,76
      A1 run 41,66
      A2 run 59,66
      next From the start, go up a gear at each pair of cones
      queue A1 A2 at 41,88 going right every 2.5
      text1 "Jog" at 16,76
      text "Stride" at 16,56
      text "Fast" at 16,36
      A1 run 41,66
      A1 run 41,46
      A1 run 41,26
      A2 run 59,66
      A2 run 59,46
      A2 run 59,26
      next Coast to a stop and walk back around the outside
      remove text1 text2 text3
      A1 run 41,4
      A1 run 26,95 via 18,14, 14,50, 16,85
      A2 run 59,4
      A2 run 74,95 via 82,14, 86,50, 84,85
    `,
  },
];
