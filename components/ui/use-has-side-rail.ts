import { useIsShort } from '@/components/ui/use-is-short';
import { useIsWide } from '@/components/ui/use-is-wide';

/** In a short window the floating tab bar would cover a quarter of the height. */
export function useHasSideRail(): boolean {
  const isWide = useIsWide();
  const isShort = useIsShort();
  return isWide || isShort;
}
