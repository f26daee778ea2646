import { useDeviceValue } from '@/hooks/use-device-value';
import { idSchema } from '@/types/fields';

/** The id of the season just made on this device, whose first steps are still on offer. */
export function useSeasonSetup(): [string | undefined, (seasonId: string | undefined) => void] {
  return useDeviceValue('seasonInSetup', idSchema);
}
