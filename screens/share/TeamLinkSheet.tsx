import { type ReactNode, useMemo, useState } from 'react';
import { QrCard } from '@/components/share/QrCard';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/hooks/share-text';
import { feedAddress, viewerAddress } from '@/hooks/share/addresses';
import { useTeamLink } from '@/hooks/share/use-sharing';
import { useRecord, useRecords } from '@/hooks/use-records';
import { useWorkspace } from '@/hooks/use-workspace';
import { Disclosure } from '@/screens/share/Disclosure';
import { SharingSheet } from '@/screens/share/SharingSheet';
import { LinkGroupsSheet } from '@/screens/team/LinkGroupsSheet';
import type { Season } from '@/types/records';
import type { TeamLink } from '@/types/sharing';
import { formatDate } from '@/utils/format';
import { teamPath } from '@/utils/share/addresses';
import { hasSeasonEnded } from '@/utils/share/expiry';
import { teamInvitation } from '@/utils/share/invitations';

const SHOWN = [
  "The season's name and sport, and its upcoming practices and competitions with your notes to families",
  'The blocks, notes, drills and diagrams of plans marked Ready or Done',
];
const HIDDEN =
  "Drafts' blocks, other events, location notes and everyone's IN or OUT stay private. The calendar holds no athletes' names or notes.";

function LinkCard({ link, season }: { link: TeamLink; season: Season }): ReactNode {
  const address = viewerAddress(teamPath(link.token));
  return (
    <Column gap="snug">
      <Text variant="title" centered>
        {season.name}
      </Text>
      <QrCard address={address} footnote={`Works through ${formatDate(season.endDate)}`} />
      <Button label="Copy link" icon="link" onPress={() => void copyText('Link', address)} />
      <Button
        label="Copy calendar address"
        icon="calendar"
        onPress={() => void copyText('Calendar address', feedAddress(link.calendarToken))}
      />
    </Column>
  );
}

export function TeamLinkSheet({ seasonId, onClose }: { seasonId: string; onClose: () => void }): ReactNode {
  const { uid } = useWorkspace();
  const season = useRecord('seasons', seasonId);
  const sharing = useTeamLink(seasonId);
  const [openedAt] = useState(Date.now);
  const [isLinking, setIsLinking] = useState(false);
  const plans = useRecords('plans');
  // A plan may link other groups than its season does, and their names are published too.
  const rosterGroupIds = useMemo(() => {
    const linkers = [season, ...plans.filter((plan) => plan.seasonId === seasonId)];
    return [...new Set(linkers.flatMap((record) => record?.rosterGroupIds ?? []))];
  }, [season, plans, seasonId]);
  if (!season) return null;

  const hasEnded = hasSeasonEnded(season, openedAt);
  const link = hasEnded ? null : (sharing.grant ?? null);
  return (
    <SharingSheet
      title="Team link"
      noun="link"
      sharing={sharing}
      pitch="Send one link for the whole season. Anyone who has it can see the schedule, answer IN or OUT and add the dates to their calendar."
      obstacle={
        season.ownerId === uid
          ? hasEnded && 'This season has ended, and a team link ends with its season.'
          : "Only the season's owner can share it."
      }
      shared={
        link && {
          invitation: teamInvitation(season, viewerAddress(teamPath(link.token))),
          view: <LinkCard link={link} season={season} />,
        }
      }
      onClose={onClose}
    >
      <Disclosure
        subject="season"
        rosterGroupIds={rosterGroupIds}
        shown={SHOWN}
        hidden={HIDDEN}
        onLinkRosterGroup={() => setIsLinking(true)}
      />
      {isLinking && <LinkGroupsSheet seasonId={seasonId} onClose={() => setIsLinking(false)} />}
    </SharingSheet>
  );
}
