import type { ReactNode } from 'react';
import { AiCard } from '@/components/ai/AiCard';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';

export function Waiting({ label, onCancel }: { label: string; onCancel: () => void }): ReactNode {
  return (
    <>
      <AiCard label="AI at work">
        <Spinner label={label} />
        <Text variant="small" centered>
          This takes up to 30 seconds.
        </Text>
      </AiCard>
      <Button label="Cancel" onPress={onCancel} />
    </>
  );
}
