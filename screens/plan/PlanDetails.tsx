import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { DateField, TimeField } from '@/components/ui/DateTimeFields';
import { Field, type FieldProps } from '@/components/ui/Field';
import { linkOptions, optionsOf } from '@/components/ui/options';
import { Select } from '@/components/ui/Select';
import { AgeGroupField, SportField } from '@/components/ui/SportFields';
import { Pair } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { TagsField } from '@/components/ui/TagsField';
import { LiveTextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS } from '@/constants/limits';
import { useOwnRecords, useReadTables, useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { LocationField } from '@/screens/location/LocationField';
import { CoachGroupField, RosterGroupsField } from '@/screens/team/LinkFields';
import { PLAN_STATUSES, type PlanFields } from '@/types/plan';
import type { Plan } from '@/types/records';
import { updatePlan } from '@/utils/plan/plan-changes';
import { focusTagsOf } from '@/utils/sport';

const USUAL_PLAYER_COUNT = 12;

/** Everything about a plan but its blocks. Each change is saved as it is made. */
export function PlanDetails({ plan }: { plan: Plan }): ReactNode {
  const save = useSave();
  const readTables = useReadTables();
  const isOwner = useWorkspace().uid === plan.ownerId;
  const seasons = useOwnRecords('seasons');
  // A scheduled practice stays in the season that it was scheduled in.
  const isScheduled = useRecord('events', plan.id) !== undefined;

  function field<Name extends keyof PlanFields>(name: Name): Omit<FieldProps<PlanFields[Name]>, 'label'> {
    return {
      value: plan[name],
      onChange: (value) => save(updatePlan(plan, { [name]: value }, readTables())),
    };
  }

  return (
    <>
      <LiveTextField
        label="Title"
        placeholder="Untitled practice"
        maxLength={LIMITS.titleLength}
        {...field('title')}
      />
      <Pair>
        <DateField label="Date" {...field('date')} />
        <TimeField label="Start time" {...field('startTime')} />
      </Pair>
      <Pair>
        <Stepper
          label="Target minutes"
          min={1}
          max={LIMITS.planMinutes}
          step={5}
          {...field('targetMinutes')}
        />
        {plan.playerCount === null ? (
          <Field label="Players">
            <Button
              label="Add count"
              icon="plus"
              onPress={() => field('playerCount').onChange(USUAL_PLAYER_COUNT)}
            />
          </Field>
        ) : (
          <Stepper
            label="Players"
            min={1}
            max={LIMITS.players}
            {...field('playerCount')}
            value={plan.playerCount}
          />
        )}
      </Pair>
      <LocationField ownerId={plan.ownerId} {...field('locationId')} />
      <LiveTextField label="Area" placeholder="Court 2" maxLength={LIMITS.titleLength} {...field('area')} />
      <Segmented label="Status" options={optionsOf(PLAN_STATUSES)} {...field('status')} />
      {isOwner && <RosterGroupsField {...field('rosterGroupIds')} />}
      <LiveTextField
        label="Note to families"
        multiline
        placeholder="Bring a light and a dark shirt"
        maxLength={LIMITS.noteLength}
        {...field('teamNote')}
      />
      <TagsField label="Focus" suggestions={focusTagsOf(plan.sport)} {...field('focusTags')} />
      <Pair>
        <SportField {...field('sport')} />
        <AgeGroupField {...field('ageGroup')} />
      </Pair>
      {isOwner && !isScheduled && seasons.length > 0 && (
        <Select label="Season" options={linkOptions('No season', seasons)} {...field('seasonId')} />
      )}
      {isOwner && (
        <CoachGroupField hint="Its coaches can edit this plan and its drills." {...field('groupId')} />
      )}
      {(plan.status === 'done' || plan.wrapUpNote !== '') && (
        <LiveTextField
          label="Wrap-up note"
          multiline
          hint="Only coaches see this."
          maxLength={LIMITS.noteLength}
          {...field('wrapUpNote')}
        />
      )}
      <Toggle label="Canceled" hint="Families with the link see it at the top." {...field('cancelled')} />
    </>
  );
}
