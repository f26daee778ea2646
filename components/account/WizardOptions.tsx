import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { haptics } from '@/components/ui/haptics';
import type { Option } from '@/components/ui/options';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, shadow, space } from '@/constants/theme';

const OPTION_HEIGHT = 56;
const DISC_SIZE = 38;
const GLYPH_SIZE = 22;
const LARGE_TEXT_SCALE = 1.2;

interface Props<Value> {
  label: string;
  /** `glyph` is an SVG path on a 24-point grid. */
  options: readonly (Option<Value> & { glyph?: string })[];
  columns: number;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

function GlyphDisc({ glyph, isChosen }: { glyph: string; isChosen: boolean }): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, isChosen && styles.chosenDisc]}>
      <Svg width={GLYPH_SIZE} height={GLYPH_SIZE} viewBox="0 0 24 24">
        <Path
          d={glyph}
          fill="none"
          stroke={isChosen ? colors.onAccent : colors.accent}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function WizardOptions<Value>({ label, options, columns, value, onChange }: Props<Value>): ReactNode {
  const fitting = useWindowDimensions().fontScale > LARGE_TEXT_SCALE ? columns - 1 : columns;
  // With the gaps, one more option of this width just fails to fit on the line.
  const flexBasis = `${100 / (fitting + 1)}%` as const;
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => {
              haptics.choice();
              onChange(option.value);
            }}
            style={[styles.option, { flexBasis }, isChosen && styles.chosen]}
          >
            {option.glyph ? <GlyphDisc glyph={option.glyph} isChosen={isChosen} /> : null}
            <Text
              variant={option.glyph ? 'strong' : 'title'}
              color={isChosen ? 'accent' : 'text'}
              centered={!option.glyph}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: OPTION_HEIGHT,
    padding: space.sm,
    backgroundColor: colors.card,
    borderRadius: radius.option,
    borderWidth: 1,
    borderColor: colors.card,
  },
  chosen: { backgroundColor: colors.accentWashStrong, borderColor: colors.accent, boxShadow: shadow.glow },
  label: { flex: 1 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    backgroundColor: colors.accentWashStrong,
    borderRadius: radius.pill,
  },
  chosenDisc: { backgroundColor: colors.accent },
});
