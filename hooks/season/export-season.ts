import { saveFile } from '@/hooks/files';
import { showError } from '@/hooks/notices';
import type { Season } from '@/types/records';
import { ALL_DATES, entriesBetween, type ScheduleTables } from '@/utils/season/schedule';
import { placeOf } from '@/utils/season/wording';

export async function exportSeason(season: Season, tables: ScheduleTables): Promise<void> {
  const entries = entriesBetween(tables, ALL_DATES)
    .filter(({ seasonId }) => seasonId === season.id)
    .map((entry) => {
      const { rev, updatedAt } = (entry.event ?? entry.plan)!;
      const address = tables.locations.get(entry.locationId ?? '')?.addressText;
      const location = [placeOf(entry, tables.locations), address].filter(Boolean).join(', ');
      return { ...entry, location, description: entry.teamNote, sequence: rev, updatedAt };
    });
  if (entries.length === 0) return showError('This season has no events to export yet.');
  try {
    const { writeCalendar } = await import('@/utils/file-formats');
    await saveFile(
      season.name,
      'ics',
      'text/calendar',
      writeCalendar({ name: season.name, zone: season.timeZone, entries }),
    );
  } catch (error) {
    showError(`Couldn't export the calendar. ${(error as Error).message}`);
  }
}
