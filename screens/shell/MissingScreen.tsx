import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';

/** For an address that leads nowhere, or to a record that is gone. `what` is "page", "plan" and so on. */
export function MissingScreen({ what = 'page', parent = '/' }: { what?: string; parent?: Href }): ReactNode {
  return (
    <StackScreen title="Not found" parent={parent}>
      <EmptyState
        icon="compass"
        title={`No such ${what}`}
        message="It may have been deleted, or it's no longer shared with you."
      >
        <Button label="Go back" variant="primary" onPress={() => router.dismissTo(parent)} />
      </EmptyState>
    </StackScreen>
  );
}
