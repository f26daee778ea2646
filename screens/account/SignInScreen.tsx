import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAccount } from '@/hooks/use-account';
import { useSignIn } from '@/hooks/use-sign-in';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const signIn = useSignIn();
  if (useAccount().status === 'signedIn') return <Redirect href="/" />;
  return (
    <TabScreen title="Drillwright">
      <TextField label="Email" value={email} onChange={setEmail} />
      <TextField
        label="Password"
        secureTextEntry
        value={password}
        onChange={setPassword}
        error={signIn.error?.message}
      />
      <Button label="Sign in" variant="primary" onPress={() => signIn.mutate({ email, password })} />
    </TabScreen>
  );
}
