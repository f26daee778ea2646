import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/team/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Athlete, RosterGroup } from '@/types/records';
import { joinFacts } from '@/utils/format';
import { percentIn, type Tally } from '@/utils/team/season-attendance';

interface Props {
  athlete: Athlete;
  groups?: readonly RosterGroup[];
  tally?: Tally;
  onPress: () => void;
}

export function AthleteRow({
  athlete: { name, jersey, position },
  groups = [],
  tally,
  onPress,
}: Props): ReactNode {
  const trailing = (
    <>
      {tally && (
        <View style={styles.tally}>
          <Text variant="strong">{`${percentIn([tally])}%`}</Text>
          <Text variant="small">{`${tally.in} of ${tally.in + tally.out}`}</Text>
        </View>
      )}
      <Icon name="chevron-right" color="textFaint" />
    </>
  );
  return (
    <Tappable testID="athlete-row" onPress={onPress}>
      <ListRow
        leading={<Avatar name={name} jersey={jersey} />}
        title={name}
        subtitle={joinFacts(position, groups.map((group) => group.name).join(', '))}
        trailing={trailing}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({ tally: { alignItems: 'flex-end' } });
