import type { ReactNode } from 'react';
import { ClashBanners } from '@/components/season/ClashBanners';
import { EventTimeFields } from '@/components/season/EventTimeFields';
import { Segmented } from '@/components/ui/Choices';
import { optionsOf } from '@/components/ui/options';
import { Pair } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import type { FieldsForm } from '@/components/ui/use-fields-form';
import { useWorkspace } from '@/hooks/use-workspace';
import { LocationField } from '@/screens/location/LocationField';
import type { Clash } from '@/utils/season/conflicts';
import { EVENT_TYPES, type EventForm, USUAL_TITLES } from '@/utils/season/event-form';

interface Props {
  form: FieldsForm<EventForm>;
  clashes: readonly Clash[];
  /** One that repeats or has a plan can't become anything else. */
  staysPractice: boolean;
  /** The fields about repeating. */
  children: ReactNode;
}

/** The warning may have scrolled out of sight, so the button carries it too. */
export function saveLabelFor(clashes: readonly Clash[]): string {
  return clashes.some(({ isConflict }) => isConflict) ? 'Save with conflict' : 'Save';
}

export function EventFields({ form, clashes, staysPractice, children }: Props): ReactNode {
  const { uid } = useWorkspace();
  const { type, allDay } = form.values;
  return (
    <>
      {!staysPractice && (
        <Segmented label="Type" hideLabel options={optionsOf(EVENT_TYPES)} {...form.field('type')} />
      )}
      <TextField label="Title" placeholder={USUAL_TITLES[type]} {...form.field('title')} />
      {(type !== 'practice' || allDay) && <Toggle label="All day" {...form.field('allDay')} />}
      <EventTimeFields form={form} />
      {children}
      <ClashBanners clashes={clashes} />
      <Pair>
        <LocationField ownerId={uid} {...form.field('locationId')} />
        <TextField label="Area" placeholder="Court 2" {...form.field('area')} />
      </Pair>
      {clashes.some(({ cause }) => cause === 'location') && (
        <Text variant="small">Sharing the place? Give each team its own area, and they no longer clash.</Text>
      )}
      <TextField
        label="Note to families"
        multiline
        placeholder="Bring both jerseys"
        {...form.field('teamNote')}
      />
    </>
  );
}
