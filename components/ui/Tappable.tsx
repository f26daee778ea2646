import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web handles Space for the button role only, not for checkboxes, radios or tabs. */
const SPACE_KEY_PROPS: object | undefined = Platform.select({ web: { onKeyDown: clickOnSpace } });

/** A button, unless given another role, that dims while pressed. */
export function Tappable({ role = 'button', style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && SPACE_KEY_PROPS)}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
