import { recordAnswer } from '@/backend/attendance/answers';
import type { Handlers } from '@/backend/context';
import { readRecord, readRecords } from '@/backend/records';
import { refuse } from '@/backend/refuse';
import { byId } from '@/backend/sharing/rosters';
import { planOfCode } from '@/backend/sharing/share-codes';
import { readSharedPlan } from '@/backend/sharing/shared-plan';
import { openTeamLink } from '@/backend/sharing/team-links';
import { readTeamSchedule } from '@/backend/sharing/team-schedule';
import { MESSAGES } from '@/constants/messages';
import type { familyCallables } from '@/types/callables/sharing';
import { entryOf } from '@/utils/season/entries';
import { isUpcoming } from '@/utils/share/expiry';
import { isOpenToTeam } from '@/utils/share/public-plan';
import { practiceOf } from '@/utils/team/practice';

const CANCELED = 'That practice has been canceled.';

export const familyHandlers: Handlers<typeof familyCallables> = {
  getSharedPlan: async ({ code }, context) => readSharedPlan(context.db, await planOfCode(context, code)),

  async setAttendance({ code, athleteId, state }, context) {
    const plan = await planOfCode(context, code);
    if (plan.cancelled) refuse('denied', CANCELED);
    await recordAnswer(context.db, plan.ownerId, [plan], { athleteId, state, changedAt: context.clock() });
    return null;
  },

  getTeamSchedule: async ({ token }, context) =>
    readTeamSchedule(context, await openTeamLink(context, token)),

  async getTeamPlan({ token, planId }, context) {
    const { season } = await openTeamLink(context, token);
    const plan = await readRecord(context.db, season.ownerId, 'plans', planId);
    if (!isOpenToTeam(plan) || plan.seasonId !== season.id) refuse('ended', MESSAGES.noLongerShared);
    return readSharedPlan(context.db, plan);
  },

  async setTeamAttendance({ token, planIds, athleteId, state }, context) {
    const { db, clock } = context;
    const { season } = await openTeamLink(context, token);
    const readInSeason = async <Kind extends 'events' | 'plans'>(kind: Kind) =>
      byId(
        (await readRecords(db, season.ownerId, kind, planIds)).filter(
          ({ seasonId }) => seasonId === season.id,
        ),
      );
    const [events, plans] = await Promise.all([readInSeason('events'), readInSeason('plans')]);

    const practices = [...new Set(planIds)].map((id) => {
      const entry = entryOf(events.get(id), plans.get(id));
      if (entry?.cancelled) refuse('denied', CANCELED);
      const practice =
        entry && isUpcoming(season, clock())(entry) && practiceOf(entry.plan, entry.event, season);
      return practice || refuse('denied', 'That practice is no longer on the schedule.');
    });
    await recordAnswer(db, season.ownerId, practices, { athleteId, state, changedAt: clock() });
    return null;
  },
};
