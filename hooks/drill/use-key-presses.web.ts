import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { KeyPress } from '@/utils/designer/shortcuts';

/** Keys pressed on this screen, outside its fields and sheets. `handle` says whether it took the key. */
export function useKeyPresses(handle: (press: KeyPress) => boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    function onKeyDown(event: KeyboardEvent): void {
      const isTyping = event.target instanceof Element && event.target.matches('input, textarea, select');
      if (!isTyping && !document.querySelector('[aria-modal]') && handle(event)) event.preventDefault();
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [handle, isFocused]);
}
