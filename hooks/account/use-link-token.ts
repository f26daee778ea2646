import { useLinkingURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';

/** The fragment of the opened link. The router drops it from a `drillwright://` address, so that is read whole. */
export function useLinkToken(): string {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  const openedAddress = useLinkingURL();
  return fragment ?? openedAddress?.split('#')[1] ?? '';
}
