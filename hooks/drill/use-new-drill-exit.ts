import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useReadTables } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { newDrillExitEdits } from '@/utils/drill/drill-uses';

/** Settles a drill that was made for this visit to the designer, however the coach leaves. */
export function useNewDrillExit(drillId: string, isNew: boolean): void {
  const { uid } = useWorkspace();
  const navigation = useNavigation();
  const readTables = useReadTables();
  const save = useSave();
  useEffect(() => {
    if (!isNew) return;
    // A browser's Back button sends no `beforeRemove`, so this waits for the screen to go.
    return () => {
      // React may also restart the effects of a screen that stays.
      if (navigation.isFocused()) return;
      const { drills, plans } = readTables();
      const drill = drills.get(drillId);
      if (drill) newDrillExitEdits(drill, plans, uid).forEach((edit) => save(edit));
    };
  }, [drillId, isNew, navigation, readTables, save, uid]);
}
