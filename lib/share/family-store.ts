import { deviceStore } from '@/lib/storage/device-store';
import { createFamily, FAMILY_STORAGE_KEY } from '@/utils/share/family';

/** Belongs to the device and to no account. */
export const familyStore = createFamily((stored) => deviceStore.write([[FAMILY_STORAGE_KEY, stored]]));

export async function restoreFamily(): Promise<void> {
  // A plan is still worth showing when storage can't be read.
  await deviceStore.read(FAMILY_STORAGE_KEY).then(familyStore.getState().restore, () => {});
}
