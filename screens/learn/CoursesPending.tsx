import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Progress';
import { MESSAGES } from '@/constants/messages';
import { useIsOnline } from '@/hooks/use-workspace';

export function CoursesPending(): ReactNode {
  return useIsOnline() ? (
    <Spinner label="Fetching the courses" />
  ) : (
    <EmptyState
      icon="wifi-off"
      title={MESSAGES.offline}
      message="Connect once to download the courses. After that they open anywhere."
    />
  );
}
