import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { AI_LIMITS } from '@/constants/ai';
import type { Allowance } from '@/types/ai';

export function AllowanceNote({ left, resetTime }: Allowance): ReactNode {
  const total = `${AI_LIMITS.requestsPerDay} AI requests`;
  return (
    <Text variant="small" centered>
      {`${left === undefined ? `${total} a day` : `${left} of ${total} left`} · resets at ${resetTime}`}
    </Text>
  );
}
