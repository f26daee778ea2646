import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { colors, radius, shadow, space, TAB_BAR_HEIGHT } from '@/constants/theme';
import type { Notice } from '@/types/notice';

function NoticeCard({ message, isError, action, onHide }: Notice & { onHide: () => void }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color={isError ? 'bad' : 'good'} />
      <Text role="alert" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="quiet"
          label={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

function renderNotice({ isVisible, hide, props }: ToastConfigParams<Notice>): ReactNode {
  return isVisible ? <NoticeCard {...props} onHide={hide} /> : null;
}

const CONFIG = { notice: renderNotice };

/** The toast library avoids the keyboard only on iOS, and an edge-to-edge Android window doesn't resize for it. */
function useAndroidKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** Where toasts appear. The root has one, and so has each sheet, which would otherwise cover them. */
export function Notices(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useAndroidKeyboardHeight();
  return (
    <Toast
      config={CONFIG}
      type="notice"
      position="bottom"
      bottomOffset={bottom + keyboardHeight + TAB_BAR_HEIGHT + space.xl}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    width: '90%',
    maxWidth: 440,
    paddingHorizontal: space.md,
    backgroundColor: colors.raised,
    borderRadius: radius.row,
    boxShadow: shadow.card,
  },
  message: { flex: 1, paddingVertical: space.snug },
});
