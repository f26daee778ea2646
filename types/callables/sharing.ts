import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { attendanceStateSchema } from '@/types/attendance';
import type { Contracts } from '@/types/callables/contract';
import { idSchema, list, noteSchema, titleSchema } from '@/types/fields';
import type { SharedPlan, TeamSchedule } from '@/types/share-public';
import { shareCodeSchema, teamLinkSchema } from '@/types/sharing';

/** As typed or pasted, which may be the coach's whole message. */
const byCode = z.object({ code: noteSchema });
const byToken = z.object({ token: titleSchema });
const answer = { athleteId: idSchema, state: attendanceStateSchema };

/** Without it a working code or link is returned as it is, so a second tap can't cut families off. */
const replace = z.boolean().nullish();

/** What a family may call with no account. */
export const familyCallables = {
  getSharedPlan: { access: 'public', input: byCode, output: z.custom<SharedPlan>() },
  setAttendance: { access: 'public', input: byCode.extend(answer), output: z.null() },
  getTeamSchedule: { access: 'public', input: byToken, output: z.custom<TeamSchedule>() },
  getTeamPlan: {
    access: 'public',
    input: byToken.extend({ planId: idSchema }),
    output: z.custom<SharedPlan>(),
  },
  /** Refused whole if any one of the dates can't take the answer. */
  setTeamAttendance: {
    access: 'public',
    input: byToken.extend({ ...answer, planIds: list(idSchema, LIMITS.datesPerTeamPage) }),
    output: z.null(),
  },
} satisfies Contracts;

export type FamilyCallableName = keyof typeof familyCallables;

export const sharingCallables = {
  createShareCode: {
    access: 'coach',
    input: z.object({ planId: idSchema, replace }),
    output: shareCodeSchema,
  },
  revokeShareCode: { access: 'coach', input: z.object({ code: idSchema }), output: z.null() },
  createTeamLink: {
    access: 'coach',
    input: z.object({ seasonId: idSchema, replace }),
    output: teamLinkSchema,
  },
  revokeTeamLink: { access: 'coach', input: z.object({ seasonId: idSchema }), output: z.null() },
  ...familyCallables,
} satisfies Contracts;
