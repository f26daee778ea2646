import { FORMAT_VERSION } from '@/constants/limits';
import { seasonRecords } from '@/dev/sample/team';
import { connectAdmin } from '@/dev/servers/admin';
import { createCoach, type LocalCoach } from '@/dev/servers/coaches';
import type { Stack } from '@/dev/servers/stacks';
import type { RecordChange } from '@/types/edit';
import type { FieldsOf, Season } from '@/types/records';
import { createRecord } from '@/utils/edits/changes';
import { deviceTimeZone } from '@/utils/time-zone';
import { localDate, plusDays } from '@/utils/wall-clock';

export const SAMPLE_LOGINS = {
  head: 'head@drillwright.test',
  assistant: 'assistant@drillwright.test',
  password: 'full-court-press',
};

const ATHLETES = [
  'Maya Chen,3,Guard',
  'Priya Natarajan,4,Guard',
  'Sofia Alvarez,5,Wing',
  'Zoë Laurent,7,Guard',
  'Amara Okafor,10,Forward',
  'Hannah Weiss,11,Wing',
  'Leila Haddad,12,Guard',
  'Grace Kim,14,Forward',
  'Nora Lindqvist,21,Center',
  'Tess Murphy,23,Wing',
  'Imani Brooks,30,Center',
  'Ruby Walsh,32,Forward',
].map((line, index) => {
  const [name = '', jersey = '', position = ''] = line.split(',');
  return createRecord('athletes', `athlete${index}`, { name, jersey, position });
});

const OBJECTIVES: Omit<FieldsOf<'objectives'>, 'seasonId'>[] = [
  {
    title: 'Finish with either hand',
    category: 'skill',
    target: '7 of 10 weak-hand layups',
    status: 'achieved',
  },
  {
    title: 'Break a full-court press',
    category: 'tactic',
    target: 'Under 12 turnovers a game',
    status: 'open',
  },
  {
    title: 'Box out on every shot',
    category: 'skill',
    target: 'Win the boards in three straight games',
    status: 'open',
  },
  {
    title: 'Run the fourth quarter',
    category: 'athletic',
    target: '17 sidelines in 70 seconds',
    status: 'open',
  },
];

export function sampleSeason(
  id: string,
  ownerId: string,
  fields: Omit<FieldsOf<'seasons'>, 'timeZone'>,
): Season {
  const envelope = {
    id,
    ownerId,
    format: FORMAT_VERSION,
    rev: 1,
    updatedAt: 0,
    updatedBy: ownerId,
    deleted: false,
  } as const;
  return { ...fields, timeZone: deviceTimeZone(), ...envelope };
}

function clubRecords(ownerId: string, groupId: string, today: string): RecordChange[] {
  const season = sampleSeason('falcons', ownerId, {
    groupId,
    name: 'Falcons U14',
    sport: 'Basketball',
    ageGroup: 'U14',
    startDate: plusDays(today, -63),
    endDate: plusDays(today, 77),
    rosterGroupIds: ['falcons'],
  });
  return [
    createRecord('locations', 'gym', {
      name: 'Lincoln Middle School',
      addressText: '400 Maple Avenue',
      notes: 'Use the side door after 5.',
    }),
    createRecord('locations', 'center', {
      name: 'Eastside Rec Center',
      addressText: '18 Canal Street',
      notes: '',
    }),
    ...ATHLETES,
    createRecord('rosterGroups', 'falcons', { name: 'Falcons', athleteIds: ATHLETES.map(({ id }) => id) }),
    ...OBJECTIVES.map((objective, index) =>
      createRecord('objectives', `objective${index}`, { ...objective, seasonId: season.id }),
    ),
    ...seasonRecords({
      season,
      locationId: 'gym',
      today,
      plannedUntil: plusDays(today, 5),
      random: Math.random,
    }),
  ];
}

/** Gives the head coach a team in mid-season, with a practice today, and the assistant a place on its staff. */
export async function fillClub(stack: Stack, head: LocalCoach, assistant: LocalCoach): Promise<void> {
  const { db } = await connectAdmin(stack);
  const { groupId } = await head.call('createGroup', { name: 'Falcons staff' });
  const invites = await db.collection('invites').where('groupId', '==', groupId).get();
  await assistant.call('joinGroup', { inviteCode: invites.docs[0]!.id });

  const today = localDate();
  await head.seed(clubRecords(head.uid, groupId, today));
  for (const [index, { id }] of ATHLETES.slice(0, 10).entries()) {
    await head.call('correctAttendance', {
      ownerId: head.uid,
      planId: `falcons-${today}`,
      athleteId: id,
      state: index === 5 ? 'out' : 'in',
    });
  }
}

export async function ensureSampleClub(stack: Stack): Promise<void> {
  const { auth } = await connectAdmin(stack);
  const { head, assistant, password } = SAMPLE_LOGINS;
  if ((await auth.getUsers([{ email: head }, { email: assistant }])).users.length > 0) return;
  await fillClub(
    stack,
    await createCoach(stack, { email: head, displayName: 'Dana Whitfield' }, password),
    await createCoach(stack, { email: assistant, displayName: 'Marcus Bell' }, password),
  );
}
