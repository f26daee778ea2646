import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

// Some browsers refuse, such as on a low battery.
const ignore = (): void => {};

/** A browser lets go of the lock whenever its tab is hidden, so it is taken again on each return. */
export function useStayAwake(): void {
  const tag = useId();
  useEffect(() => {
    const hold = (): void => void activateKeepAwakeAsync(tag).catch(ignore);
    hold();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      returns.remove();
      deactivateKeepAwake(tag).catch(ignore);
    };
  }, [tag]);
}
