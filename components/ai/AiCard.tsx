import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';

const MARK = 18;
const SPARKLE =
  'M10 4Q11 13 19 14Q11 15 10 23Q9 15 1 14Q9 13 10 4ZM19 1Q19.5 4.5 23 5Q19.5 5.5 19 9Q18.5 5.5 15 5Q18.5 4.5 19 1Z';

interface Props {
  label: string;
  /** In place of the sparkle, for what no model made. */
  icon?: IconName;
  headline?: string;
  body?: string;
  children?: ReactNode;
}

export function AiCard({ label, icon, headline, body, children }: Props): ReactNode {
  return (
    <Card hero featured={!icon} style={styles.card}>
      <Row>
        {icon ? (
          <Icon name={icon} size={MARK} color="accent" />
        ) : (
          <View aria-hidden>
            <Svg width={MARK} height={MARK} viewBox="0 0 24 24">
              <Path d={SPARKLE} fill={colors.accent} />
            </Svg>
          </View>
        )}
        <Column fill>
          <Text variant="heading">{label}</Text>
        </Column>
      </Row>
      {headline ? (
        <Column gap="xs">
          <Text variant="title">{headline}</Text>
          <Text variant="small">{body}</Text>
        </Column>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.gutter, gap: space.snug } });
