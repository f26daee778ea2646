import type { ReactNode } from 'react';
import { StepPager } from '@/components/drill/StepPager';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Badge } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { DrillFields } from '@/types/drill';
import { drillFacts } from '@/utils/drill/drill-facts';
import { inOrder } from '@/utils/edits/ordered-items';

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
      <StepPager court={drill.court} steps={inOrder(drill.steps)} />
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
