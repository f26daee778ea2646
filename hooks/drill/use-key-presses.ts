import type { KeyPress } from '@/utils/designer/shortcuts';

/** React Native reports keys only inside a text input, so shortcuts are for the web. */
export function useKeyPresses(_handle: (press: KeyPress) => boolean): void {}
