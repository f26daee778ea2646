import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { LineSample } from '@/components/diagram/LineSample';
import type { Surface } from '@/constants/sports';
import { colors, fontSize, space } from '@/constants/theme';
import type { Scene } from '@/utils/diagram/scene';
import { lineKindsUsed, lineStyle } from '@/utils/diagram/vocabulary';

interface Props {
  readonly surface: Surface;
  readonly steps: readonly Scene[];
}

/** Names the lines that these steps use, since coaches don't all read them alike. */
export function DiagramLegend({ surface, steps }: Props): ReactElement | null {
  const kinds = lineKindsUsed(steps);
  if (kinds.length === 0) return null;
  return (
    <View role="list" aria-label="Legend" style={styles.legend}>
      {kinds.map((kind) => (
        <View key={kind} role="listitem" style={styles.entry}>
          <LineSample surface={surface} kind={kind} />
          <Text style={styles.word}>{lineStyle(surface, kind).word}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  word: { color: colors.textSoft, fontSize: fontSize.small },
});
