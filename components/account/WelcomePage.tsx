import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/shell/Logo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';

const FORM_WIDTH = 340;

const CIRCLES = [
  { width: 300, height: 300, top: -110, right: -110 },
  { width: 160, height: 160, top: '22%', left: -90 },
  { width: 380, height: 380, bottom: -200, left: '8%' },
] as const;

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of every page that comes before a coach is signed in. */
export function WelcomePage({ title, message, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.page, colors.night]} style={styles.page}>
      {CIRCLES.map((place) => (
        <View key={place.width} aria-hidden style={[styles.circle, place]} />
      ))}
      <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, { paddingTop: top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
        >
          <Column gap="lg" style={styles.form}>
            <Column gap="sm" style={styles.heading}>
              <Logo size={space.huge} />
              <Text variant="page" centered>
                {title}
              </Text>
              <Text color="textSoft" centered aria-live="polite" style={styles.message}>
                {message}
              </Text>
            </Column>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    backgroundColor: colors.accentWashFaint,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accentWashStrong,
    opacity: 0.6,
  },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  form: { width: '100%', maxWidth: FORM_WIDTH },
  heading: { alignItems: 'center' },
  message: { alignSelf: 'stretch' },
});
