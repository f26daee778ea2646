import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { type IconName, IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { SharedPlan } from '@/types/share-public';
import { joinFacts } from '@/utils/format';
import type { SlotView } from '@/utils/share/plan-view';

function Fact({ icon, title, detail }: { icon: IconName; title: string; detail: string }): ReactNode {
  return (
    <Row gap="snug">
      <IconTile name={icon} />
      <Column fill gap="none">
        <Text variant="title">{title}</Text>
        {detail ? (
          <Text selectable color="textSoft">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function WhenAndWhere({ plan, view }: { plan: SharedPlan; view: SlotView }): ReactNode {
  return (
    <Card hero featured={!plan.cancelled}>
      <Column gap="xs">
        <Text variant="label" color="accent">
          {joinFacts(!plan.cancelled && view.daysAway, plan.sport)}
        </Text>
        <Text
          variant="sheet"
          color={plan.cancelled ? 'textSoft' : 'text'}
          style={plan.cancelled && styles.canceled}
        >
          {plan.title}
        </Text>
      </Column>
      <Fact icon="calendar" title={view.day} detail={view.hours} />
      {view.place ? <Fact icon="map-pin" title={view.place} detail={plan.location.address} /> : null}
      {view.change && <Banner tone="caution" {...view.change} />}
    </Card>
  );
}

const styles = StyleSheet.create({ canceled: { textDecorationLine: 'line-through' } });
