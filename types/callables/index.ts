import type * as z from 'zod';
import { accountCallables } from '@/types/callables/account';
import { aiCallables } from '@/types/callables/ai';
import { attendanceCallables } from '@/types/callables/attendance';
import { editCallables } from '@/types/callables/edits';
import { groupCallables } from '@/types/callables/groups';
import { sharingCallables } from '@/types/callables/sharing';

export const CALLABLES = {
  ...editCallables,
  ...aiCallables,
  ...sharingCallables,
  ...attendanceCallables,
  ...groupCallables,
  ...accountCallables,
};

export type CallableName = keyof typeof CALLABLES;
export type InputOf<Name extends CallableName> = z.input<(typeof CALLABLES)[Name]['input']>;
export type OutputOf<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]['output']>;
