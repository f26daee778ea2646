import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '@/components/ui/haptics';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, TOUCH_TARGET } from '@/constants/theme';

const RATINGS = [1, 2, 3, 4, 5];

interface Props {
  label: string;
  value: number | undefined;
  onChange: (rating: number) => void;
}

export function RatingDiscs({ label, value, onChange }: Props): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} style={styles.discs}>
      {RATINGS.map((rating) => (
        <Tappable
          key={rating}
          role="radio"
          aria-checked={rating === value}
          onPress={() => {
            haptics.choice();
            onChange(rating);
          }}
          style={[styles.disc, rating === value && styles.chosen]}
        >
          <Text variant="strong" color={rating === value ? 'onAccent' : 'textSoft'}>
            {rating}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  discs: { justifyContent: 'space-between', maxWidth: 8 * TOUCH_TARGET },
  disc: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.accent },
});
