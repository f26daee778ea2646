import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DiagramLegend } from '@/components/diagram/DiagramLegend';
import { DiagramView } from '@/components/diagram/DiagramView';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useViewSize } from '@/components/ui/use-view-size';
import type { DrillFields } from '@/types/drill';
import { drawnSteps } from '@/utils/practice/drawn-steps';

interface Props {
  drill: DrillFields;
  diagramHeight: number;
}

/** What to say and what to show. The step buttons flank the diagram, to leave its height to the countdown. */
export const DrillAtAGlance = memo(function DrillAtAGlance({ drill, diagramHeight }: Props): ReactNode {
  const [chosen, setChosen] = useState(0);
  const [{ width }, measuredViewProps] = useViewSize();
  const steps = drawnSteps(drill);
  const index = Math.min(chosen, steps.length - 1);
  const step = steps[index];
  const hasPages = steps.length > 1;
  const position = `Step ${index + 1} of ${steps.length}`;
  return (
    <Column gap="snug">
      <Column gap="xs">
        {drill.coachingPoints.map((point, place) => (
          <Row key={place} top>
            <Text aria-hidden variant="title" color="accent">
              •
            </Text>
            <Column fill>
              <Text variant="title">{point}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      {step && (
        <Column gap="sm">
          <Row gap="xs">
            {hasPages && (
              <IconButton
                label="Previous step"
                icon="chevron-left"
                disabled={index === 0}
                onPress={() => setChosen(index - 1)}
              />
            )}
            <Column fill style={styles.centered} {...measuredViewProps}>
              <DiagramView
                court={drill.court}
                step={step}
                maxWidth={width}
                maxHeight={diagramHeight}
                mayTurn
                label={position}
              />
            </Column>
            {hasPages && (
              <IconButton
                label="Next step"
                icon="chevron-right"
                disabled={index === steps.length - 1}
                onPress={() => setChosen(index + 1)}
              />
            )}
          </Row>
          <Column gap="xs" style={styles.centered}>
            <Text centered aria-live="polite">
              {hasPages && <Text variant="caption">{position} ·&ensp;</Text>}
              {step.caption}
            </Text>
            <DiagramLegend surface={drill.court.surface} steps={steps} />
          </Column>
        </Column>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
