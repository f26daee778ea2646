import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Deferred } from '@/components/ui/Deferred';
import { haptics } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { type ColorName, Text } from '@/components/ui/Text';
import { colors, fontSize, radius, TOUCH_TARGET } from '@/constants/theme';

const GLYPH_SIZE = 26;

/** Eight tools share a phone's width, so their words can grow only a little. */
const MAX_FONT_SCALE = 1.2;

interface Props {
  word: string;
  /** For screen readers, where the word alone says too little. */
  label?: string;
  icon?: IconName;
  ink?: ColorName;
  /** Leave it out for a button that acts rather than chooses. */
  chosen?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** In place of the icon. */
  children?: ReactNode;
}

/** A picture over a word. */
export function ToolButton({
  word,
  label = word,
  icon,
  ink,
  chosen,
  disabled,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      {...(chosen !== undefined && { role: 'radio', 'aria-checked': chosen })}
      disabled={disabled}
      onPress={() => {
        haptics.choice();
        onPress();
      }}
      style={[styles.button, chosen && styles.chosen]}
    >
      <View style={styles.glyph}>
        {icon ? <Icon name={icon} color={chosen ? 'accent' : ink} /> : <Deferred>{children}</Deferred>}
      </View>
      <Text
        color={chosen ? 'accent' : (ink ?? 'textSoft')}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.word}
      >
        {word}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: 48,
    borderRadius: radius.option,
  },
  chosen: { backgroundColor: colors.accentWashStrong, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  glyph: { height: GLYPH_SIZE, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  word: { fontSize: fontSize.caption, lineHeight: 14 },
});
