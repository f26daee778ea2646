import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { tagsSchema } from '@/types/fields';
import { capitalize } from '@/utils/format';
import { toggled } from '@/utils/lists';

/** Suggested tags to tap, and room for the coach's own. Tags are kept in lower case. */
export function TagsField({
  value,
  onChange,
  suggestions,
  ...frame
}: FieldProps<string[]> & { suggestions: readonly string[] }): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const typedTags = (typed ?? '').split(',').map((tag) => tag.trim().toLowerCase());
  const withTyped = tagsSchema.safeParse([...new Set([...value, ...typedTags.filter(Boolean)])]);

  function addTyped(): void {
    if (!withTyped.success) return;
    if (withTyped.data.length > value.length) onChange(withTyped.data);
    setTyped('');
  }

  return (
    <Field {...frame}>
      <Row wrap role="group" aria-label={frame.label}>
        {[...new Set([...suggestions, ...value])].map((tag) => (
          <Chip
            key={tag}
            label={capitalize(tag)}
            chosen={value.includes(tag)}
            onPress={() => onChange(toggled(value, tag))}
          />
        ))}
        {typed === null && <Chip label="Your own" icon="plus" onPress={() => setTyped('')} />}
      </Row>
      {typed !== null && (
        <TextField
          label="New tag"
          hideLabel
          autoFocus
          autoCapitalize="none"
          placeholder="Type a tag"
          value={typed}
          onChange={setTyped}
          onSubmit={addTyped}
          onBlur={addTyped}
          error={withTyped.error?.issues[0]?.message}
          trailing={<IconButton label="Add tag" icon="plus" variant="quiet" onPress={addTyped} />}
        />
      )}
    </Field>
  );
}
