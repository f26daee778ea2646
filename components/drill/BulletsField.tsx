import { type ReactNode, useState } from 'react';
import type { FieldProps } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { bulletsText, readBullets } from '@/utils/drill/bullets';

interface Props extends FieldProps<string[]> {
  placeholder: string;
  maxLength: number;
}

/** A list typed one entry to a line. What is past a limit stays on screen, with a message. */
export function BulletsField({ value, onChange, maxLength, ...props }: Props): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const problem = typed === null ? undefined : readBullets(typed, maxLength).problem;
  return (
    <TextField
      {...props}
      multiline
      value={typed ?? bulletsText(value)}
      onChange={(text) => {
        setTyped(text);
        onChange(readBullets(text, maxLength).entries);
      }}
      onBlur={() => !problem && setTyped(null)}
      error={problem}
    />
  );
}
