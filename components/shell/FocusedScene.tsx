import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** On the web unfocused tabs and screens stay in the DOM, where the keyboard could still reach them. */
export function FocusedScene({ children }: { children: ReactNode }): ReactNode {
  const isBehind = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, isBehind && behind]}>{children}</View>;
}

// Unlike `display: none`, this keeps their layout and scroll position. `contentVisibility` spares the browser
// a style recalculation of every descendant.
const behind: object = { visibility: 'hidden', contentVisibility: 'hidden' };

const styles = StyleSheet.create({ scene: { flex: 1 } });
