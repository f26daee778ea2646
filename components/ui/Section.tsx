import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  /** A quiet button beside the heading. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column gap={action ? 'xs' : 'snug'}>
      <Row>
        <Column fill>
          <Text variant="heading">{title}</Text>
        </Column>
        {action}
      </Row>
      <Column gap="snug">{children}</Column>
    </Column>
  );
}
