import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack, StackScreen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showNotice } from '@/hooks/notices';
import { useSave } from '@/hooks/use-save';
import { useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';
import { inEdits } from '@/utils/edits/changes';
import { copyAsOwn, groupRefused, type RefusedWork } from '@/utils/edits/refused-edits';

function RefusedCard({ work }: { work: RefusedWork }): ReactNode {
  const { uid, forget } = useWorkspace();
  const save = useSave();
  const copies = copyAsOwn(
    work,
    uid,
    useWorkspaceState((state) => state.tables),
  );
  const [isDiscarding, setIsDiscarding] = useState(false);

  function saveCopy(): void {
    if (!inEdits(copies).every((changes) => save(changes, uid))) return;
    forget(work.entries);
    showNotice('Saved as your own copy');
  }

  return (
    <Card>
      <Text variant="title">{work.title}</Text>
      <Text color="textSoft">{work.reason}</Text>
      <Row wrap>
        {copies.length > 0 && <Button fill label="Save as my copy" icon="copy" onPress={saveCopy} />}
        <Button fill label="Discard" variant="danger" onPress={() => setIsDiscarding(true)} />
      </Row>
      {isDiscarding && (
        <ConfirmDialog
          title="Discard these edits?"
          message="They exist only on this device."
          confirmLabel="Discard"
          onConfirm={() => forget(work.entries)}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}

export function UnsyncedScreen(): ReactNode {
  const refused = groupRefused(useWorkspaceState((state) => state.refused));
  return (
    <StackScreen title="Couldn't sync" parent="/">
      {refused.length === 0 ? (
        <EmptyState icon="check-circle" title="All clear" message="No edit is waiting for your decision.">
          <Button label="Done" variant="primary" onPress={() => goBack('/')} />
        </EmptyState>
      ) : (
        <Text color="textSoft">
          The server turned these edits down. They stay on this device until you decide.
        </Text>
      )}
      {refused.map((work) => (
        <RefusedCard key={work.key} work={work} />
      ))}
    </StackScreen>
  );
}
