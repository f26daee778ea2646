import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AttendanceState } from '@/types/attendance';
import type { PublicSlot } from '@/types/share-public';
import { oneAtATime } from '@/utils/async';
import type { CallError } from '@/utils/call-error';
import { datePart, plusDays } from '@/utils/wall-clock';

// The server tells no family what anyone has answered, so each device keeps its own. It keeps ids, never names.

export const FAMILY_STORAGE_KEY = 'family';

const DAYS_REMEMBERED = 30;

export type Sighting = Pick<PublicSlot, 'start' | 'end' | 'allDay' | 'location'>;

interface RememberedDate {
  readonly latest: Sighting;
  /** What this device showed before the time or place last changed. */
  readonly before?: Sighting;
  readonly answers: Readonly<Record<string, AttendanceState>>;
}

interface Memory {
  readonly athleteIds: readonly string[];
  readonly dates: Readonly<Record<string, RememberedDate>>;
}

export interface Answer {
  readonly planIds: string[];
  readonly athleteId: string;
  readonly state: AttendanceState;
}

export type SendAnswer = (answer: Answer) => Promise<unknown>;

export interface Family extends Memory {
  /** Answers that the server hasn't taken, oldest first. One with no `problem` is on its way. */
  readonly unsaved: readonly (Answer & { readonly problem?: string })[];
  restore(stored: string | null): void;
  /** Puts one athlete in another's place. Without the first it adds one, and without the second it removes one. */
  choose(previousId: string | null, nextId: string | null): void;
  see(slots: readonly PublicSlot[], today: string): void;
  /** A refusal, unlike a lost connection, usually means that the page is out of date. */
  answer(answer: Answer, send: SendAnswer, onRefused: () => void): Promise<void>;
}

const NOTHING: Memory = { athleteIds: [], dates: {} };

function parseMemory(stored: string | null): Memory {
  try {
    const { athleteIds, dates } = JSON.parse(stored ?? '') as Memory;
    const isWhole = Object.values(dates).every(
      ({ latest, answers }) => latest.end && latest.location && answers,
    );
    return isWhole ? { athleteIds: [...athleteIds], dates } : NOTHING;
  } catch {
    return NOTHING;
  }
}

function withSightings(dates: Memory['dates'], slots: readonly PublicSlot[], today: string): Memory['dates'] {
  const oldest = plusDays(today, -DAYS_REMEMBERED);
  const recent = Object.entries(dates).filter(([, { latest }]) => datePart(latest.end) >= oldest);
  const seen = slots.map(({ id, start, end, allDay, location }) => {
    const [known, latest] = [dates[id], { start, end, allDay, location }];
    const before = isEqual(known?.latest, latest) ? known?.before : known?.latest;
    return [id, { latest, before, answers: known?.answers ?? {} }] as const;
  });
  return Object.fromEntries([...recent, ...seen]);
}

function withAnswer(dates: Memory['dates'], { planIds, athleteId, state }: Answer): Memory['dates'] {
  return Object.fromEntries(
    Object.entries(dates).map(([id, date]) => [
      id,
      planIds.includes(id) ? { ...date, answers: { ...date.answers, [athleteId]: state } } : date,
    ]),
  );
}

export function createFamily(persist: (stored: string) => Promise<void>): StoreApi<Family> {
  // The answer that reaches the server last wins, so a quick IN and then OUT must not overtake each other.
  const inTurn = oneAtATime();

  return createStore<Family>((set, get) => {
    function remember(changes: Partial<Memory>): void {
      set(changes);
      const { athleteIds, dates } = get();
      // A browser that refuses storage still takes answers, and forgets them when the page closes.
      persist(JSON.stringify({ athleteIds, dates })).catch(() => {});
    }

    function settle(answer: Answer, problem?: string): void {
      const stillUnsaved = get().unsaved.flatMap((other) => {
        if (other === answer) return problem ? { ...answer, problem } : [];
        if (!other.problem || other.athleteId !== answer.athleteId) return other;
        const planIds = other.planIds.filter((id) => !answer.planIds.includes(id));
        return planIds.length > 0 ? { ...other, planIds } : [];
      });
      set({ unsaved: stillUnsaved });
    }

    return {
      ...NOTHING,
      unsaved: [],
      restore: (stored) => set(parseMemory(stored)),
      choose(previousId, nextId) {
        const ids = get().athleteIds.map((id) => (id === previousId ? nextId : id));
        remember({ athleteIds: [...new Set([...ids, nextId])].filter((id) => id !== null) });
      },
      see: (slots, today) => remember({ dates: withSightings(get().dates, slots, today) }),
      async answer(answer, send, onRefused) {
        set({ unsaved: [...get().unsaved, answer] });
        try {
          await inTurn(() => send(answer));
          remember({ dates: withAnswer(get().dates, answer) });
          settle(answer);
        } catch (error) {
          const { reason, message } = error as CallError;
          settle(answer, message);
          if (reason !== 'offline') onRefused();
        }
      },
    };
  });
}
