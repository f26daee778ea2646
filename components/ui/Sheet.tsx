import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/use-is-wide';
import { colors, radius, space } from '@/constants/theme';

interface Props {
  title: string;
  onClose: () => void;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Closing then asks first, so that typed text isn't lost to a stray tap. */
  hasUnsavedInput?: boolean;
  /** Takes the full height and leaves scrolling and padding to its child, such as a long list. */
  tall?: boolean;
  /** For a sheet with several pages: each starts scrolled to its top. */
  page?: string;
  children: ReactNode;
}

/** Mount it only while it is open. A sheet opened from a sheet goes among its children. */
export function Sheet({ title, onClose, footer, hasUnsavedInput, tall, page, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [isAsking, setIsAsking] = useState(false);
  const dismiss = hasUnsavedInput ? () => setIsAsking(true) : onClose;

  return (
    <Overlay
      label={title}
      onDismiss={dismiss}
      style={isWide ? styles.middle : [styles.bottom, { paddingTop: insets.top + space.md }]}
    >
      <View
        style={[
          styles.sheet,
          isWide && styles.floating,
          tall && styles.tall,
          { paddingBottom: insets.bottom },
        ]}
      >
        {!isWide && <View style={styles.handle} />}
        <View style={[styles.header, isWide && styles.floatingHeader]}>
          <Text variant="sheet" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton label="Close" icon="x" onPress={dismiss} />
        </View>
        {tall ? (
          <View style={styles.tall}>{children}</View>
        ) : (
          <ScrollView
            key={page}
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {isAsking && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you entered hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end' },
  middle: { justifyContent: 'center', padding: space.xl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    backgroundColor: colors.sunken,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderTopWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  floating: { borderRadius: radius.hero, borderWidth: 1 },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.gutter,
    paddingVertical: space.snug,
  },
  floatingHeader: { paddingTop: space.gutter },
  title: { flex: 1, minWidth: 0 },
  content: { gap: space.gutter, padding: space.gutter, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.card,
  },
});
