import type { Attendance, AttendanceState } from '@/types/attendance';
import type { InputOf } from '@/types/callables';
import type { Athlete } from '@/types/records';

/** Null is unknown: nobody has answered for this athlete. */
export type AthleteOnBoard = Athlete & { readonly state: AttendanceState | null };

export type Headcount = Record<AttendanceState | 'unknown', number>;

/** A coach's tap on the board. It has a `savedAt`, in server time, once the server has taken it. */
export type Mark = Readonly<InputOf<'correctAttendance'> & { savedAt?: number }>;

type Answer = Pick<Attendance, 'athleteId' | 'state' | 'changedAt'>;

/** A mark shows from the moment it is made until the server's answers have caught up with it. */
export function withStates(
  athletes: readonly Athlete[],
  answers: readonly Answer[],
  marks: readonly Mark[],
): AthleteOnBoard[] {
  const answerOf = new Map(answers.map((answer) => [answer.athleteId, answer]));
  const markOf = new Map(marks.map((mark) => [mark.athleteId, mark]));
  return athletes.map((athlete) => {
    const [answer, mark] = [answerOf.get(athlete.id), markOf.get(athlete.id)];
    const latest = mark && (mark.savedAt ?? Infinity) > (answer?.changedAt ?? 0) ? mark : answer;
    return { ...athlete, state: latest?.state ?? null };
  });
}

export function headcount(rows: readonly Pick<AthleteOnBoard, 'state'>[]): Headcount {
  const counts = { in: 0, out: 0, unknown: 0 };
  for (const { state } of rows) counts[state ?? 'unknown'] += 1;
  return counts;
}

export function describeHeadcount(counts: Headcount): string {
  return `${counts.in} in, ${counts.out} out, ${counts.unknown} unknown`;
}
