import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { KeyPress } from '@/utils/designer/shortcuts';

const takesDrags = (node: EventTarget): boolean =>
  node instanceof Element && getComputedStyle(node).touchAction === 'none';

const isToolButton = (node: EventTarget): boolean =>
  node instanceof Element && node.matches('button, [role=radio]');

/** Gives the designer the keys pressed outside its fields and sheets. `onKey` says whether it took one. */
export function useBrowserInput(onKey: (press: KeyPress) => boolean): void {
  const isFocused = useIsFocused();
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isTyping = event.target instanceof Element && event.target.matches('input, textarea, select');
    if (!isTyping && !document.querySelector('[aria-modal]') && onKey(event)) event.preventDefault();
  });

  useEffect(() => {
    if (!isFocused) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    let isDrag = false;
    document.addEventListener('keydown', (event) => onKeyDown(event), options);
    document.addEventListener(
      'touchstart',
      (event) => (isDrag = event.composedPath().some(takesDrags)),
      options,
    );
    // Chrome takes a quick stroke for a fling even where nothing scrolls, and then swallows the next tap.
    document.addEventListener(
      'touchmove',
      (event) => isDrag && event.cancelable && event.preventDefault(),
      options,
    );
    // A tap on the court can open a sheet, and the click that follows the touch could land on one of its buttons.
    document.addEventListener(
      'touchend',
      (event) => {
        const isOnCourt = isDrag && !event.composedPath().some(isToolButton);
        if (isOnCourt && event.cancelable) event.preventDefault();
      },
      options,
    );
    return () => listening.abort();
  }, [isFocused]);
}
