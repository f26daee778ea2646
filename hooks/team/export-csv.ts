import { saveFile } from '@/hooks/files';
import { showError } from '@/hooks/notices';
import type { Athlete, RosterGroup } from '@/types/records';
import type * as FileFormats from '@/utils/file-formats';
import { sortedByName } from '@/utils/lists';
import type { RollCall } from '@/utils/team/season-attendance';

async function exportCsv(title: string, write: (writers: typeof FileFormats) => string): Promise<void> {
  try {
    await saveFile(title, 'csv', 'text/csv', write(await import('@/utils/file-formats')));
  } catch (error) {
    showError(`Couldn't save the file. ${(error as Error).message}`);
  }
}

export function exportRoster(athletes: readonly Athlete[], groups: readonly RosterGroup[]): Promise<void> {
  return exportCsv('Roster', ({ rosterCsv }) => rosterCsv(sortedByName(athletes), sortedByName(groups)));
}

export function exportAttendance(athletes: readonly Athlete[], calls: readonly RollCall[]): Promise<void> {
  const states = new Map(calls.map((call) => [call.id, call.states]));
  return exportCsv('Attendance', ({ attendanceCsv }) =>
    attendanceCsv(athletes, calls, (practiceId, athleteId) => states.get(practiceId)?.get(athleteId)),
  );
}
