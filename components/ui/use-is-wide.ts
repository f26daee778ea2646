import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT } from '@/constants/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT;
}
