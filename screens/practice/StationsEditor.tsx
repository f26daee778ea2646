import { type ReactNode, useState } from 'react';
import { GroupDisc } from '@/components/practice/GroupDisc';
import { StationFields } from '@/components/practice/StationFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { showUndo } from '@/hooks/notices';
import { useAttendance } from '@/hooks/team/use-attendance';
import { useReadTables, useTable } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { DrillPickerSheet } from '@/screens/drill/DrillPickerSheet';
import type { LibraryDrill } from '@/types/ai';
import type { RecordChange } from '@/types/edit';
import type { Block, Station } from '@/types/plan';
import type { Plan } from '@/types/records';
import { linkDrill } from '@/utils/plan/link-drill';
import { updateBlock } from '@/utils/plan/plan-changes';
import {
  dealIntoGroups,
  formatRotations,
  mergeStations,
  namesIn,
  newStation,
  splitIntoStations,
  titleWithDrill,
} from '@/utils/practice/stations';

function Groups({ names, count }: { names: readonly string[]; count: number }): ReactNode {
  return (
    <Card role="list" aria-label="Groups">
      {dealIntoGroups(names, count).map((members, group) => (
        <Row key={group} role="listitem" gap="snug">
          <GroupDisc group={group} />
          <Column fill>
            <Text>{members.join(', ') || 'Nobody yet'}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

/** For the inside of a block's sheet. A block without stations gets one button that splits it. */
export function StationsEditor({ plan, block }: { plan: Plan; block: Block }): ReactNode {
  const save = useSave();
  const { uid } = useWorkspace();
  const drills = useTable('drills');
  const readTables = useReadTables();
  const names = namesIn(useAttendance(plan.id).athletes);
  const [choosingFor, setChoosingFor] = useState<Station | null>(null);
  const { title, drillId, stations } = block;

  const change = (values: Partial<Block>, first: RecordChange[] = []): boolean =>
    save([...first, updateBlock(plan.id, block.id, values)], plan.ownerId);

  if (!stations) {
    return (
      <Button
        label="Split into stations"
        icon="grid"
        onPress={() => change(splitIntoStations(block, drills.get(drillId ?? '')))}
      />
    );
  }

  const changeStation = ({ id }: Station, values: Partial<Station>, first?: RecordChange[]): boolean =>
    change(
      { stations: stations.map((station) => (station.id === id ? { ...station, ...values } : station)) },
      first,
    );

  function remove(message: string, values: Partial<Block>): void {
    if (change(values)) showUndo(message, () => change({ title, drillId, stations }));
  }

  function link(station: Station, drill: LibraryDrill): void {
    const linked = linkDrill(drill, plan, uid, readTables().drills);
    const before = drills.get(station.drillId ?? '');
    changeStation(
      station,
      { drillId: linked.drillId, title: titleWithDrill(station.title, before, drill) },
      linked.changes,
    );
  }

  const headcount = names.length || plan.playerCount;
  return (
    <Section
      title="Stations"
      action={
        <Button
          label="Remove stations"
          variant="quiet"
          onPress={() => remove('Stations removed', mergeStations(block))}
        />
      }
    >
      <Text color="textSoft">
        {formatRotations(block.minutes, stations.length)}. Athletes who are IN are split evenly into{' '}
        {stations.length} groups.
      </Text>
      {names.length > 0 && <Groups names={names} count={stations.length} />}
      {stations.map((station, index) => (
        <StationFields
          key={station.id}
          station={station}
          number={index + 1}
          drill={drills.get(station.drillId ?? '')}
          onChange={(values) => changeStation(station, values)}
          onChooseDrill={() => setChoosingFor(station)}
          onRemove={
            stations.length > LIMITS.minStations
              ? () => remove('Station removed', { stations: stations.filter((other) => other !== station) })
              : undefined
          }
        />
      ))}
      {stations.length < LIMITS.maxStations ? (
        <Button
          label="Add station"
          icon="plus"
          onPress={() => change({ stations: [...stations, newStation()] })}
        />
      ) : (
        <Text variant="small" centered>
          A block holds at most {LIMITS.maxStations} stations.
        </Text>
      )}
      {choosingFor && (
        <DrillPickerSheet
          plan={{ ...plan, playerCount: headcount && Math.ceil(headcount / stations.length) }}
          onPick={(drill) => link(choosingFor, drill)}
          onClose={() => setChoosingFor(null)}
        />
      )}
    </Section>
  );
}
