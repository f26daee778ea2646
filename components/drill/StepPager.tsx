import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiagramLegend } from '@/components/diagram/DiagramLegend';
import { DiagramView } from '@/components/diagram/DiagramView';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useViewSize } from '@/components/ui/use-view-size';
import type { Court, Step } from '@/types/drill';

const DIAGRAM_HEIGHT = 320;

interface Props {
  court: Court;
  /** In order. */
  steps: readonly Pick<Step, 'objects' | 'lines' | 'caption'>[];
}

/** A diagram, one step at a time, with its legend and caption. */
export function StepPager({ court, steps }: Props): ReactNode {
  const [page, setPage] = useState(0);
  const [{ width }, measuredViewProps] = useViewSize();
  const index = Math.max(0, Math.min(page, steps.length - 1));
  const step = steps[index];
  const position = `Step ${index + 1} of ${steps.length || 1}`;
  const hasPages = steps.length > 1;
  return (
    <Column gap="snug">
      <View style={styles.centered} {...measuredViewProps}>
        <DiagramView
          court={court}
          step={step}
          maxWidth={width}
          maxHeight={DIAGRAM_HEIGHT}
          mayTurn
          label={position}
        />
      </View>
      <View style={styles.centered}>
        <DiagramLegend surface={court.surface} steps={steps} />
      </View>
      <Row top>
        {hasPages && (
          <IconButton
            label="Previous step"
            icon="chevron-left"
            disabled={index === 0}
            onPress={() => setPage(index - 1)}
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
            onPress={() => setPage(index + 1)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
