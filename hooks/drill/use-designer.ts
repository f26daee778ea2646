import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useReadTables } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { drillChanges } from '@/utils/designer/drill-changes';
import { type Dispatch, type Editor, FIRST_EDITOR } from '@/utils/designer/editor';
import { reduce } from '@/utils/designer/reducer';
import { changeRecord } from '@/utils/edits/changes';
import { newId } from '@/utils/ids';

/** Each action works on the drill as it is now, another coach's changes included, and is saved at once. */
export function useDesigner(drillId: string): { editor: Editor; dispatch: Dispatch } {
  const readTables = useReadTables();
  const save = useSave();
  const [store] = useState(() => createStore(() => FIRST_EDITOR));

  const dispatch = useCallback<Dispatch>(
    (action) => {
      const drill = readTables().drills.get(drillId);
      if (!drill) return;
      const next = reduce({ drill, editor: store.getState() }, action, newId());
      const changes = drillChanges(drill, next.drill);
      const isKept = changes.length === 0 || save(changeRecord('drills', drillId, changes));
      store.setState(isKept ? next.editor : { activity: FIRST_EDITOR.activity });
    },
    [drillId, readTables, save, store],
  );
  return { editor: useStore(store), dispatch };
}
