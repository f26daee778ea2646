import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Progress';
import { StackScreen } from '@/components/ui/Screen';
import { useLazyModule } from '@/components/ui/use-lazy-module';
import { MESSAGES } from '@/constants/messages';
import type { EditorName, EditorScreen } from '@/screens/shell/EditorScreen';

export function useEditorModule(): UseQueryResult<{ EditorScreen: typeof EditorScreen }> {
  return useLazyModule('EditorScreen', () => import('@/screens/shell/EditorScreen'));
}

/** The import can fail only in a browser that went offline before its service worker was installed. */
export function LazyEditor({ name }: { name: EditorName }): ReactNode {
  const { data: editorModule, isError, refetch } = useEditorModule();
  if (editorModule) return <editorModule.EditorScreen name={name} />;
  if (!isError) return <Spinner label="Opening" />;
  return (
    <StackScreen title="Drillwright" parent="/">
      <EmptyState
        icon="wifi-off"
        title={MESSAGES.offline}
        message="This screen hasn't finished downloading. Connect once, and it then works without a signal."
      >
        <Button label="Try again" variant="primary" onPress={() => void refetch()} />
      </EmptyState>
    </StackScreen>
  );
}
