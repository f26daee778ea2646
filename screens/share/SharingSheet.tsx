import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Spinner } from '@/components/ui/Progress';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { MESSAGES } from '@/constants/messages';
import { shareMessage } from '@/hooks/share-text';
import type { Sharing } from '@/hooks/share/use-sharing';
import { useIsOnline } from '@/hooks/use-workspace';

const CHANGES = {
  replace: {
    verb: 'Regenerate',
    icon: 'refresh-cw',
    variant: 'secondary',
    then: 'Families will need the new one.',
  },
  revoke: { verb: 'Revoke', icon: 'slash', variant: 'danger', then: 'You can generate a new one later.' },
} as const;

interface Props {
  title: string;
  noun: 'code' | 'link';
  sharing: Sharing<unknown>;
  /** Shown until there is a code or link. */
  pitch: string;
  /** Why none can be made. */
  obstacle: string | false;
  /** The ready message, and the card and buttons that show the code or link. Null while there is none. */
  shared: { invitation: string; view: ReactNode } | null;
  onClose: () => void;
  children: ReactNode;
}

/** What the Share sheet and the team link's sheet have in common. */
export function SharingSheet({
  title,
  noun,
  sharing,
  pitch,
  obstacle,
  shared,
  onClose,
  children,
}: Props): ReactNode {
  const { grant, busyWith, error, run } = sharing;
  const isOnline = useIsOnline();
  const [asking, setAsking] = useState<keyof typeof CHANGES | null>(null);
  const problem = error?.message ?? (isOnline ? null : MESSAGES.offline);
  const offlineDetail = shared
    ? `Families see your latest changes once you're connected.`
    : `Generating a ${noun} needs a connection.`;

  const footer = (
    <>
      {problem ? (
        <Banner
          tone={error ? 'bad' : 'caution'}
          message={problem}
          {...(problem === MESSAGES.offline && {
            icon: 'wifi-off',
            detail: error && shared ? `Changing the ${noun} needs a connection.` : offlineDetail,
          })}
        />
      ) : null}
      {shared ? (
        <Button
          label="Send to families"
          icon="send"
          variant="primary"
          disabled={busyWith !== null}
          onPress={() => void shareMessage(shared.invitation)}
        />
      ) : (
        <Button
          label={`Generate ${noun}`}
          variant="primary"
          disabled={Boolean(obstacle)}
          busy={busyWith !== null}
          onPress={() => run('create')}
        />
      )}
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {obstacle ? <Banner message={obstacle} /> : null}
      {shared?.view ??
        (grant === undefined && isOnline ? (
          <Spinner label={`Looking for a ${noun}`} />
        ) : (
          <Text color="textSoft">{pitch}</Text>
        ))}
      {children}
      {shared && (
        <Row wrap gap="snug">
          {(['replace', 'revoke'] as const).map((action) => (
            <Button
              key={action}
              fill
              label={CHANGES[action].verb}
              icon={CHANGES[action].icon}
              variant={CHANGES[action].variant}
              busy={busyWith === action}
              disabled={busyWith !== null}
              onPress={() => setAsking(action)}
            />
          ))}
        </Row>
      )}
      {asking && (
        <ConfirmDialog
          title={`${CHANGES[asking].verb} the ${noun}?`}
          message={`The current ${noun === 'link' ? 'link and its calendar stop' : 'code stops'} working at once. ${CHANGES[asking].then} Answers already given are kept.`}
          confirmLabel={`${CHANGES[asking].verb} ${noun}`}
          onCancel={() => setAsking(null)}
          onConfirm={() => {
            setAsking(null);
            run(asking);
          }}
        />
      )}
    </Sheet>
  );
}
