import { type ReactNode, useState } from 'react';
import { CardList } from '@/components/team/CardList';
import { CheckRow } from '@/components/team/CheckRow';
import { ColumnPickers } from '@/components/team/ColumnPickers';
import { Segmented } from '@/components/ui/Choices';
import { ListRow } from '@/components/ui/List';
import { Select } from '@/components/ui/Select';
import { Column } from '@/components/ui/Stack';
import { Badge, Banner } from '@/components/ui/Status';
import type { ReadingChoices } from '@/hooks/team/use-roster-reader';
import { countOf } from '@/utils/format';
import type { ImportedAthlete, RosterPreview, SkippedRow } from '@/utils/import/types';
import { describeDuplicate, isTicked } from '@/utils/team/import-choices';
import { athleteFacts } from '@/utils/team/roster';

interface Props {
  preview: RosterPreview;
  flippedRows: readonly number[];
  onFlip: (row: number) => void;
  onReread: (choices: ReadingChoices) => void;
  /** The fields that choose a group. */
  children: ReactNode;
}

export function RosterPreviewList({ preview, flippedRows, onFlip, onReread, children }: Props): ReactNode {
  const { athletes, skipped, sheets, sheet, problem } = preview;
  const [wantsSkipped, setWantsSkipped] = useState(false);
  const showsSkipped = skipped.length > 0 && (wantsSkipped || athletes.length === 0);
  const duplicates = athletes.filter(({ duplicate }) => duplicate).length;

  const header = (
    <Column gap="snug">
      {sheets.length > 1 && (
        <Select
          label="Sheet"
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(name) => onReread({ sheet: name })}
        />
      )}
      {athletes.length === 0 && (
        <Banner
          tone="caution"
          message={problem ?? 'No names were found. Check the columns, or go back and try another list.'}
        />
      )}
      <ColumnPickers key={sheet} preview={preview} onChange={(mapping) => onReread({ sheet, mapping })} />
      {athletes.length > 0 && children}
      {duplicates > 0 && (
        <Banner
          tone="caution"
          message={`${countOf(duplicates, 'duplicate')} found`}
          detail="Check one only if it's a different athlete."
        />
      )}
      {skipped.length > 0 && athletes.length > 0 && (
        <Segmented
          hideLabel
          label="Rows"
          value={showsSkipped}
          onChange={setWantsSkipped}
          options={[
            { value: false, label: countOf(athletes.length, 'name') },
            { value: true, label: countOf(skipped.length, 'skipped row') },
          ]}
        />
      )}
    </Column>
  );

  function renderRow(item: ImportedAthlete | SkippedRow): ReactNode {
    if ('reason' in item) return <ListRow title={item.text} subtitle={`Row ${item.row}: ${item.reason}`} />;
    const duplicate = describeDuplicate(item);
    return (
      <CheckRow
        title={item.name}
        subtitle={athleteFacts(item)}
        trailing={duplicate && <Badge tone="caution" label={duplicate} />}
        checked={isTicked(item, flippedRows)}
        onToggle={() => onFlip(item.row)}
      />
    );
  }

  return (
    <CardList<ImportedAthlete | SkippedRow>
      items={showsSkipped ? skipped : athletes}
      keyOf={({ row }) => String(row)}
      header={header}
      renderRow={renderRow}
    />
  );
}
