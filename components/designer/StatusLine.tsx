import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { haptics } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { type Design, selectionOf, shownStep } from '@/utils/designer/editor';
import { hintFor } from '@/utils/designer/hint';

const WORDS = { variant: 'small', centered: true, numberOfLines: 2, maxFontSizeMultiplier: 1 } as const;

/** Under the court: a refusal, the step's caption or a hint. A toast would cover the tools. */
export function StatusLine({ design }: { design: Design }): ReactNode {
  const { editor } = design;
  const { object, line } = selectionOf(design);
  const caption = object || line ? '' : shownStep(design).caption;

  useEffect(() => {
    if (!editor.refusal) return;
    haptics.warning();
    AccessibilityInfo.announceForAccessibility(editor.refusal);
  }, [editor]);

  if (editor.refusal) {
    return (
      <View key="refusal" role="alert" style={[styles.line, styles.refusal]}>
        <Icon name="alert-circle" size={16} color="bad" />
        <Text {...WORDS} color="bad" style={styles.words}>
          {editor.refusal}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <Text {...WORDS} color={caption ? 'text' : 'textFaint'} style={styles.words}>
        {caption || hintFor(design)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // One height whatever it says, so that the court never shifts under a finger.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    height: 36,
    maxWidth: '100%',
    marginVertical: 2,
    paddingHorizontal: space.snug,
  },
  refusal: { backgroundColor: colors.badWash, borderRadius: radius.pill },
  words: { flexShrink: 1 },
});
