import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radius, shadow, space, TAB_BAR_HEIGHT } from '@/constants/theme';
import type { Notice } from '@/types/notice';

function renderNotice({
  isVisible,
  hide,
  props: { message, isError, action },
}: ToastConfigParams<Notice>): ReactNode {
  if (!isVisible) return null;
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
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const CONFIG = { notice: renderNotice };

/** Where toasts appear. The root has one, and so has each sheet, which would otherwise cover them. */
export function Notices(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      type="notice"
      position="bottom"
      bottomOffset={bottom + TAB_BAR_HEIGHT + space.xl}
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
