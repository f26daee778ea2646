import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Status';
import type { CallError } from '@/utils/call-error';

export function Failure({ error, detail }: { error: CallError | null; detail?: string }): ReactNode {
  if (!error) return null;
  return error.reason === 'offline' ? (
    <Banner tone="bad" icon="wifi-off" message={error.message} detail={detail ?? 'Connect and try again.'} />
  ) : (
    <Banner tone="bad" message={error.message} detail={detail} />
  );
}
