import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { Notices } from '@/components/ui/Notices';
import { colors } from '@/constants/theme';

interface Props {
  label: string;
  /** A tap outside, Escape, VoiceOver's escape gesture, or Android's back button. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Ignores a press that didn't start on it: a browser's `click` can follow the very touch that opened the sheet. */
function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const hasPressStarted = useRef(false);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPressIn={() => {
        hasPressStarted.current = true;
      }}
      onPress={() => {
        if (hasPressStarted.current) onPress();
      }}
      style={[StyleSheet.absoluteFill, styles.outside]}
    />
  );
}

/** The dimmed layer under a sheet or dialog, which holds focus and makes way for the keyboard. */
export function Overlay({ label, onDismiss, style, children }: Props): ReactNode {
  // A modal would otherwise cover a screen that is pushed over its own, such as by a deep link.
  if (!useIsFocused()) return null;
  return (
    <ModalLayer label={label} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {/* If this view were flattened, the negative zIndex would put the Pressable behind the scrim. */}
        <View collapsable={false} onAccessibilityEscape={onDismiss} style={[styles.stage, style]}>
          {children}
          <Backdrop onPress={onDismiss} />
        </View>
      </KeyboardAvoidingView>
      <Notices />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  outside: { zIndex: -1, cursor: 'auto' },
});
