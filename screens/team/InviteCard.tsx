import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Spinner } from '@/components/ui/Progress';
import { Column, Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { MESSAGES } from '@/constants/messages';
import { fontSize, space } from '@/constants/theme';
import { copyText, shareMessage } from '@/hooks/share-text';
import { useInviteCode } from '@/hooks/team/use-invite-code';
import { useIsOnline } from '@/hooks/use-workspace';
import type { CoachGroup } from '@/types/group';

export function InviteCard({ group }: { group: CoachGroup }): ReactNode {
  const code = useInviteCode(group);
  const isOnline = useIsOnline();

  if (group.memberIds.length >= LIMITS.coachesPerGroup) {
    return (
      <Banner
        message="This group is full"
        detail={`A group holds at most ${LIMITS.coachesPerGroup} coaches.`}
      />
    );
  }
  if (!code) {
    return isOnline ? (
      <Spinner label="Fetching the invite code" />
    ) : (
      <Banner
        icon="cloud-off"
        message={MESSAGES.offline}
        detail="The invite code shows when you're connected."
      />
    );
  }

  const invitation = `Join “${group.name}” in Drillwright. Open Connect, then Coaches, tap “Join with a code” and enter ${code}`;
  return (
    <Card hero featured>
      <Column gap="sm">
        <Text variant="heading" centered>
          Invite code
        </Text>
        <Text
          testID="invite-code"
          variant="figure"
          selectable
          centered
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="small" centered>
          Any coach with this code can join, so send it only to your staff.
        </Text>
      </Column>
      <Row gap="snug">
        <Button
          fill
          label="Send invite"
          icon="send"
          variant="primary"
          onPress={() => shareMessage(invitation)}
        />
        <IconButton label="Copy code" icon="copy" onPress={() => copyText('Code', code)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { fontSize: fontSize.sheet, letterSpacing: space.xs } });
