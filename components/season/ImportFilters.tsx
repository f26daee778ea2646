import { type ReactNode, useState } from 'react';
import { FirstFew } from '@/components/season/FirstFew';
import { Button } from '@/components/ui/Button';
import { type Option, optionsOf } from '@/components/ui/options';
import { SearchField } from '@/components/ui/SearchField';
import { Select } from '@/components/ui/Select';
import { Column, Pair, Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/utils/format';
import type { SchedulePreview, SkippedRow } from '@/utils/import/types';
import { quote } from '@/utils/import/words';
import type { DateRange } from '@/utils/season/date-range';
import { EVENT_TYPES } from '@/utils/season/event-form';
import type { ImportChoices, PreviewRow } from '@/utils/season/import-choices';
import { formatRange } from '@/utils/season/wording';

interface Props {
  season: DateRange;
  preview: SchedulePreview;
  /** Those that pass the filters. */
  rows: readonly PreviewRow[];
  choices: ImportChoices;
  onChoose: (values: Partial<ImportChoices>) => void;
  onChooseSheet: (sheet: string) => void;
}

function optionsAfter<Value extends string>(none: string, values: readonly Value[]): Option<Value | null>[] {
  return [{ value: null, label: none }, ...optionsOf(values)];
}

function SkippedRows({ skipped }: { skipped: readonly SkippedRow[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        tone="caution"
        message={`${countOf(skipped.length, 'row')} skipped`}
        action={
          <Button label={isOpen ? 'Hide' : 'Show why'} variant="quiet" onPress={() => setIsOpen(!isOpen)} />
        }
      />
      {isOpen && (
        <FirstFew items={skipped} count={5}>
          {({ row, text, reason }, index) => (
            <Text key={index} variant="small">
              Row {row}, {quote(text)}: {reason}
            </Text>
          )}
        </FirstFew>
      )}
    </>
  );
}

export function ImportFilters({ season, preview, rows, choices, onChoose, onChooseSheet }: Props): ReactNode {
  const areAllTicked = rows.every(({ isTicked }) => isTicked);
  const tickAll = (): void =>
    onChoose({
      ticks: {
        ...choices.ticks,
        ...Object.fromEntries(rows.map(({ importKey }) => [importKey, !areAllTicked])),
      },
    });
  const typeField = (
    <Select
      label="Import as"
      options={optionsAfter('As in the file', EVENT_TYPES)}
      value={choices.type}
      onChange={(type) => onChoose({ type, rowTypes: {} })}
    />
  );
  return (
    <Column gap="snug">
      {preview.sheets.length > 1 && (
        <Select
          label="Sheet"
          options={optionsOf(preview.sheets)}
          value={preview.sheet}
          onChange={onChooseSheet}
        />
      )}
      {preview.teams.length > 2 ? (
        <Pair>
          <Select
            label="Your team"
            options={optionsAfter(`All ${preview.teams.length} teams`, preview.teams)}
            value={choices.team}
            onChange={(team) => onChoose({ team })}
          />
          {typeField}
        </Pair>
      ) : (
        typeField
      )}
      <SearchField
        label="Filter events"
        placeholder="Filter by title or place"
        value={choices.search}
        onChange={(search) => onChoose({ search })}
      />
      {rows.length > 0 && !rows.some(({ isInSeason }) => isInSeason) && (
        <Banner
          tone="caution"
          message="These events are all outside the season"
          detail={`It runs ${formatRange(season)}. Change its dates, or select them anyway.`}
        />
      )}
      {preview.notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
      {preview.skipped.length > 0 && <SkippedRows skipped={preview.skipped} />}
      <Row>
        <Column fill>
          <Text variant="heading">{countOf(rows.length, 'event')}</Text>
        </Column>
        <Button
          label={areAllTicked ? 'Select none' : 'Select all'}
          variant="quiet"
          disabled={rows.length === 0}
          onPress={tickAll}
        />
      </Row>
    </Column>
  );
}
