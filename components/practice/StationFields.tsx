import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiagramView } from '@/components/diagram/DiagramView';
import { Button, IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/List';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LiveTextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import type { Station } from '@/types/plan';
import type { Drill } from '@/types/records';
import { drillName } from '@/utils/drill/new-drill';
import { inOrder } from '@/utils/edits/ordered-items';

interface Props {
  station: Station;
  number: number;
  drill: Drill | undefined;
  onChange: (values: Partial<Station>) => void;
  onChooseDrill: () => void;
  /** Left out when the block has the fewest stations that it can. */
  onRemove?: () => void;
}

export function StationFields({
  station,
  number,
  drill,
  onChange,
  onChooseDrill,
  onRemove,
}: Props): ReactNode {
  const field = (name: 'title' | 'coach' | 'area', label: string, placeholder: string): ReactNode => (
    <LiveTextField
      label={label}
      placeholder={placeholder}
      maxLength={LIMITS.titleLength}
      value={station[name]}
      onChange={(text) => onChange({ [name]: text })}
    />
  );
  return (
    <Column role="group" aria-label={`Station ${number}`} gap="snug" style={styles.frame}>
      <Row>
        <Column fill>
          <Text variant="title">Station {number}</Text>
        </Column>
        {onRemove && (
          <IconButton label={`Remove station ${number}`} icon="trash-2" variant="quiet" onPress={onRemove} />
        )}
      </Row>
      {drill ? (
        <ListRow
          standalone
          title={drillName(drill)}
          subtitle="Change drill"
          leading={
            <View aria-hidden>
              <DiagramView
                court={drill.court}
                step={inOrder(drill.steps)[0]}
                maxWidth={TOUCH_TARGET}
                maxHeight={TOUCH_TARGET}
              />
            </View>
          }
          trailing={
            <IconButton
              label="Unlink drill"
              icon="x"
              variant="quiet"
              onPress={() => onChange({ drillId: null })}
            />
          }
          onPress={onChooseDrill}
        />
      ) : (
        <Button label="Choose a drill" icon="plus" onPress={onChooseDrill} />
      )}
      {field('title', 'Title', `Station ${number}`)}
      <Row top>
        <Column fill>{field('coach', 'Coach', 'Who runs it')}</Column>
        <Column fill>{field('area', 'Area', 'Where it is')}</Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.md, borderRadius: radius.group, borderWidth: 1, borderColor: colors.border },
});
