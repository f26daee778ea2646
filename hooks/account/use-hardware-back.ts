import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For pages within one screen, where Android's back button would otherwise close the app. */
export function useHardwareBack(goBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!goBack || !isFocused || Platform.OS !== 'android') return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => presses.remove();
  }, [goBack, isFocused]);
}
