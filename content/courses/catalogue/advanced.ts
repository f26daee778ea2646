import type { CourseOutline } from '@/content/courses/catalogue/outline';

export const ADVANCED_COURSES: CourseOutline[] = [
  {
    id: 'season-planning',
    level: 'Advanced',
    position: 7,
    title: 'Season planning',
    summary:
      'Budget the hours you really have, set objectives you can check, and adjust at the halfway mark.',
    lessons: [
      { id: 'count-your-hours', title: 'Count the hours you have', tool: 'season' },
      { id: 'objectives-you-can-check', title: 'Objectives you can check', tool: 'season' },
      { id: 'phases-with-a-purpose', title: 'Give each phase one job', tool: 'season' },
      { id: 'bring-it-back', title: 'Teach it, then bring it back', tool: 'season' },
      { id: 'the-midseason-review', title: 'The midseason review', tool: 'season' },
    ],
  },
  {
    id: 'training-load',
    level: 'Advanced',
    position: 8,
    title: 'Training load',
    summary:
      'Balance work and recovery across a practice and a week, and know when tiredness needs a doctor.',
    lessons: [
      { id: 'put-a-number-on-it', title: 'Put a number on the work', tool: null },
      { id: 'hard-and-easy-blocks', title: 'Hard and easy in one practice', tool: 'plans' },
      { id: 'shape-the-week', title: 'Shape the week around the game', tool: null },
      { id: 'the-whole-week', title: 'The training you never see', tool: null },
      { id: 'building-back-up', title: 'Building back after a break', tool: null },
      { id: 'more-than-tired', title: 'When it is more than tiredness', tool: null },
    ],
  },
  {
    id: 'leading-assistants',
    level: 'Advanced',
    position: 9,
    title: 'Leading assistants',
    summary:
      'Turn willing volunteers into a staff that shares one plan, keeps improving and speaks with one voice.',
    lessons: [
      { id: 'give-them-a-real-job', title: 'Give them a real job', tool: null },
      { id: 'one-plan-for-the-staff', title: 'One plan for the whole staff', tool: 'connect' },
      { id: 'run-stations', title: 'Run stations', tool: 'plans' },
      { id: 'coach-the-coach', title: 'Help an assistant improve', tool: null },
      { id: 'when-coaches-disagree', title: 'When coaches disagree', tool: null },
    ],
  },
];
