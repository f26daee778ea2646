import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiagramView } from '@/components/diagram/DiagramView';
import { GroupDisc } from '@/components/practice/GroupDisc';
import { ListGroup } from '@/components/ui/List';
import { Column } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Station } from '@/types/plan';
import type { Drill, Tables } from '@/types/records';
import { drawnSteps } from '@/utils/practice/drawn-steps';
import { dealIntoGroups, groupAt, stationFacts, stationTitle } from '@/utils/practice/stations';

interface Props {
  stations: readonly Station[];
  rotation: number;
  /** Names, in dealing order. */
  lineup: readonly string[];
  drills: Tables['drills'];
  onOpen: (drill: Drill) => void;
}

/** Who is at which station in this rotation. */
export function StationBoard({ stations, rotation, lineup, drills, onOpen }: Props): ReactNode {
  const groups = dealIntoGroups(lineup, stations.length);
  return (
    <ListGroup>
      {stations.map((station, index) => {
        const group = groupAt(index, rotation, stations.length);
        const drill = drills.get(station.drillId ?? '');
        const step = drill && drawnSteps(drill)[0];
        const [facts, names] = [stationFacts(station), groups[group]!.join(', ')];
        const content = (
          <View testID="station" style={styles.row}>
            <GroupDisc group={group} />
            <Column fill gap="none">
              <Text variant="title" numberOfLines={2}>
                {stationTitle(station, index)}
              </Text>
              {facts !== '' && (
                <Text variant="small" color="accent" numberOfLines={2}>
                  {facts}
                </Text>
              )}
              {names !== '' && <Text>{names}</Text>}
            </Column>
            {drill && step && (
              <DiagramView court={drill.court} step={step} maxWidth={space.huge} maxHeight={space.huge} />
            )}
          </View>
        );
        return drill ? (
          <Tappable key={station.id} onPress={() => onOpen(drill)}>
            {content}
          </Tappable>
        ) : (
          <View key={station.id}>{content}</View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.snug, padding: space.snug },
});
