import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** On the web unfocused tabs and screens stay in the DOM, where the keyboard could still reach them. */
export function FocusedScene({ children }: { children: ReactNode }): ReactNode {
  const isBehind = !useIsFocused() && Platform.OS === 'web';
  // Hiding recalculates the whole scene's styles, so it waits until the covering screen has rendered.
  const isHidden = useDeferredValue(isBehind) && isBehind;
  return <View style={[styles.scene, isHidden && behind]}>{children}</View>;
}

// Unlike `display: none`, this keeps their layout and scroll position.
const behind: object = { visibility: 'hidden' };

const styles = StyleSheet.create({ scene: { flex: 1 } });
