import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For pages within one screen, where Android's back button would otherwise close the app. */
export function useHardwareBack(goBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!goBack || Platform.OS !== 'android') return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => presses.remove();
  }, [goBack]);
}
