import { parseISO } from 'date-fns/parseISO';
import { getCalendars, getLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { DatePickerModal, en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import { Field, FieldButton, type FieldProps } from '@/components/ui/Field';
import { formatDate, formatTime } from '@/utils/format';
import { localDate, timePlusMinutes } from '@/utils/wall-clock';

// The pickers' few words stay English, like the rest of the app; their dates follow the device.
const locale = getLocales()[0].languageTag;
registerTranslation(locale, en);

const SUNDAY = 1;

/** The value is `YYYY-MM-DD`. */
export function DateField({ value, onChange, ...frame }: FieldProps<string>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...frame}>
      <FieldButton
        label={frame.label}
        text={formatDate(value)}
        icon="calendar"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerModal
          visible
          mode="single"
          label={frame.label}
          locale={locale}
          startWeekOnMonday={getCalendars()[0].firstWeekday !== SUNDAY}
          date={parseISO(value)}
          onDismiss={() => setIsOpen(false)}
          onConfirm={({ date }) => {
            setIsOpen(false);
            if (date) onChange(localDate(date));
          }}
        />
      )}
    </Field>
  );
}

/** The value is `HH:mm`. */
export function TimeField({ value, onChange, ...frame }: FieldProps<string>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [hours, minutes] = value.split(':').map(Number);
  return (
    <Field {...frame}>
      <FieldButton
        label={frame.label}
        text={formatTime(value)}
        icon="clock"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerModal
          visible
          label={frame.label}
          locale={locale}
          use24HourClock={getCalendars()[0].uses24hourClock ?? undefined}
          hours={hours}
          minutes={minutes}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(picked) => {
            setIsOpen(false);
            onChange(timePlusMinutes('00:00', picked.hours * 60 + picked.minutes));
          }}
        />
      )}
    </Field>
  );
}
