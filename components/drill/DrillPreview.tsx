import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiagramLegend } from '@/components/diagram/DiagramLegend';
import { DiagramView } from '@/components/diagram/DiagramView';
import { IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Badge } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { DrillFields } from '@/types/drill';
import { drillFacts } from '@/utils/drill/drill-facts';
import { inOrder } from '@/utils/edits/ordered-items';

const DIAGRAM_HEIGHT = 320;

function StepPager({ drill }: { drill: DrillFields }): ReactNode {
  const [index, setIndex] = useState(0);
  const [width, setWidth] = useState(0);
  const steps = inOrder(drill.steps);
  const step = steps[index];
  const position = `Step ${index + 1} of ${steps.length || 1}`;
  const hasPages = steps.length > 1;
  return (
    <Column gap="snug">
      <View style={styles.centered} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <DiagramView
          court={drill.court}
          step={step}
          maxWidth={width}
          maxHeight={DIAGRAM_HEIGHT}
          mayTurn
          label={position}
        />
      </View>
      <View style={styles.centered}>
        <DiagramLegend surface={drill.court.surface} steps={steps} />
      </View>
      <Row top>
        {hasPages && (
          <IconButton
            label="Previous step"
            icon="chevron-left"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
        )}
        <Column fill gap="xs" aria-live="polite" style={styles.centered}>
          {hasPages && <Text variant="caption">{position}</Text>}
          <Text centered>{step?.caption}</Text>
        </Column>
        {hasPages && (
          <IconButton
            label="Next step"
            icon="chevron-right"
            disabled={index >= steps.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        )}
      </Row>
    </Column>
  );
}

/** A short opening such as "Set-up:" stands out. */
function Paragraph({ words }: { words: string }): ReactNode {
  const lead = /^[^:.\n]{1,16}:(?= )/.exec(words)?.[0] ?? '';
  return (
    <Text color="textSoft">
      <Text variant="strong">{lead}</Text>
      {words.slice(lead.length)}
    </Text>
  );
}

function Bullets({ title, items }: { title: string; items: readonly string[] }): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map((item, index) => (
        <Row key={index} top>
          <Text aria-hidden color="accent">
            •
          </Text>
          <Column fill>
            <Text>{item}</Text>
          </Column>
        </Row>
      ))}
    </Section>
  );
}

/** A whole drill, to read. */
export function DrillPreview({ drill }: { drill: DrillFields }): ReactNode {
  return (
    <>
      <Row wrap gap="xs">
        {drillFacts(drill).map((fact) => (
          <Badge key={fact} label={fact} />
        ))}
      </Row>
      <StepPager drill={drill} />
      {drill.description !== '' && (
        <Section title="Description">
          {drill.description.split(/\n{2,}/).map((words, index) => (
            <Paragraph key={index} words={words} />
          ))}
        </Section>
      )}
      <Bullets title="Coaching points" items={drill.coachingPoints} />
      <Bullets title="Equipment" items={drill.equipment} />
      <Row wrap gap="xs">
        {[drill.sport, ...drill.tags].map((tag, index) => (
          <Badge key={index} label={tag} tone="accent" />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
