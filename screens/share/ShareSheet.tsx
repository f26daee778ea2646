import { type ReactNode, useState } from 'react';
import { QrCard } from '@/components/share/QrCard';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { copyText } from '@/hooks/share-text';
import { viewerAddress } from '@/hooks/share/addresses';
import { useShareCode } from '@/hooks/share/use-sharing';
import { useRecord, useTable } from '@/hooks/use-records';
import { useWorkspace } from '@/hooks/use-workspace';
import { Disclosure } from '@/screens/share/Disclosure';
import { SharingSheet } from '@/screens/share/SharingSheet';
import { LinkGroupsSheet } from '@/screens/team/LinkGroupsSheet';
import { formatDate } from '@/utils/format';
import { placeOf } from '@/utils/season/wording';
import { codePath } from '@/utils/share/addresses';
import { hasCodeEnded, lastDayOfCode } from '@/utils/share/expiry';
import { planInvitation } from '@/utils/share/invitations';

const SHOWN = [
  'The title, sport, date, time and place, and your note to families',
  'Every block with its notes, drills and diagrams',
];
const HIDDEN = "Location notes, station coaches, analysis, wrap-up and everyone's IN or OUT stay private.";

function CodeCard({ code, lastDay }: { code: string; lastDay: string }): ReactNode {
  const address = viewerAddress(codePath(code));
  return (
    <Column gap="snug">
      <QrCard address={address} code={code} footnote={`Works through ${formatDate(lastDay)}`} />
      <Row wrap gap="snug">
        <Button fill label="Copy code" icon="copy" onPress={() => void copyText('Code', code)} />
        <Button fill label="Copy link" icon="link" onPress={() => void copyText('Link', address)} />
      </Row>
    </Column>
  );
}

export function ShareSheet({ planId, onClose }: { planId: string; onClose: () => void }): ReactNode {
  const { uid } = useWorkspace();
  const plan = useRecord('plans', planId);
  const locations = useTable('locations');
  const sharing = useShareCode(planId);
  const [openedAt] = useState(Date.now);
  const [isLinking, setIsLinking] = useState(false);
  if (!plan) return null;

  const grant = sharing.grant && !hasCodeEnded(sharing.grant, plan, openedAt) ? sharing.grant : null;
  return (
    <SharingSheet
      title="Share plan"
      noun="code"
      sharing={sharing}
      pitch="Anyone with the code can read this plan on their phone, with no account or app. They always see your latest changes."
      obstacle={plan.ownerId !== uid && "Only the plan's owner can share it."}
      shared={
        grant && {
          invitation: planInvitation(
            plan,
            placeOf(plan, locations),
            grant.code,
            viewerAddress(codePath(grant.code)),
          ),
          view: <CodeCard code={grant.code} lastDay={lastDayOfCode(grant, plan)} />,
        }
      }
      onClose={onClose}
    >
      <Disclosure
        subject="plan"
        rosterGroupIds={plan.rosterGroupIds}
        shown={SHOWN}
        hidden={HIDDEN}
        onLinkRosterGroup={() => setIsLinking(true)}
      />
      {isLinking && (
        <LinkGroupsSheet plan={plan} seasonId={plan.seasonId} onClose={() => setIsLinking(false)} />
      )}
    </SharingSheet>
  );
}
