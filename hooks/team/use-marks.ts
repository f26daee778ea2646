import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { showError } from '@/hooks/notices';
import { useWorkspace } from '@/hooks/use-workspace';
import { call } from '@/lib/firebase/call';
import type { Workspace } from '@/lib/sync/workspace';
import { MarkQueue } from '@/lib/team/mark-queue';
import type { Mark } from '@/utils/team/attendance';

const queues = new WeakMap<Workspace, MarkQueue>();

function queueOf(workspace: Workspace): MarkQueue {
  const onRefused = ({ athleteId }: Mark, message: string): void => {
    const athlete = workspace.state.getState().tables.athletes.get(athleteId);
    showError(`Couldn't save attendance${athlete ? ` for ${athlete.name}` : ''}. ${message}`);
  };
  if (!queues.has(workspace)) {
    queues.set(
      workspace,
      new MarkQueue({ workspace, send: (mark) => call('correctAttendance', mark), onRefused }),
    );
  }
  return queues.get(workspace)!;
}

/** Keeps the coach's unsaved attendance going out for as long as the caller is mounted. */
export function useMarkQueue(): MarkQueue {
  const workspace = useWorkspace();
  const queue = useMemo(() => queueOf(workspace), [workspace]);
  useEffect(() => queue.watch(), [queue]);
  return queue;
}

/** This device's recent taps on one board, and why they aren't getting through, if they aren't. */
export function useMarks(planId: string): { marks: readonly Mark[]; problem: string | null } {
  const { state } = useMarkQueue();
  return {
    marks: useStore(
      state,
      useShallow(({ marks }) => [...marks.values()].filter((mark) => mark.planId === planId)),
    ),
    problem: useStore(state, ({ problem }) => problem),
  };
}
