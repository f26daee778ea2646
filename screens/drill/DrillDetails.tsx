import { memo, type ReactNode } from 'react';
import { BulletsField } from '@/components/drill/BulletsField';
import { AgeRangeField, PlayerRangeField } from '@/components/drill/RangeFields';
import { Segmented } from '@/components/ui/Choices';
import { optionsOf } from '@/components/ui/options';
import { Select } from '@/components/ui/Select';
import { SportField } from '@/components/ui/SportFields';
import { Pair } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { TagsField } from '@/components/ui/TagsField';
import { LiveTextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { SPORTS, type Surface } from '@/constants/sports';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { CoachGroupField } from '@/screens/team/LinkFields';
import { BLOCK_KINDS } from '@/types/fields';
import type { Drill } from '@/types/records';
import type { DetailValues, Dispatch } from '@/utils/designer/editor';
import { viewWord } from '@/utils/diagram/vocabulary';
import { updateRecord } from '@/utils/edits/changes';
import { intensityName } from '@/utils/plan/blocks';
import { focusTagsOf } from '@/utils/sport';

const INTENSITIES = [1, 2, 3].map((value) => ({ value, label: intensityName(value) }));
const VIEWS = ['full', 'half'] as const;
const COURTS: { value: Surface; label: string }[] = [
  ...SPORTS.map(({ name, surface }) => ({ value: surface, label: name })),
  { value: 'grid', label: 'Plain grid' },
];

/** Everything about a drill but its diagram. Each change is saved as it is made. */
export const DrillDetails = memo(function DrillDetails({
  drill,
  dispatch,
}: {
  drill: Drill;
  dispatch: Dispatch;
}): ReactNode {
  const { uid } = useWorkspace();
  const save = useSave();
  const { court } = drill;
  const change = (values: DetailValues): void => dispatch({ type: 'details', values });
  function bind<Name extends keyof DetailValues>(
    name: Name,
  ): { value: Drill[Name]; onChange: (value: Drill[Name]) => void } {
    return { value: drill[name], onChange: (value) => change({ [name]: value }) };
  }

  return (
    <>
      <LiveTextField
        label="Name"
        placeholder="Untitled drill"
        maxLength={LIMITS.titleLength}
        {...bind('name')}
      />
      <SportField allowAny {...bind('sport')} />
      <Pair>
        <Select
          label="Surface"
          options={COURTS}
          value={court.surface}
          onChange={(surface) => change({ court: { ...court, surface } })}
        />
        <Segmented
          label="View"
          options={VIEWS.map((view) => ({ value: view, label: viewWord({ ...court, view }) }))}
          value={court.view}
          onChange={(view) => change({ court: { ...court, view } })}
        />
      </Pair>
      <LiveTextField
        label="Description"
        placeholder="The set-up, and how it runs"
        multiline
        maxLength={LIMITS.noteLength}
        {...bind('description')}
      />
      <BulletsField
        label="Coaching points"
        placeholder="One on each line"
        maxLength={LIMITS.noteLength}
        {...bind('coachingPoints')}
      />
      <BulletsField
        label="Equipment"
        placeholder="One on each line, such as 6 cones"
        maxLength={LIMITS.titleLength}
        {...bind('equipment')}
      />
      <Stepper label="Minutes" min={1} max={LIMITS.blockMinutes} {...bind('minutes')} />
      <Segmented label="Usual kind" options={optionsOf(BLOCK_KINDS)} {...bind('kind')} />
      <Segmented label="Intensity" options={INTENSITIES} {...bind('intensity')} />
      <AgeRangeField {...bind('ages')} />
      <PlayerRangeField {...bind('players')} />
      <TagsField label="Tags" suggestions={focusTagsOf(drill.sport)} {...bind('tags')} />
      {drill.ownerId === uid && (
        // Saved outside the undo history, so that undoing a line can never share or un-share the drill.
        <CoachGroupField
          hint="Its coaches can edit this drill."
          value={drill.groupId}
          onChange={(groupId) => save(updateRecord('drills', drill.id, { groupId }))}
        />
      )}
    </>
  );
});
