import { router } from 'expo-router';
import { useReadTables } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import type { StarterDrill } from '@/types/content';
import type { DrillFields } from '@/types/drill';
import type { Drill } from '@/types/records';
import { deletionEdits } from '@/utils/drill/drill-uses';
import { duplicateDrillFields, newDrillFields } from '@/utils/drill/new-drill';
import { createRecord } from '@/utils/edits/changes';
import { newId } from '@/utils/ids';
import { type Home, linkDrill } from '@/utils/plan/link-drill';

/** Each gives nothing back, with the reason on screen, if its edit can't be made. */
interface DrillActions {
  create(sport: string, home?: Home): Drill | undefined;
  duplicate(drill: Drill): Drill | undefined;
  /** The coach's own copy of a starter drill, made the first time it is asked for. */
  copyOf(starter: StarterDrill): Drill | undefined;
  remove(drill: Drill): boolean;
}

export function useDrillActions(): DrillActions {
  const { uid } = useWorkspace();
  const readTables = useReadTables();
  const save = useSave();
  const ownHome: Home = { ownerId: uid, groupId: null };

  function add(fields: DrillFields, ownerId: string): Drill | undefined {
    const id = newId();
    save(createRecord('drills', id, fields), ownerId);
    return readTables().drills.get(id);
  }

  return {
    create: (sport, home = ownHome) => add(newDrillFields(sport, home.groupId), home.ownerId),
    duplicate: (drill) => add(duplicateDrillFields(drill, uid), uid),
    copyOf(starter) {
      const { drillId, changes } = linkDrill(starter, ownHome, uid, readTables().drills);
      save(changes, uid);
      return readTables().drills.get(drillId);
    },
    remove: (drill) => deletionEdits(drill, readTables().plans).every((edit) => save(edit)),
  };
}

export function openDrill(drill: Drill): void {
  router.push(`/drill/${drill.id}`);
}

/** The designer discards a new drill that is left untouched. */
export function openNewDrill(drill: Drill): void {
  router.push(`/drill/${drill.id}?fresh=1`);
}
