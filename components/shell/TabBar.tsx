import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Logo } from '@/components/shell/Logo';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useHasSideRail } from '@/components/ui/use-has-side-rail';
import { useIsShort } from '@/components/ui/use-is-short';
import { colors, fontSize, radius, shadow, space, TAB_BAR_HEIGHT } from '@/constants/theme';

const TABS: readonly { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Home', icon: 'home' },
  { route: 'plans', label: 'Plans', icon: 'clipboard' },
  { route: 'season', label: 'Season', icon: 'calendar' },
  { route: 'connect', label: 'Connect', icon: 'users' },
  { route: 'learn', label: 'Learn', icon: 'book-open' },
];

const RAIL_WIDTH = 104;
const COMPACT_RAIL_WIDTH = 72;

/** A floating capsule on a phone, a side rail in a wide or short window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const hasSideRail = useHasSideRail();
  const isShort = useIsShort();
  const tabs = TABS.filter(({ route }) => state.routeNames.includes(route)).map(({ route, label, icon }) => {
    const isActive = state.routes[state.index]?.name === route;
    const ink = isActive ? 'accent' : 'textSoft';
    return (
      <Tappable
        key={route}
        role="tab"
        aria-selected={isActive}
        onPress={() => navigation.navigate(route)}
        style={[styles.tab, !hasSideRail && styles.shared]}
      >
        <View style={[styles.disc, isActive && styles.activeDisc]}>
          <Icon name={icon} size={22} color={ink} />
        </View>
        <Text variant="strong" color={ink} maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </Text>
      </Tappable>
    );
  });

  if (hasSideRail) {
    const railWidth = isShort ? COMPACT_RAIL_WIDTH : RAIL_WIDTH;
    return (
      <View
        role="navigation"
        style={[styles.rail, { width: railWidth + insets.left, paddingLeft: insets.left }]}
      >
        {/* A large phone in landscape is wide enough for the rail but shorter than its content. */}
        <ScrollView
          contentContainerStyle={[
            styles.railContent,
            { paddingTop: insets.top + (isShort ? space.sm : space.lg), paddingBottom: insets.bottom },
          ]}
        >
          {!isShort && <Logo size={44} />}
          <View role="tablist" style={[styles.railTabs, isShort && styles.compactRailTabs]}>
            {tabs}
          </View>
        </ScrollView>
      </View>
    );
  }
  return (
    <View role="navigation" style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.gutter) }]}>
      <LinearGradient
        colors={['transparent', colors.page]}
        locations={[0, 0.7]}
        style={StyleSheet.absoluteFill}
      />
      <View role="tablist" style={styles.capsule}>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: '4%', alignItems: 'center' },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 520,
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: space.sm,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadow.card,
  },
  rail: {
    backgroundColor: colors.sunken,
    borderRightWidth: 1,
    borderColor: colors.card,
  },
  railContent: { alignItems: 'center', gap: space.xl },
  railTabs: { alignSelf: 'stretch', gap: space.gutter },
  compactRailTabs: { gap: space.sm },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  shared: { flex: 1 },
  disc: { alignItems: 'center', justifyContent: 'center', width: 42, height: 42, borderRadius: radius.pill },
  activeDisc: { backgroundColor: colors.accentWashStrong, boxShadow: shadow.glow },
  label: { fontSize: fontSize.caption },
});
