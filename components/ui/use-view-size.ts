import isEqual from 'fast-deep-equal';
import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface Size {
  readonly width: number;
  readonly height: number;
}

export interface MeasuredViewProps {
  readonly ref: RefObject<View | null>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Returns the size of a view, and the props to spread on that view. The size is first read in a
 * layout effect, because `onLayout` alone would paint one frame at size zero.
 */
export function useViewSize(): [Size, MeasuredViewProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  useLayoutEffect(() => {
    const { offsetWidth = 0, offsetHeight = 0 } = ref.current ?? {};
    setSize({ width: offsetWidth, height: offsetHeight });
  }, []);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // `offsetWidth` and `offsetHeight` are rounded too, so the first event changes no state.
    const nextSize = { width: Math.round(layout.width), height: Math.round(layout.height) };
    setSize((currentSize) => (isEqual(currentSize, nextSize) ? currentSize : nextSize));
  }

  return [size, { ref, onLayout }];
}
