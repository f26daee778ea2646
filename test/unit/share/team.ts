import { blocksOf, make } from '@/test/support/records';
import { parseDiagram } from '@/utils/diagram/notation/parse';
import { keyedInOrder } from '@/utils/edits/ordered-items';
import { localDate, plusDays } from '@/utils/wall-clock';

// The team that the sharing tests share. Whatever must stay private says SECRET.

export const inDays = (days) => plusDays(localDate(), days);

export const PRIVATE_WORDS = /SECRET|Chen|Okafor|Novak|Zoe/;

const court = { surface: 'basketball', view: 'half' };
const [first, second] = parseDiagram(
  court,
  'step\nA1 at top\nA2 at left-wing\nball with A1\nA1 pass A2\nnext\nA2 shoot basket',
);

export const stepsWith = (caption, label = '1') =>
  keyedInOrder([
    {
      ...first,
      caption,
      objects: first.objects.map((object, index) => (index ? object : { ...object, label })),
    },
    { ...second, caption: 'Finish at the rim' },
  ]);

export const team = () => [
  make('athletes', 'maya', { name: 'Maya Chen', position: 'SECRET' }),
  make('athletes', 'leo', { name: 'Leo Chen', jersey: '9' }),
  make('athletes', 'ada', { name: 'Okafor, Ada', jersey: '' }),
  make('athletes', 'outsider', { name: 'Zoe Novak' }),
  make('rosterGroups', 'varsity', { athleteIds: ['maya', 'leo', 'ada'] }),
  make('rosterGroups', 'juniors', { name: 'Juniors', athleteIds: ['outsider'] }),
  make('locations', 'gym', { notes: 'SECRET door code' }),
  make('drills', 'give', {
    description: 'Pass, then cut to the basket.',
    coachingPoints: ['Show your hands'],
    equipment: ['1 ball'],
    feedback: ['SECRET'],
    steps: stepsWith('Pass to the wing'),
  }),
];

export const plan = (fields = {}, id = 'plan') =>
  make('plans', id, {
    date: inDays(1),
    locationId: 'gym',
    area: 'Court 2',
    rosterGroupIds: ['varsity'],
    teamNote: 'Bring a dark shirt',
    wrapUpNote: 'SECRET',
    focusTags: ['SECRET'],
    analysis: {
      flow: 1,
      engagement: 1,
      workload: 1,
      findings: [{ severity: 'warn', blockId: null, message: 'SECRET' }],
      createdAt: 0,
      source: 'ai',
      fallbackReason: null,
      blocksHash: '',
    },
    blocks: blocksOf(
      { kind: 'warmup', minutes: 15, notes: 'Two easy laps' },
      { title: 'Give and go', minutes: 20, drillId: 'give' },
      {
        minutes: 25,
        stations: [
          { id: 's1', title: 'Layups', drillId: 'give', coach: 'SECRET', area: 'Left basket' },
          { id: 's2', title: 'Footwork', drillId: null, coach: 'SECRET', area: '' },
        ],
      },
    ),
    ...fields,
  });

export const season = (fields = {}, id = 'season') =>
  make('seasons', id, {
    startDate: inDays(-30),
    endDate: inDays(60),
    rosterGroupIds: ['varsity'],
    ...fields,
  });

export const practice = (id, date, fields = {}) =>
  make('events', id, {
    type: 'practice',
    title: 'Practice',
    planId: id,
    start: `${date}T18:00`,
    end: `${date}T19:00`,
    locationId: 'gym',
    ...fields,
  });
