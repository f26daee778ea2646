import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import type { FieldsForm } from '@/components/ui/use-fields-form';

interface Props<Values> {
  title: string;
  form: FieldsForm<Values>;
  saveLabel?: string;
  /** For both of these, true closes the sheet, and false leaves it open with what was typed. */
  onSave: (values: Values) => boolean;
  onDelete?: () => boolean;
  onClose: () => void;
  busy?: boolean;
  /** For a form that holds a long list, which then does the scrolling. */
  tall?: boolean;
  children: ReactNode;
}

/** A small form with Save, which is disabled while an error shows. */
export function FormSheet<Values>({
  title,
  form,
  saveLabel = 'Save',
  onSave,
  onDelete,
  onClose,
  busy,
  tall,
  children,
}: Props<Values>): ReactNode {
  const footer = (
    <Row wrap gap="snug">
      {onDelete && (
        <Button label="Delete" icon="trash-2" variant="danger" onPress={() => onDelete() && onClose()} />
      )}
      <Button
        fill
        label={saveLabel}
        variant="primary"
        busy={busy}
        disabled={form.hasErrors}
        onPress={form.submit((values) => onSave(values) && onClose())}
      />
    </Row>
  );
  return (
    <Sheet tall={tall} title={title} onClose={onClose} hasUnsavedInput={form.isDirty} footer={footer}>
      {children}
    </Sheet>
  );
}
