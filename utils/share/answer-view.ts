import { MESSAGES } from '@/constants/messages';
import type { AttendanceState } from '@/types/attendance';
import type { PublicAthlete, TeamDate, TeamSchedule } from '@/types/share-public';
import type { Family } from '@/utils/share/family';

export interface AnswerView {
  readonly state: AttendanceState | null;
  readonly isSending: boolean;
  /** Why the last tap wasn't saved. `state` is then the answer from before it. */
  readonly problem: string | null;
  readonly status: string;
}

export function answerView(
  { dates, unsaved }: Family,
  planId: string,
  { id, name }: PublicAthlete,
): AnswerView {
  const latest = unsaved
    .filter(({ planIds, athleteId }) => athleteId === id && planIds.includes(planId))
    .pop();
  if (latest && !latest.problem)
    return { state: latest.state, isSending: true, problem: null, status: 'Sending…' };

  const state = dates[planId]?.answers[id] ?? null;
  const saved = state ? `You told the coach that ${name} is ${state.toUpperCase()}.` : `Is ${name} coming?`;
  const status = latest ? "That answer wasn't saved." : saved;
  return { state, isSending: false, problem: latest?.problem ?? null, status };
}

/** The remembered athletes who are on this list. A sibling on another team stays remembered. */
export function chosenAthletes({ athleteIds }: Family, athletes: readonly PublicAthlete[]): PublicAthlete[] {
  return athleteIds.flatMap((chosenId) => athletes.find(({ id }) => id === chosenId) ?? []);
}

export function isInvited({ rosters }: TeamSchedule, { roster }: TeamDate, { id }: PublicAthlete): boolean {
  return rosters[roster ?? -1]?.includes(id) ?? false;
}

interface NamePicker {
  readonly label: string;
  readonly athlete: PublicAthlete | null;
  readonly options: readonly { readonly value: string | null; readonly label: string }[];
}

/** One picker for each chosen athlete, and an empty one at first or when a sibling is being added. */
export function namePickers(
  family: Family,
  athletes: readonly PublicAthlete[],
  isAdding: boolean,
): { pickers: NamePicker[]; mayAdd: boolean } {
  const chosen = chosenAthletes(family, athletes);
  const hasEmpty = isAdding || chosen.length === 0;
  const pickers = (hasEmpty ? [...chosen, null] : chosen).map((athlete, index) => ({
    label: ['Athlete', 'Sibling'][index] ?? `Sibling ${index}`,
    athlete,
    options: [
      { value: null, label: athlete ? 'Remove this name' : 'Choose a name' },
      ...athletes
        .filter((other) => other === athlete || !chosen.includes(other))
        .map(({ id, name }) => ({ value: id, label: name })),
    ],
  }));
  return { pickers, mayAdd: !hasEmpty && chosen.length < athletes.length };
}

/** Why there is no name to pick, if there is none. */
export function noNamesNotice(athletes: readonly PublicAthlete[] | null): string | null {
  if (!athletes) return MESSAGES.attendanceOff;
  return athletes.length === 0 ? "The coach hasn't listed any athletes yet." : null;
}
