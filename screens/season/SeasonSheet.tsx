import { type ReactNode, useState } from 'react';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { AgeGroupField, SportField } from '@/components/ui/SportFields';
import { Pair } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useCurrentSeason } from '@/hooks/season/use-current-season';
import { useSaveEdits } from '@/hooks/season/use-save-edits';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useSeasonSetup } from '@/hooks/season/use-season-setup';
import { useDefaultRosterGroupIds } from '@/hooks/team/use-default-roster-groups';
import { useRecordForm } from '@/hooks/use-record-form';
import { useCoach, useOwnRecords, useReadTables } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { CoachGroupField, RosterGroupsField } from '@/screens/team/LinkFields';
import type { FieldsOf, Season } from '@/types/records';
import { ifPresent, inEdits, updateRecord } from '@/utils/edits/changes';
import { countOf } from '@/utils/format';
import { packEdits } from '@/utils/import/batches';
import { updatePlan } from '@/utils/plan/plan-changes';
import { canMoveToSeason, newSeasonFields, seasonSchemaAround } from '@/utils/season/seasons';
import { propagateRosterGroups } from '@/utils/team/roster-links';

interface Props {
  /** Leave it out to make a new one, which becomes the season on show. */
  season?: Season;
  onCreated?: () => void;
  onClose: () => void;
}

export function SeasonSheet({ season, onCreated, onClose }: Props): ReactNode {
  const today = useToday();
  const defaults = { ...newSeasonFields(useCoach(), today), rosterGroupIds: useDefaultRosterGroupIds() };
  const record = useRecordForm('seasons', season, defaults);
  const form = useFieldsForm(seasonSchemaAround(useSeasonRecords('phases', season?.id)), record.initial);
  const { choose } = useCurrentSeason();
  const [, startSetup] = useSeasonSetup();
  const saveEdits = useSaveEdits();
  const readTables = useReadTables();

  const [movesPlans, setMovesPlans] = useState(true);
  const movablePlans = useOwnRecords('plans').filter((plan) => !season && canMoveToSeason(plan, form.values));
  const movedPlans = movesPlans ? movablePlans : [];
  const plans = [...useSeasonRecords('plans', season?.id), ...movedPlans];

  const [sharesPlans, setSharesPlans] = useState(true);
  const isNewlyShared = form.values.groupId !== null && form.values.groupId !== record.initial.groupId;
  const privatePlans = isNewlyShared ? plans.filter(({ groupId }) => groupId === null) : [];
  const sharedPlans = sharesPlans ? privatePlans : [];

  function save(values: FieldsOf<'seasons'>): boolean {
    if (!record.save(values)) return false;
    if (!season) {
      choose(record.id);
      startSetup(record.id);
      onCreated?.();
    }
    const previousIds = season ? record.initial.rosterGroupIds : [];
    const planEdits = [
      ...inEdits(movedPlans.map(({ id }) => updateRecord('plans', id, { seasonId: record.id }))),
      ...packEdits(sharedPlans.map((plan) => updatePlan(plan, { groupId: values.groupId }, readTables()))),
      ...inEdits(propagateRosterGroups(plans, { previousIds, nextIds: values.rosterGroupIds }, today)),
    ];
    return saveEdits(planEdits.map((changes) => changes.map(ifPresent)));
  }

  return (
    <FormSheet title={season ? 'Edit season' : 'New season'} form={form} onSave={save} onClose={onClose}>
      <TextField label="Name" placeholder="Otters, spring" autoFocus={!season} {...form.field('name')} />
      <Pair>
        <DateField label="Start date" {...form.field('startDate')} />
        <DateField label="End date" {...form.field('endDate')} />
      </Pair>
      <Pair>
        <SportField {...form.field('sport')} />
        <AgeGroupField {...form.field('ageGroup')} />
      </Pair>
      <RosterGroupsField {...form.field('rosterGroupIds')} />
      <CoachGroupField
        hint="Its coaches can read the season and plan its practices."
        {...form.field('groupId')}
      />
      {movablePlans.length > 0 && (
        <Toggle
          label={`Add ${countOf(movablePlans.length, 'plan')} that you already made`}
          hint="A plan needs a season to show on the team link."
          value={movesPlans}
          onChange={setMovesPlans}
        />
      )}
      {privatePlans.length > 0 && (
        <Toggle
          label={`Share its ${countOf(privatePlans.length, 'private plan')} too`}
          hint="The group can't open or plan a practice whose plan is private."
          value={sharesPlans}
          onChange={setSharesPlans}
        />
      )}
      <TextField
        label="Time zone"
        hint="Imported and exported times are converted with it."
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('timeZone')}
      />
    </FormSheet>
  );
}
