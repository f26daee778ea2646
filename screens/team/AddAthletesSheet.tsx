import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { AthleteFields } from '@/components/team/AthleteFields';
import { Button } from '@/components/ui/Button';
import { haptics } from '@/components/ui/haptics';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useOwnRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { createRecord } from '@/utils/edits/changes';
import { joinFacts } from '@/utils/format';
import { newId } from '@/utils/ids';
import { type AthleteForm, athleteFormSchema } from '@/utils/team/athlete-form';
import { regroupAthlete } from '@/utils/team/roster';

const BLANK = { name: '', jersey: '', position: '' };

/** Stays open, with the keyboard up and the groups kept, so that a team is a name and Enter for each athlete. */
export function AddAthletesSheet({ groupId, onClose }: { groupId?: string; onClose: () => void }): ReactNode {
  const save = useSave();
  const roster = useOwnRecords('athletes');
  const groups = useOwnRecords('rosterGroups');
  const form = useFieldsForm(athleteFormSchema, { ...BLANK, groupIds: groupId ? [groupId] : [] });
  const nameInput = useRef<TextInput>(null);
  const [added, setAdded] = useState<string[]>([]);
  useEffect(() => {
    if (added.length > 0) nameInput.current?.focus();
  }, [added]);

  const { name, jersey, position } = form.values;
  const hasTyped = `${name}${jersey}${position}`.trim() !== '';
  const hasNamesake = roster.some((athlete) => athlete.name.toLowerCase() === name.trim().toLowerCase());

  function add({ groupIds, ...fields }: AthleteForm): boolean {
    const id = newId();
    if (!save([createRecord('athletes', id, fields), ...regroupAthlete(id, [], groupIds)])) return false;
    haptics.success();
    setAdded((earlier) => [...earlier, fields.name]);
    form.reset({ ...BLANK, groupIds });
    return true;
  }
  const addAndGoOn = form.submit(add);
  const finish = hasTyped ? form.submit((values) => add(values) && onClose()) : onClose;

  const footer = (
    <>
      <Text
        role="status"
        aria-live="polite"
        variant="small"
        color={added.length > 0 ? 'good' : 'textSoft'}
        centered
        numberOfLines={1}
      >
        {added.length > 0
          ? joinFacts(`Added ${added.at(-1)}`, added.length > 1 && `${added.length} so far`)
          : 'Press Enter after each name to keep going.'}
      </Text>
      <Row gap="snug">
        <Button fill label="Done" onPress={finish} />
        <Button
          fill
          label="Add and next"
          icon="plus"
          variant="primary"
          disabled={form.hasErrors}
          onPress={addAndGoOn}
        />
      </Row>
    </>
  );
  return (
    <Sheet title="Add athletes" onClose={onClose} hasUnsavedInput={hasTyped} footer={footer}>
      <AthleteFields
        form={form}
        groups={groups}
        nameRef={nameInput}
        nameHint={hasNamesake ? 'Someone with this name is already on the roster.' : undefined}
        onSubmit={addAndGoOn}
      />
    </Sheet>
  );
}
