import type { KeyPress } from '@/utils/designer/shortcuts';

/** Phones need none of it: React Native reports keys only inside a text input. */
export function useBrowserInput(_onKey: (press: KeyPress) => boolean): void {}
