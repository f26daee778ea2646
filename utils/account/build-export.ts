import { FORMAT_VERSION } from '@/constants/limits';
import type { AccountExport, RecordsByKind } from '@/types/account-export';
import { type Envelope, RECORD_KINDS, type Tables } from '@/types/records';

type OtherData = Pick<AccountExport, 'attendance' | 'coachGroups' | 'refusedEdits'>;

/** The tables already show unsent edits, so the file has them too. */
export function buildExport(coachId: string, tables: Tables, others: OtherData, now: Date): AccountExport {
  const isOwn = ({ ownerId }: Envelope): boolean => ownerId === coachId;
  const isEditedInGroup = (record: Envelope): boolean => !isOwn(record) && record.updatedBy === coachId;
  return {
    app: 'Drillwright',
    format: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    coachId,
    records: Object.fromEntries(
      RECORD_KINDS.map((kind) => [kind, [...tables[kind].values()].filter(isOwn)]),
    ) as RecordsByKind,
    editedInGroups: {
      plans: [...tables.plans.values()].filter(isEditedInGroup),
      drills: [...tables.drills.values()].filter(isEditedInGroup),
    },
    ...others,
  };
}
