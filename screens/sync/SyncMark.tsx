import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { type ColorName, Text } from '@/components/ui/Text';
import { useNewRelease } from '@/hooks/use-new-release';
import { useWorkspaceState } from '@/hooks/use-workspace';

const MARKS = {
  saved: { words: 'Saved', icon: 'check', color: 'textFaint' },
  syncing: { words: 'Syncing', icon: 'refresh-cw', color: 'textFaint' },
  offline: { words: 'Offline', icon: 'cloud-off', color: 'textSoft' },
  queued: { words: 'Saved offline', icon: 'cloud-off', color: 'textSoft' },
  full: { words: 'Not saved yet', icon: 'alert-circle', color: 'bad' },
} satisfies Record<string, { words: string; icon: IconName; color: ColorName }>;

function useSyncStatus(): keyof typeof MARKS {
  return useWorkspaceState(({ isOnline, unsentCount, isStorageFull }) => {
    if (unsentCount === 0) return isOnline ? 'saved' : 'offline';
    if (isStorageFull) return 'full';
    return isOnline ? 'syncing' : 'queued';
  });
}

/** The quiet word on where the coach's edits are. */
export function SyncMark(): ReactNode {
  const { words, icon, color } = MARKS[useSyncStatus()];
  return (
    <Row gap="xs" testID="sync-mark">
      <Icon name={icon} size={12} color={color} />
      <Text variant="small" color={color} numberOfLines={1}>
        {words}
      </Text>
    </Row>
  );
}

/** Shows only when something needs the coach's attention. */
export function SyncTrouble(): ReactNode {
  const hasRefused = useWorkspaceState(({ refused }) => refused.length > 0);
  const { switchOver } = useNewRelease();
  if (useSyncStatus() === 'full') {
    return (
      <Banner
        tone="bad"
        message="This device's storage is full"
        detail="Keep Drillwright open until you're connected, or free some space."
      />
    );
  }
  if (!hasRefused) {
    const reload = switchOver && <Button label="Reload" variant="quiet" onPress={switchOver} />;
    return (
      reload && <Banner tone="accent" icon="download" message="A new version is ready" action={reload} />
    );
  }
  return (
    <Banner
      tone="bad"
      message="Some edits couldn't sync"
      action={<Button label="Review" variant="quiet" onPress={() => router.push('/unsynced')} />}
    />
  );
}
