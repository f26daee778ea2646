import { type ComponentProps, type ReactNode, useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { ACCOUNT_LIMITS } from '@/types/account';

type Props = ComponentProps<typeof TextField>;

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField(props: Omit<Props, 'label'>): ReactNode {
  return <TextField label="Email" inputMode="email" autoComplete="email" {...AS_TYPED} {...props} />;
}

/** It can be shown, which catches a typo better than asking for it twice. */
export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      hint={isNew ? `At least ${ACCOUNT_LIMITS.shortestPassword} characters.` : undefined}
      trailing={
        <IconButton
          label={isShown ? 'Hide password' : 'Show password'}
          icon={isShown ? 'eye-off' : 'eye'}
          variant="quiet"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...AS_TYPED}
      {...props}
    />
  );
}
