import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, fontSize, radius, space } from '@/constants/theme';

const QR_SIZE = 184;

interface Props {
  address: string;
  /** Shown large, for reading out. A team link has none. */
  code?: string;
  footnote: string;
}

export function QrCard({ address, code, footnote }: Props): ReactNode {
  return (
    <Card hero featured style={styles.card}>
      {/* Dark on light with a clear margin, or some cameras can't read it. */}
      <View accessible role="img" aria-label="QR code" style={styles.tile}>
        <QRCode
          value={address}
          size={QR_SIZE}
          quietZone={space.lg}
          color={colors.page}
          backgroundColor={colors.text}
        />
      </View>
      <Column gap="xs" style={styles.words}>
        {code ? (
          <Text
            selectable
            centered
            variant="figure"
            color="accent"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.code}
          >
            {code}
          </Text>
        ) : null}
        <Text selectable centered variant="small" color="text">
          {address}
        </Text>
        <Text centered variant="small">
          {footnote}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.snug, padding: space.gutter },
  tile: { borderRadius: radius.option, overflow: 'hidden' },
  words: { alignSelf: 'stretch' },
  code: { fontSize: fontSize.page, letterSpacing: space.sm, paddingLeft: space.sm },
});
