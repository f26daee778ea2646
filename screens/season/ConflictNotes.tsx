import { type ReactNode, useMemo } from 'react';
import { ClashBanners } from '@/components/season/ClashBanners';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { clashesWith } from '@/utils/season/conflicts';
import { entryById } from '@/utils/season/schedule';

/** What one plan or event overlaps. Nothing shows if it is clear. */
export function ConflictNotes({ entryId }: { entryId: string }): ReactNode {
  const tables = useScheduleTables();
  const clashes = useMemo(() => {
    const entry = entryById(tables, entryId);
    return entry ? clashesWith([entry], tables) : [];
  }, [tables, entryId]);
  return <ClashBanners clashes={clashes} />;
}
