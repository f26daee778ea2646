import type { ReactNode } from 'react';
import { DateField, TimeField } from '@/components/ui/DateTimeFields';
import { Pair } from '@/components/ui/Stack';
import type { FieldsForm } from '@/components/ui/use-fields-form';
import { type EventForm, movedTo, nextTimeOfDay } from '@/utils/season/event-form';
import { datePart, daysBetween, joinDateTime, timePart } from '@/utils/wall-clock';

/** Moving the start keeps the length. A practice needs no end date: an earlier end time is on the next day. */
export function EventTimeFields({ form }: { form: FieldsForm<EventForm> }): ReactNode {
  const { type, start, end, allDay } = form.values;
  const { onChange: setEnd, error } = form.field('end');
  const hasEndDate = type !== 'practice' || end !== nextTimeOfDay(start, timePart(end));

  function setStart(moment: string): void {
    setEnd(movedTo({ start, end }, moment).end);
    form.field('start').onChange(moment);
  }

  const startDate = (
    <DateField
      label="Start date"
      value={datePart(start)}
      onChange={(date) => setStart(joinDateTime(date, timePart(start)))}
    />
  );
  const endDate = (
    <DateField
      label="End date"
      value={datePart(end)}
      error={allDay ? error : undefined}
      onChange={(date) => setEnd(joinDateTime(date, timePart(end)))}
    />
  );
  return (
    <>
      {hasEndDate || allDay ? (
        <Pair>
          {startDate}
          {endDate}
        </Pair>
      ) : (
        startDate
      )}
      {!allDay && (
        <Pair>
          <TimeField
            label="Start time"
            value={timePart(start)}
            onChange={(time) => setStart(joinDateTime(datePart(start), time))}
          />
          <TimeField
            label="End time"
            value={timePart(end)}
            error={error}
            hint={!hasEndDate && daysBetween(start, end) > 0 ? 'The next day' : undefined}
            onChange={(time) =>
              setEnd(hasEndDate ? joinDateTime(datePart(end), time) : nextTimeOfDay(start, time))
            }
          />
        </Pair>
      )}
    </>
  );
}
