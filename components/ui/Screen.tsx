import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useHasSideRail } from '@/components/ui/use-has-side-rail';
import { colors, contentWidth, space, TAB_BAR_HEIGHT } from '@/constants/theme';

interface Props {
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Leaves scrolling and padding to the child, such as a long list or a canvas. */
  fixed?: boolean;
  /** Wide enough for two panes. */
  double?: boolean;
  children: ReactNode;
}

/** After a reload or a deep link there is no history, so Back goes to the screen above. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Padding that keeps scrolling content clear of the home bar and, on a tab, of the tab bar. */
export function useContentPadding(on: 'tab' | 'stack'): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const isUnderTabBar = !useHasSideRail() && on === 'tab';
  const paddingBottom =
    Math.max(bottom, space.gutter) + (isUnderTabBar ? TAB_BAR_HEIGHT + space.lg : space.snug);
  return { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom };
}

function Page({
  on,
  header,
  footer,
  fixed,
  double,
  children,
}: Props & { on: 'tab' | 'stack'; header: ReactNode; footer?: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = useContentPadding(on);
  const column = [styles.column, { maxWidth: double ? contentWidth.double : contentWidth.single }];
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[column, styles.header, on === 'tab' && styles.tabHeader]}>{header}</View>
      {fixed ? (
        <View style={[column, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[column, styles.content, padding]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[column, styles.footer, { paddingBottom: Math.max(insets.bottom, space.snug) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** One of the five tabs, under its large title. `overline` is a small grey line above that. */
export function TabScreen({
  title,
  overline,
  actions,
  ...page
}: Props & { title: string; overline?: string }): ReactNode {
  const header = (
    <>
      <View style={styles.fill}>
        {overline ? (
          <Text color="textSoft" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text variant="page" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </View>
      {actions}
    </>
  );
  return <Page on="tab" header={header} {...page} />;
}

interface StackProps extends Props {
  title: string;
  titleLineCount?: number;
  /** A small line under the title. */
  subtitle?: ReactNode;
  parent: Href;
  /** Pinned below the content. */
  footer?: ReactNode;
}

/** A screen opened over the tabs, with a Back button. */
export function StackScreen({
  title,
  titleLineCount = 1,
  subtitle,
  parent,
  actions,
  ...page
}: StackProps): ReactNode {
  const header = (
    <>
      <IconButton label="Back" icon="arrow-left" onPress={() => goBack(parent)} />
      <View style={[styles.fill, styles.stackTitle]}>
        <Text variant="title" role="heading" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle}
      </View>
      {actions}
    </>
  );
  return <Page on="stack" header={header} {...page} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  fill: { flex: 1, minWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  tabHeader: { paddingTop: space.gutter },
  stackTitle: { marginLeft: space.xs, alignItems: 'stretch' },
  content: { flexGrow: 1, gap: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.snug },
});
