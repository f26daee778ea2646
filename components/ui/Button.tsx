import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { type ColorName, Text } from '@/components/ui/Text';
import { colors, radius, shadow, space, TOUCH_TARGET } from '@/constants/theme';

/** A screen has one primary button. */
type Variant = 'primary' | 'secondary' | 'quiet' | 'danger';

const INK: Record<Variant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accent',
  danger: 'bad',
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  disabled,
  busy,
  fill,
}: Props & { busy?: boolean; fill?: boolean }): ReactNode {
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, heights[variant], surfaces[variant], fill && styles.fill]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INK[variant]]} />
      ) : (
        icon && <Icon name={icon} size={18} color={INK[variant]} />
      )}
      <Text
        variant="strong"
        color={INK[variant]}
        centered
        style={[styles.label, variant === 'primary' && styles.primaryLabel]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  label,
  onPress,
  variant = 'secondary',
  icon,
  disabled,
}: Props & { icon: IconName }): ReactNode {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.disc, surfaces[variant]]}
    >
      <Icon name={icon} color={variant === 'quiet' ? 'textSoft' : INK[variant]} />
    </Tappable>
  );
}

const surfaces = StyleSheet.create({
  primary: { backgroundColor: colors.accent, boxShadow: shadow.glow },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  quiet: {},
  danger: { backgroundColor: colors.badWash },
});

const heights = StyleSheet.create({
  primary: { minHeight: 56, paddingHorizontal: space.lg },
  secondary: { minHeight: 52 },
  quiet: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
  danger: { minHeight: 52 },
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  primaryLabel: { fontSize: 16, fontWeight: '700' },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
