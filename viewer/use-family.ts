import { useLayoutEffect, useState } from 'preact/hooks';
import { createFamily, type Family, FAMILY_STORAGE_KEY } from '@/utils/share/family';

export const familyStore = createFamily(async (stored) => localStorage.setItem(FAMILY_STORAGE_KEY, stored));

function restore(): void {
  try {
    familyStore.getState().restore(localStorage.getItem(FAMILY_STORAGE_KEY));
  } catch {
    // With cookies blocked, even reading storage throws.
  }
}

restore();
// Another tab may have answered, or the page that Back has just left.
addEventListener('storage', restore);
addEventListener('pageshow', ({ persisted }) => persisted && restore());

export function useFamily(): Family {
  const [family, setFamily] = useState(familyStore.getState);
  useLayoutEffect(() => familyStore.subscribe(setFamily), []);
  return family;
}
