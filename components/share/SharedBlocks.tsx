import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { StepPager } from '@/components/drill/StepPager';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { blockKindColors, colors, space } from '@/constants/theme';
import type { SharedPlan } from '@/types/share-public';
import { blockViews, type DrillView } from '@/utils/share/plan-view';
import { VIEWER_WORDS } from '@/utils/share/trouble';

function SharedDrill({ drill }: { drill: DrillView }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { name, description, coachingPoints, equipment, court, steps } = drill;
  return (
    <>
      {name ? <Text color="textSoft">{name}</Text> : null}
      {steps.length > 0 && <StepPager key={steps.length} court={court} steps={steps} />}
      {drill.hasInstructions && (
        <Button
          label="How it works"
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          variant="quiet"
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
      {isOpen && (
        <Column gap="sm">
          {description ? <Text color="textSoft">{description}</Text> : null}
          {coachingPoints.map((point, index) => (
            <Row key={index} top>
              <Text aria-hidden color="accent">
                •
              </Text>
              <Column fill>
                <Text>{point}</Text>
              </Column>
            </Row>
          ))}
          {equipment.length > 0 && <Text variant="small">Equipment: {equipment.join(', ')}</Text>}
        </Column>
      )}
    </>
  );
}

export const SharedBlocks = memo(function SharedBlocks({ plan }: { plan: SharedPlan }): ReactNode {
  return (
    <Section title="The plan">
      {plan.blocks.length === 0 && <Text color="textSoft">{VIEWER_WORDS.noBlocks}</Text>}
      {blockViews(plan).map(({ time, title, kind, facts, notes, drill, stations }, index) => (
        <Card key={index} role="article">
          <Column gap="xs">
            <Row wrap style={styles.facts}>
              <Text variant="strong" style={{ color: blockKindColors[kind] }}>
                {time}
              </Text>
              <Text variant="small">{facts}</Text>
            </Row>
            <Text variant="title" role="heading" aria-level={3}>
              {title}
            </Text>
          </Column>
          {notes ? <Text>{notes}</Text> : null}
          {drill && <SharedDrill drill={drill} />}
          {stations.map((station) => (
            <Column key={station.label} gap="snug" style={styles.station}>
              <Column gap="xs">
                <Text variant="caption">{station.label}</Text>
                {station.title ? <Text variant="strong">{station.title}</Text> : null}
              </Column>
              {station.drill && <SharedDrill drill={station.drill} />}
            </Column>
          ))}
        </Card>
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({
  facts: { justifyContent: 'space-between' },
  station: { paddingTop: space.snug, borderTopWidth: 1, borderTopColor: colors.border },
});
