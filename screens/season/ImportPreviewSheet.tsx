import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ImportFilters } from '@/components/season/ImportFilters';
import { ImportRow } from '@/components/season/ImportRow';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { showNotice } from '@/hooks/notices';
import { useSaveEdits } from '@/hooks/season/use-save-edits';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import type { Season } from '@/types/records';
import { countOf, joinFacts } from '@/utils/format';
import { scheduleEdits } from '@/utils/import/schedule/schedule-edits';
import type { SchedulePreview } from '@/utils/import/types';
import { type ImportChoices, NO_CHOICES, previewRows } from '@/utils/season/import-choices';

interface Props {
  season: Season;
  preview: SchedulePreview;
  onChooseSheet: (sheet: string) => void;
  onClose: () => void;
}

function describeCounts({ added, updated, unchanged }: ReturnType<typeof scheduleEdits>['counts']): string {
  return joinFacts(
    added > 0 && `${added} new`,
    updated > 0 && `${updated} updated`,
    unchanged > 0 && `${unchanged} already up to date`,
  );
}

export function ImportPreviewSheet({ season, preview, onChooseSheet, onClose }: Props): ReactNode {
  const tables = useScheduleTables();
  const saveEdits = useSaveEdits();
  const [choices, setChoices] = useState(NO_CHOICES);
  const choose = (values: Partial<ImportChoices>): void => setChoices({ ...choices, ...values });
  const rows = useMemo(() => previewRows(preview.rows, choices, season), [preview, choices, season]);
  const ticked = useMemo(() => rows.filter(({ isTicked }) => isTicked), [rows]);

  // Matching a league's worth of rows takes a moment, and a tick shouldn't wait for it.
  const counted = useDeferredValue(ticked);
  const outcome = useMemo(
    () => describeCounts(scheduleEdits(counted, season, tables, preview.rows).counts),
    [counted, season, tables, preview],
  );

  function importTicked(): void {
    const { edits, counts } = scheduleEdits(ticked, season, tables, preview.rows);
    if (!saveEdits(edits)) return;
    showNotice(`Imported: ${describeCounts(counts)}`);
    onClose();
  }

  const footer = (
    <>
      <Text variant="small" centered>
        {outcome || 'Select the events to import.'}
      </Text>
      <Button
        label={`Import ${countOf(ticked.length, 'event')}`}
        variant="primary"
        disabled={ticked.length === 0}
        onPress={importTicked}
      />
    </>
  );
  return (
    <Sheet
      tall
      title="Import schedule"
      footer={footer}
      hasUnsavedInput={choices !== NO_CHOICES}
      onClose={onClose}
    >
      <FlashList
        data={rows}
        keyExtractor={({ importKey }) => importKey}
        renderItem={({ item: row }) => (
          <ImportRow
            row={row}
            onTick={(isTicked) => choose({ ticks: { ...choices.ticks, [row.importKey]: isTicked } })}
            onSetType={(type) => choose({ rowTypes: { ...choices.rowTypes, [row.importKey]: type } })}
          />
        )}
        ListHeaderComponent={
          <ImportFilters
            season={season}
            preview={preview}
            rows={rows}
            choices={choices}
            onChoose={choose}
            onChooseSheet={onChooseSheet}
          />
        }
        ListEmptyComponent={<Text color="textSoft">No event matches. Try fewer words.</Text>}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.gutter } });
