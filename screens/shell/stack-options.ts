import { Platform } from 'react-native';

export const STACK_OPTIONS = {
  headerShown: false,
  animation: 'fade',
  animationDuration: 200,
  // On the web, a screen under a card gets `display: none`. FlashList then measures its rows at height 0 and
  // mounts all of them. A screen under a transparent modal keeps its layout, and `FocusedScene` hides it.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;
