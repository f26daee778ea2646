import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { FieldProps } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { LiveTextField } from '@/components/ui/TextField';

interface Props extends FieldProps<string> {
  title: string;
  placeholder?: string;
  maxLength: number;
  doneLabel: string;
  onDone: () => void;
  onClose: () => void;
}

/** Asks for one line of text, which is saved as it is typed. */
export function TextSheet({ title, doneLabel, onDone, onClose, ...field }: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={doneLabel} variant="primary" onPress={onDone} />}
    >
      <LiveTextField {...field} hideLabel autoFocus enterKeyHint="done" onSubmit={onDone} />
    </Sheet>
  );
}
