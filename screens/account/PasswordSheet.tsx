import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useNewPasswordForm } from '@/screens/account/use-new-password-form';

export function PasswordSheet({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  const { fields, saveButton, isDirty } = useNewPasswordForm(onClose);
  return (
    <Sheet title={title} onClose={onClose} hasUnsavedInput={isDirty} footer={saveButton}>
      <Text color="textSoft">Your other devices will ask you to sign in again.</Text>
      {fields}
    </Sheet>
  );
}
