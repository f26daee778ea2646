import { type ReactNode, useState } from 'react';
import { EntryRow } from '@/components/season/EntryRow';
import { FirstFew } from '@/components/season/FirstFew';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { EntrySheet } from '@/screens/season/EntrySheet';
import { clashesWith } from '@/utils/season/conflicts';
import type { ScheduleEntry } from '@/utils/season/entries';
import { formatHours, formatWhen, placeOf } from '@/utils/season/wording';

interface Props {
  entries: readonly ScheduleEntry[];
  /** For entries that are not all on one day. */
  dated?: boolean;
}

/** Rows that show their clashes and open their details. */
export function EntryList({ entries, dated }: Props): ReactNode {
  const tables = useScheduleTables();
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      <FirstFew items={entries} count={8}>
        {(entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            when={dated ? formatWhen(entry) : formatHours(entry)}
            place={placeOf(entry, tables.locations)}
            clashes={clashesWith([entry], tables)}
            onPress={() => setOpenId(entry.id)}
          />
        )}
      </FirstFew>
      {openId && <EntrySheet key={openId} entryId={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
