import { RECORD_KINDS } from '@/types/records';
import { createRecord } from '@/utils/edits/changes';
import { keyedInOrder } from '@/utils/edits/ordered-items';
import { newBlock } from '@/utils/plan/blocks';
import { newPlanFields } from '@/utils/plan/new-plan';

const USUAL_FIELDS = {
  coaches: {
    email: 'sam@example.test',
    displayName: 'Sam',
    sport: 'Basketball',
    defaultAgeGroup: 'U14',
    createdAt: 0,
  },
  plans: newPlanFields({ sport: 'Basketball', defaultAgeGroup: 'U14' }, { title: 'Tuesday practice' }),
  drills: {
    groupId: null,
    sport: 'Basketball',
    name: 'Give and go',
    description: '',
    coachingPoints: [],
    minutes: 10,
    equipment: [],
    steps: keyedInOrder([
      {
        id: 'step1',
        caption: '',
        lines: [],
        objects: [{ id: 'a1', type: 'playerA', x: 0.5, y: 0.6, rotation: 0, label: '1' }],
      },
    ]),
    feedback: [],
    court: { surface: 'basketball', view: 'half' },
    tags: [],
    kind: 'drill',
    intensity: 2,
    ages: null,
    players: null,
    starterId: null,
  },
  locations: { name: 'Main gym', addressText: '12 School Road', notes: '' },
  athletes: { name: 'Maya Chen', jersey: '7', position: '' },
  rosterGroups: { name: 'Varsity', athleteIds: [] },
  seasons: {
    groupId: null,
    name: 'Spring',
    sport: 'Basketball',
    ageGroup: 'U14',
    startDate: '2027-01-01',
    endDate: '2027-06-30',
    timeZone: 'America/New_York',
    rosterGroupIds: [],
  },
  phases: {
    seasonId: 'season',
    name: 'Pre-season',
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    focus: '',
  },
  objectives: {
    seasonId: 'season',
    title: 'Break the press',
    category: 'tactic',
    target: '',
    status: 'open',
  },
  focusAreas: { seasonId: 'season', date: '2027-03-12', text: 'Passing', objectiveId: null },
  ratings: { seasonId: 'season', name: 'Passing', category: 'skill', date: '2027-03-12', rating: 3 },
  events: {
    seasonId: 'season',
    type: 'competition',
    title: 'Home game',
    start: '2027-03-12T18:00',
    end: '2027-03-12T20:00',
    allDay: false,
    locationId: null,
    planId: null,
    area: '',
    teamNote: '',
    seriesId: null,
    cancelled: false,
    importKey: null,
  },
  courseProgress: { coachId: 'coach', courseId: 'course', completedLessonIds: [] },
};

/** The change that creates a valid record, with only what matters to the test spelled out. */
export const make = (kind, id, fields = {}) => createRecord(kind, id, { ...USUAL_FIELDS[kind], ...fields });

/** A plan's `blocks`, with the ids b1, b2 and so on. */
export const blocksOf = (...blocks) =>
  keyedInOrder(
    blocks.map((block, index) => newBlock(block.kind ?? 'drill', { id: `b${index + 1}`, ...block })),
  );

/** The record that a `make` change would create. */
export const asRecord = ({ id, fields }, ownerId = 'coach') => ({
  ...fields,
  id,
  format: 1,
  ownerId,
  rev: 1,
  updatedAt: 0,
  updatedBy: ownerId,
  deleted: false,
});

export const tablesOf = (...creations) =>
  Object.fromEntries(
    RECORD_KINDS.map((kind) => [
      kind,
      new Map(
        creations
          .flat()
          .filter((creation) => creation.kind === kind)
          .map((creation) => [creation.id, asRecord(creation)]),
      ),
    ]),
  );
