import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Status';
import type { Allowance } from '@/types/ai';
import type { CallError } from '@/utils/call-error';

interface Props {
  error: Pick<CallError, 'reason' | 'message'>;
  allowance: Allowance;
}

export function RequestFailure({
  error: { reason, message },
  allowance: { left, resetTime },
}: Props): ReactNode {
  if (reason === 'offline')
    return <Banner tone="caution" icon="wifi-off" message={message} detail="AI needs a connection." />;
  if (reason !== 'limit') return <Banner tone="bad" message={message} />;
  const whose = left ? 'The limit that all coaches share' : 'Yours';
  return <Banner tone="caution" icon="clock" message={message} detail={`${whose} resets at ${resetTime}.`} />;
}
