import { type ReactNode, useMemo, useState } from 'react';
import { CardList } from '@/components/team/CardList';
import { CheckRow } from '@/components/team/CheckRow';
import { ListHeading } from '@/components/team/ListHeading';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useAthleteSearch } from '@/hooks/team/use-athlete-search';
import { useRecordForm } from '@/hooks/use-record-form';
import { useOwnRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import type { FieldsOf, RosterGroup } from '@/types/records';
import { rosterGroupFieldsSchema } from '@/types/team';
import { sortedByName, toggled } from '@/utils/lists';
import { athleteFacts, updateRosterGroup, without } from '@/utils/team/roster';

interface Props {
  /** Leave it out to make a new one. */
  group?: RosterGroup;
  onSaved?: (groupId: string) => void;
  onClose: () => void;
}

export function RosterGroupSheet({ group, onSaved, onClose }: Props): ReactNode {
  const save = useSave();
  const [isNew] = useState(!group);
  const record = useRecordForm('rosterGroups', group, { name: '', athleteIds: [] });
  const form = useFieldsForm(rosterGroupFieldsSchema, record.initial);
  const own = useOwnRecords('athletes');
  const roster = useMemo(() => sortedByName(own), [own]);
  const { matches, searchField } = useAthleteSearch(roster);

  const { value: memberIds, onChange: setMembers, error } = form.field('athleteIds');
  const members = new Set(memberIds);
  const shownIds = matches.map(({ id }) => id);
  const unchosenIds = without(shownIds, memberIds);

  function saveGroup(values: FieldsOf<'rosterGroups'>): boolean {
    const isSaved = isNew ? record.save(values) : save(updateRosterGroup(record.id, record.initial, values));
    if (isSaved) onSaved?.(record.id);
    return isSaved;
  }

  const header = (
    <Column gap="snug">
      <TextField label="Name" placeholder="Varsity" autoFocus={isNew} {...form.field('name')} />
      {searchField && <SearchField {...searchField} />}
      {error ? <Banner tone="bad" message={`A roster group ${error}.`} /> : null}
      {roster.length > 0 && (
        <ListHeading
          title={`${roster.filter(({ id }) => members.has(id)).length} of ${roster.length} selected`}
        >
          {unchosenIds.length > 0 ? (
            <Button
              label="Select all"
              variant="quiet"
              onPress={() => setMembers([...memberIds, ...unchosenIds])}
            />
          ) : (
            <Button
              label="Select none"
              variant="quiet"
              onPress={() => setMembers(without(memberIds, shownIds))}
            />
          )}
        </ListHeading>
      )}
    </Column>
  );

  return (
    <FormSheet
      tall
      title={isNew ? 'New roster group' : 'Edit roster group'}
      form={form}
      onSave={saveGroup}
      onDelete={group && (() => record.remove('Group deleted. Its athletes stay on the roster.'))}
      onClose={onClose}
    >
      <CardList
        items={matches}
        keyOf={({ id }) => id}
        header={header}
        empty={
          <Text color="textSoft">
            {roster.length > 0 ? 'No athlete matches.' : 'Save the group, then add athletes to it.'}
          </Text>
        }
        renderRow={(athlete) => (
          <CheckRow
            title={athlete.name}
            subtitle={athleteFacts(athlete)}
            checked={members.has(athlete.id)}
            onToggle={() => setMembers(toggled(memberIds, athlete.id))}
          />
        )}
      />
    </FormSheet>
  );
}
