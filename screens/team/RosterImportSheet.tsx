import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { linkOptions } from '@/components/ui/options';
import { Select } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import { Pair, Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { showError, showNotice } from '@/hooks/notices';
import { type ReadingChoices, useRosterReader } from '@/hooks/team/use-roster-reader';
import { useOwnRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { RosterPreviewList } from '@/screens/team/RosterPreviewList';
import { nameSchema } from '@/types/fields';
import { countOf } from '@/utils/format';
import { rosterEdits } from '@/utils/import/roster/roster-edits';
import { toggled } from '@/utils/lists';
import { importChoice, overfillsGroup } from '@/utils/team/import-choices';

/** No id has a space in it. */
const NEW_GROUP = { value: 'new group', label: 'New group…' };

/** Takes pasted text or a file, and shows what it would add before anything is saved. */
export function RosterImportSheet({
  groupId,
  onClose,
}: {
  groupId?: string;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const groups = useOwnRecords('rosterGroups');
  const reader = useRosterReader();
  const [pasted, setPasted] = useState('');
  const [flippedRows, setFlippedRows] = useState<number[]>([]);
  // Attendance is taken by group, so a first import makes one.
  const [target, setTarget] = useState(groupId ?? (groups.length > 0 ? null : NEW_GROUP.value));
  const [groupName, setGroupName] = useState('Team');

  const { preview } = reader;
  const problem = reader.problem ? <Banner tone="bad" message={reader.problem} /> : null;
  const frame = { title: 'Import a roster', onClose, hasUnsavedInput: Boolean(preview || pasted.trim()) };

  if (!preview) {
    const footer = (
      <>
        {problem}
        <Button
          label="Preview"
          variant="primary"
          disabled={!pasted.trim()}
          busy={reader.isReading}
          onPress={() => reader.readText(pasted)}
        />
      </>
    );
    return (
      <Sheet {...frame} footer={footer}>
        <TextField
          multiline
          label="Paste names or spreadsheet cells"
          placeholder={'Maya Chen #7\nOkafor, Zoe'}
          autoCorrect={false}
          value={pasted}
          onChange={setPasted}
        />
        <Button label="Choose a file" icon="file-text" onPress={reader.readFile} />
        <Text variant="small" centered>
          CSV, TSV or .xlsx. Only names, jerseys and positions are kept, never contact details.
        </Text>
      </Sheet>
    );
  }

  const choice = importChoice(preview.athletes, flippedRows);
  const isNewGroup = target === NEW_GROUP.value;
  const existing = groups.find(({ id }) => id === target);
  const group = isNewGroup ? { name: groupName.trim() } : existing;
  const nameError = isNewGroup ? nameSchema.safeParse(groupName).error?.issues[0]?.message : undefined;
  const onlyGroups = choice.chosen.length === 0 && group !== undefined && choice.knownIds.length > 0;
  const count = countOf((onlyGroups ? choice.knownIds : choice.chosen).length, 'athlete');

  function importChosen(): void {
    if (overfillsGroup(existing?.athleteIds ?? [], choice)) {
      return showError(
        `A roster group can hold at most ${LIMITS.athletesPerGroup} athletes. Choose another.`,
      );
    }
    if (!rosterEdits(choice.chosen, { group, alsoInGroup: choice.knownIds }).every((edit) => save(edit)))
      return;
    onClose();
    showNotice(`${count} added${group ? ` to ${group.name}` : ''}`);
  }

  function reread(choices: ReadingChoices): void {
    setFlippedRows([]);
    reader.reread(choices);
  }

  function goBack(): void {
    setFlippedRows([]);
    reader.startOver();
  }

  const groupPicker = (
    <Select
      label="Add to group"
      options={[...linkOptions('No group', groups), NEW_GROUP]}
      value={target}
      onChange={setTarget}
    />
  );
  const footer = (
    <>
      {problem}
      <Row wrap gap="snug">
        <Button label="Back" icon="arrow-left" onPress={goBack} />
        <Button
          fill
          label={`${onlyGroups ? 'Group' : 'Import'} ${count}`}
          variant="primary"
          disabled={Boolean(nameError) || (choice.chosen.length === 0 && !onlyGroups)}
          onPress={importChosen}
        />
      </Row>
    </>
  );
  return (
    <Sheet {...frame} tall footer={footer}>
      <RosterPreviewList
        preview={preview}
        flippedRows={flippedRows}
        onFlip={(row) => setFlippedRows(toggled(flippedRows, row))}
        onReread={reread}
      >
        {isNewGroup ? (
          <Pair>
            {groupPicker}
            <TextField label="Group name" value={groupName} onChange={setGroupName} error={nameError} />
          </Pair>
        ) : (
          groupPicker
        )}
      </RosterPreviewList>
    </Sheet>
  );
}
