import type { CourseOutline } from '@/content/courses/catalogue/outline';

export const FOUNDATION_COURSES: CourseOutline[] = [
  {
    id: 'planning-a-practice',
    level: 'Foundation',
    position: 1,
    title: 'Planning a practice',
    summary: 'Turn an hour and a bag of balls into a practice with one goal, short lines and time to play.',
    lessons: [
      { id: 'pick-one-goal', title: 'Pick one goal', tool: null },
      { id: 'give-it-a-shape', title: 'Give the hour a shape', tool: 'plans' },
      { id: 'cut-the-waiting', title: 'Cut the waiting', tool: null },
      { id: 'draw-the-drill', title: 'Draw it before you run it', tool: 'drills' },
      { id: 'when-the-plan-breaks', title: 'When the plan breaks', tool: 'plans' },
    ],
  },
  {
    id: 'safety-and-safeguarding',
    level: 'Foundation',
    position: 2,
    title: 'Safety and safeguarding',
    summary:
      'Prevent what you can, know when to stop, and know whom to call when a child is hurt or at risk.',
    lessons: [
      { id: 'first-and-last-ten-minutes', title: 'The first and last ten minutes', tool: null },
      { id: 'emergency-plan', title: 'Have an emergency plan', tool: null },
      { id: 'head-knocks-and-injuries', title: 'Concussion and other injuries', tool: null },
      { id: 'heat-and-weather', title: 'Heat, storms and cold', tool: null },
      { id: 'safe-boundaries', title: 'Boundaries that protect children', tool: null },
      { id: 'responding-to-a-concern', title: 'When you are worried about a child', tool: null },
    ],
  },
  {
    id: 'teaching-and-feedback',
    level: 'Foundation',
    position: 3,
    title: 'Teaching and feedback',
    summary: 'Explain quickly, spot the real problem, and say the few words that help on the next try.',
    lessons: [
      { id: 'show-it-in-a-minute', title: 'Show it in a minute', tool: null },
      { id: 'cues-that-stick', title: 'Cues that stick', tool: null },
      { id: 'watch-before-you-fix', title: 'Watch before you fix', tool: null },
      { id: 'feedback-players-can-use', title: 'Feedback players can use', tool: null },
      { id: 'attention-and-behavior', title: 'Keep order without shouting', tool: null },
    ],
  },
];
