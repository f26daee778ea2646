import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Notices } from '@/components/ui/Notices';
import { colors } from '@/constants/theme';

interface Props {
  label: string;
  /** A tap outside, Escape, or Android's back button. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under a sheet or dialog, which holds focus and makes way for the keyboard. */
export function Overlay({ label, onDismiss, style, children }: Props): ReactNode {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, style]}>
          {children}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={[StyleSheet.absoluteFill, styles.outside]}
          />
        </View>
      </KeyboardAvoidingView>
      <Notices />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  outside: { zIndex: -1, cursor: 'auto' },
});
