import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { viewerAddress } from '@/hooks/share/addresses';
import { useAccount } from '@/hooks/use-account';
import { JoinCoachGroupSheet } from '@/screens/team/CoachGroupSheets';
import { INVITE_CODE_LENGTH, isCode, normalizeCode } from '@/utils/codes';
import { codePath, readTypedCode, teamPath } from '@/utils/share/addresses';
import { VIEWER_WORDS } from '@/utils/share/trouble';

export function EnterCodeScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [isJoining, setIsJoining] = useState(false);
  const isSignedIn = useAccount().status === 'signedIn';

  function open(): void {
    const read = readTypedCode(typed);
    if ('code' in read) router.push(codePath(read.code));
    else if ('token' in read) void Linking.openURL(viewerAddress(teamPath(read.token)));
    else if (isSignedIn && isCode(normalizeCode(typed), INVITE_CODE_LENGTH)) setIsJoining(true);
    else setProblem(read.problem);
  }

  return (
    <StackScreen title="Enter code" parent="/">
      <Column gap="sm" style={styles.prompt}>
        <Text variant="sheet">Open a shared plan</Text>
        <Text color="textSoft">{VIEWER_WORDS.codePrompt}</Text>
      </Column>
      <TextField
        label="Share code"
        value={typed}
        error={problem}
        hint="You can also paste the link."
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChange={(text) => {
          setTyped(text);
          setProblem(undefined);
        }}
        onSubmit={open}
      />
      <Button label="Open plan" variant="primary" onPress={open} />
      {isJoining && (
        <JoinCoachGroupSheet initialCode={normalizeCode(typed)} onClose={() => setIsJoining(false)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ prompt: { marginTop: space.md } });
