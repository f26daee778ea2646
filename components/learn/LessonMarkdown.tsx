import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { colors, fontSize, radius, space } from '@/constants/theme';

/** The library's headings are plain views, which a screen reader can't jump between. */
function headingRule(level: number): RenderFunction {
  return function renderHeading(node, children) {
    return (
      <Text key={node.key} role="heading" aria-level={level} style={styles.headingBox}>
        {children}
      </Text>
    );
  };
}

const RULES: RenderRules = { heading2: headingRule(2), heading3: headingRule(3) };

/** Import this file only through `useLessonMarkdown`, which keeps the parser out of the first bundle. */
export function LessonMarkdown({ body }: { body: string }): ReactNode {
  return (
    <Markdown rules={RULES} style={styles}>
      {body}
    </Markdown>
  );
}

const listMark = {
  minWidth: space.lg,
  marginLeft: 0,
  marginRight: space.xs,
  color: colors.accent,
  fontWeight: '700',
} as const;

const styles = StyleSheet.create({
  body: { gap: space.md, color: colors.prose, fontSize: fontSize.title, lineHeight: fontSize.title * 1.6 },
  paragraph: { marginTop: 0, marginBottom: 0 },
  headingBox: { marginTop: space.snug },
  heading2: { color: colors.text, fontSize: fontSize.section, fontWeight: '600' },
  heading3: { color: colors.accent, fontSize: fontSize.title, fontWeight: '600' },
  strong: { color: colors.text, fontWeight: '700' },
  blockquote: {
    gap: space.sm,
    marginLeft: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.snug,
    color: colors.text,
    backgroundColor: colors.accentWash,
    borderColor: colors.accent,
    borderLeftWidth: 3,
    borderTopRightRadius: radius.option,
    borderBottomRightRadius: radius.option,
  },
  bullet_list: { gap: space.sm },
  ordered_list: { gap: space.sm },
  bullet_list_icon: { ...listMark, minWidth: space.md },
  ordered_list_icon: listMark,
});
