import { settings } from '@/lib/settings';
import { calendarAddress } from '@/utils/share/addresses';

export const viewerAddress = (path: string): string => settings.EXPO_PUBLIC_VIEWER_URL + path;

export const feedAddress = (calendarToken: string): string =>
  calendarAddress(settings.EXPO_PUBLIC_FUNCTIONS_URL, calendarToken);
