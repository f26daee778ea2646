import type { CourseOutline } from '@/content/courses/catalogue/outline';

export const INTERMEDIATE_COURSES: CourseOutline[] = [
  {
    id: 'games-based-coaching',
    level: 'Intermediate',
    position: 4,
    title: 'Games-based coaching',
    summary:
      'Design small games that teach players to see, choose and act, so that practice shows up on game day.',
    lessons: [
      { id: 'put-the-decision-back', title: 'Put the decision back in', tool: null },
      { id: 'space-and-numbers', title: 'Adjust space and numbers', tool: 'drills' },
      { id: 'score-what-you-want', title: 'Score what you want to see', tool: null },
      { id: 'ask-better-questions', title: 'Ask questions that make them look', tool: null },
      { id: 'play-practice-play', title: 'Play, practice, play again', tool: 'plans' },
      { id: 'one-game-many-levels', title: 'One game, many levels', tool: null },
    ],
  },
  {
    id: 'growth-and-age',
    level: 'Intermediate',
    position: 5,
    title: 'Growth and age',
    summary:
      'What to expect from five to eighteen, and how to be fair to children who grow at different speeds.',
    lessons: [
      { id: 'coaching-the-youngest', title: 'Five to eight: a ball and a story', tool: null },
      { id: 'nine-to-twelve', title: 'Nine to twelve: a wide base', tool: null },
      { id: 'the-growth-spurt', title: 'Through the growth spurt', tool: null },
      { id: 'early-and-late-developers', title: 'Early and late developers', tool: null },
      { id: 'coaching-teenagers', title: 'Teenagers: reasons and choices', tool: null },
    ],
  },
  {
    id: 'working-with-parents',
    level: 'Intermediate',
    position: 6,
    title: 'Working with parents',
    summary: 'Set expectations early, keep families informed, and handle playing time and complaints calmly.',
    lessons: [
      { id: 'the-first-meeting', title: 'The first meeting', tool: null },
      { id: 'one-place-to-look', title: 'Give families one place to look', tool: 'connect' },
      { id: 'playing-time', title: 'Playing time you can explain', tool: null },
      { id: 'the-sideline', title: 'A sideline that helps', tool: null },
      { id: 'hard-conversations', title: 'Hard conversations', tool: null },
    ],
  },
];
