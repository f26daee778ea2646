import type { ScheduleEntry } from '@/utils/season/entries';
import { nextCompetition } from '@/utils/season/outlook';
import { ALL_DATES, entriesBetween, type ScheduleTables } from '@/utils/season/schedule';
import { datePart, plusDays } from '@/utils/wall-clock';

export interface Agenda {
  /** Today's. If none is left to run, the next one leads them. */
  readonly practices: readonly ScheduleEntry[];
  readonly cancelledToday: readonly ScheduleEntry[];
  /** The practices of the seven days that start today. */
  readonly week: readonly ScheduleEntry[];
  readonly competition: ScheduleEntry | undefined;
}

const isDone = ({ plan }: ScheduleEntry): boolean => plan?.status === 'done';

/** What lies ahead for all of a coach's teams. */
export function agendaOn(tables: ScheduleTables, today: string): Agenda {
  const ahead = entriesBetween(tables, { ...ALL_DATES, startDate: today });
  const practices = ahead.filter(({ type, start }) => type === 'practice' && start >= today);
  const live = practices.filter(({ cancelled }) => !cancelled);
  const isToday = ({ start }: ScheduleEntry): boolean => datePart(start) === today;
  const toRun = live.filter((entry) => !isDone(entry));
  const leading = toRun.some(isToday) ? toRun.filter(isToday) : toRun.slice(0, 1);
  const weekEnd = plusDays(today, 7);
  return {
    practices: [...leading, ...live.filter(isToday).filter(isDone)],
    cancelledToday: practices.filter((entry) => entry.cancelled && isToday(entry)),
    week: live.filter(({ start }) => start < weekEnd),
    competition: nextCompetition(ahead, today),
  };
}
