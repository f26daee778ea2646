import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useScheduleReader } from '@/hooks/season/use-schedule-reader';
import { ImportPreviewSheet } from '@/screens/season/ImportPreviewSheet';
import type { Season } from '@/types/records';
import { formatDate } from '@/utils/format';
import { DATE_ORDERS, type DateOrder } from '@/utils/import/types';

const ORDER_NAMES: Record<DateOrder, string> = { 'day-first': 'Day first', 'month-first': 'Month first' };

/** Takes a file or a paste, asks about its dates if they can be read two ways, and shows the preview. */
export function ImportScheduleSheet({ season, onClose }: { season: Season; onClose: () => void }): ReactNode {
  const { data: reading, error, isPending, mutate: read } = useScheduleReader(season);
  const [pasted, setPasted] = useState('');
  const { request, result } = reading ?? {};

  if (result?.status === 'ready')
    return (
      <ImportPreviewSheet
        key={result.sheet}
        season={season}
        preview={result}
        onChooseSheet={(sheet) => read({ source: request?.source, sheet })}
        onClose={onClose}
      />
    );

  if (result) {
    return (
      <Sheet title="Which date is it?" onClose={onClose}>
        <Text color="textSoft">{result.message}</Text>
        <ListGroup>
          {DATE_ORDERS.map((dateOrder) => (
            <ListRow
              key={dateOrder}
              icon="calendar"
              title={ORDER_NAMES[dateOrder]}
              subtitle={`${result.sample} is ${formatDate(result.readings[dateOrder])}`}
              onPress={() => read({ ...request, dateOrder })}
            />
          ))}
        </ListGroup>
      </Sheet>
    );
  }

  const hasPaste = pasted.trim() !== '';
  const footer = (
    <>
      {hasPaste && (
        <Button
          label="Preview"
          variant="primary"
          disabled={isPending}
          onPress={() => read({ source: { text: pasted } })}
        />
      )}
      <Button
        label="Choose file"
        icon="upload"
        variant={hasPaste ? 'secondary' : 'primary'}
        busy={isPending}
        onPress={() => read({})}
      />
    </>
  );
  return (
    <Sheet title="Import schedule" footer={footer} hasUnsavedInput={hasPaste} onClose={onClose}>
      <Text color="textSoft">
        Use a calendar (.ics) or a table (.csv, .xlsx) from your league or club. You check it before anything
        is added, and importing it again later updates what changed.
      </Text>
      {error && <Banner tone="bad" message="Couldn't read that" detail={error.message} />}
      <TextField
        label="Or paste a table"
        multiline
        placeholder="Date, Time, Opponent, Location"
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChange={setPasted}
      />
    </Sheet>
  );
}
