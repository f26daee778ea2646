import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type ColorName, Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';

export type Tone = 'neutral' | 'accent' | 'good' | 'caution' | 'bad';

const TONES: Record<Tone, { ink: ColorName; wash: string; icon: IconName }> = {
  neutral: { ink: 'textSoft', wash: colors.raised, icon: 'info' },
  accent: { ink: 'accent', wash: colors.accentWashStrong, icon: 'info' },
  good: { ink: 'good', wash: colors.goodWash, icon: 'check-circle' },
  caution: { ink: 'caution', wash: colors.cautionWash, icon: 'alert-triangle' },
  bad: { ink: 'bad', wash: colors.badWash, icon: 'alert-circle' },
};

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { ink, wash } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: wash }]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="caption" color={ink} numberOfLines={1} style={styles.badgeLabel}>
        {label}
      </Text>
    </View>
  );
}

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** A quiet button at the end. */
  action?: ReactNode;
}

/** An inline message, read out when it appears. */
export function Banner({ message, detail, tone = 'neutral', icon, action }: BannerProps): ReactNode {
  const { ink, wash, icon: usualIcon } = TONES[tone];
  useAnnouncement(message);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.banner, isLargeText && styles.wrapping, { backgroundColor: wash }]}>
      <Icon name={icon ?? usualIcon} size={18} color={ink} />
      <View role={tone === 'bad' ? 'alert' : 'status'} aria-live="polite" style={styles.words}>
        <Text variant="small" color={tone === 'neutral' ? 'text' : ink} style={styles.message}>
          {message}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </View>
      {isLargeText && action ? <View style={styles.stackedAction}>{action}</View> : action}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  badgeLabel: { flexShrink: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.option,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  stackedAction: { width: '100%', alignItems: 'flex-end' },
  words: { flex: 1, paddingVertical: space.sm },
  message: { fontWeight: '600' },
});
