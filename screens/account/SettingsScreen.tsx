import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ListGroup, ListRow } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { AI_LIMITS } from '@/constants/ai';
import { useLogin } from '@/hooks/account/use-login';
import { useAiAllowance } from '@/hooks/ai/use-ai-allowance';
import { useCoach, useOwnRecords } from '@/hooks/use-records';
import { DeleteAccountSheet } from '@/screens/account/DeleteAccountSheet';
import { ExportRow } from '@/screens/account/ExportRow';
import { PasswordSheet } from '@/screens/account/PasswordSheet';
import { ProfileSheet } from '@/screens/account/ProfileSheet';
import { SignOutDialog } from '@/screens/account/SignOutDialog';
import { SyncMark, SyncTrouble } from '@/screens/sync/SyncMark';
import { countOf, joinFacts } from '@/utils/format';

type Panel = 'profile' | 'password' | 'signOut' | 'delete';

function AllowanceRow(): ReactNode {
  const { left, resetTime } = useAiAllowance();
  const { requestsPerDay } = AI_LIMITS;
  const amount = left === undefined ? `${requestsPerDay} a day` : `${left} of ${requestsPerDay} left today`;
  return <ListRow icon="zap" title="AI requests" subtitle={joinFacts(amount, `resets at ${resetTime}`)} />;
}

export function SettingsScreen(): ReactNode {
  const coach = useCoach();
  const { email, hasPassword } = useLogin();
  const locationCount = useOwnRecords('locations').length;
  const { open } = useLocalSearchParams<{ open?: string }>();
  const [panel, setPanel] = useState<Panel | null>(open === 'delete' ? open : null);
  const passwordTitle = hasPassword ? 'Change password' : 'Set a password';
  const editProfile = (): void => setPanel('profile');

  function close(): void {
    setPanel(null);
    if (open) router.setParams({ open: undefined });
  }

  return (
    <StackScreen title="Settings" subtitle={<SyncMark />} parent="/">
      <SyncTrouble />
      <Section title="Profile">
        <ListGroup>
          <ListRow
            icon="user"
            title="Name"
            subtitle={coach.displayName || 'Add your name'}
            onPress={editProfile}
          />
          <ListRow icon="flag" title="Sport" subtitle={coach.sport} onPress={editProfile} />
          <ListRow
            icon="users"
            title="Default age group"
            subtitle={coach.defaultAgeGroup}
            onPress={editProfile}
          />
        </ListGroup>
      </Section>
      <Section title="Coaching">
        <ListGroup>
          <ListRow
            icon="map-pin"
            title="Locations"
            subtitle={
              locationCount > 0 ? countOf(locationCount, 'location') : 'Add your gyms, rinks and fields'
            }
            onPress={() => router.push('/locations')}
          />
          <AllowanceRow />
        </ListGroup>
      </Section>
      <Section title="Account">
        <ListGroup>
          <ListRow
            icon="lock"
            title={passwordTitle}
            subtitle={hasPassword ? undefined : 'You sign in by email link'}
            onPress={() => setPanel('password')}
          />
          <ListRow icon="log-out" title="Sign out" subtitle={email} onPress={() => setPanel('signOut')} />
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>
          <ExportRow />
          <ListRow
            danger
            icon="trash-2"
            title="Delete account"
            subtitle="Export first if you want a copy"
            onPress={() => setPanel('delete')}
          />
        </ListGroup>
      </Section>

      {panel === 'profile' && <ProfileSheet onClose={close} />}
      {panel === 'password' && <PasswordSheet title={passwordTitle} onClose={close} />}
      {panel === 'signOut' && <SignOutDialog onCancel={close} />}
      {panel === 'delete' && <DeleteAccountSheet onClose={close} />}
    </StackScreen>
  );
}
