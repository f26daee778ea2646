import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  shown: readonly string[];
  hidden: string;
}

/** Tells the coach what a code or link publishes before they send it. */
export function PublicFacts({ shown, hidden }: Props): ReactNode {
  return (
    <Section title="What families will see">
      <Card>
        {[...shown, hidden].map((fact) => (
          <Row key={fact} top gap="snug">
            <Icon
              size={18}
              {...(fact === hidden ? { name: 'lock', color: 'textSoft' } : { name: 'eye', color: 'accent' })}
            />
            <Column fill>
              <Text variant="small" color={fact === hidden ? 'textSoft' : 'text'}>
                {fact}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
