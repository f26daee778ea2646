import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Most questions are about something that can't be taken back; this marks one that is harmless. */
  safe?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Mount it only while it is open. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  safe,
  busy,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  return (
    <Overlay label={title} onDismiss={onCancel} style={styles.stage}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Text variant="section">{title}</Text>
        <Text color="textSoft">{message}</Text>
        {children}
        <Row wrap gap="snug" style={styles.buttons}>
          <Button fill label={cancelLabel} onPress={onCancel} />
          <Button
            fill
            label={confirmLabel}
            variant={safe ? 'primary' : 'danger'}
            busy={busy}
            onPress={onConfirm}
          />
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', padding: space.gutter },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    backgroundColor: colors.card,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { gap: space.snug, padding: space.lg },
  buttons: { marginTop: space.sm },
});
