/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import type { PublicAthlete, TeamSchedule } from '@/types/share-public';
import { countOf, formatDay } from '@/utils/format';
import { answerView, isInvited } from '@/utils/share/answer-view';
import type { Answer, Family } from '@/utils/share/family';
import { datePart } from '@/utils/wall-clock';
import { AnswerButtons } from '@/viewer/parts/AnswerButtons';
import { Banner } from '@/viewer/parts/Banner';
import { Fold } from '@/viewer/parts/Fold';
import { Select } from '@/viewer/parts/Select';

interface Props {
  schedule: TeamSchedule;
  family: Family;
  athletes: readonly PublicAthlete[];
  onAnswer: (answer: Answer) => void;
}

/** One answer for a run of practices: a vacation, an injury, or the whole season. */
export function ManyDates({ schedule, family, athletes, onAnswer }: Props): VNode | null {
  const [wanted, setWanted] = useState({ from: '', until: '' });
  const practices = schedule.dates.filter((date) =>
    athletes.some((athlete) => isInvited(schedule, date, athlete)),
  );
  if (practices.length < 2) return null;

  const days = [...new Set(practices.map(({ start }) => datePart(start)))];
  const from = days.includes(wanted.from) ? wanted.from : days[0]!;
  const laterDays = days.filter((day) => day >= from);
  const until = laterDays.includes(wanted.until) ? wanted.until : days.at(-1)!;
  const inRange = practices.filter(({ start }) => datePart(start) >= from && datePart(start) <= until);
  const optionOf = (day: string): { value: string; label: string } => ({ value: day, label: formatDay(day) });

  return (
    <Fold icon="check" title="Answer many dates at once">
      <div className="pair">
        <Select
          label="From"
          value={from}
          options={days.map(optionOf)}
          onChange={(day) => setWanted({ until, from: day })}
        />
        <Select
          label="Through"
          value={until}
          options={laterDays.map(optionOf)}
          onChange={(day) => setWanted({ from, until: day })}
        />
      </div>
      {athletes.map((athlete) => {
        const planIds = inRange.filter((date) => isInvited(schedule, date, athlete)).map(({ id }) => id);
        const views = planIds.map((id) => answerView(family, id, athlete));
        const [first] = views;
        if (!first) return null;
        const failed = views.find(({ problem }) => problem);
        return (
          <div key={athlete.id} className="answer-row">
            <div>
              <strong>{athlete.name}</strong>
              <p className="small">{countOf(planIds.length, 'practice')}</p>
            </div>
            <AnswerButtons
              label={`${athlete.name}, ${countOf(planIds.length, 'practice')}`}
              view={views.every(({ state }) => state === first.state) ? first : { ...first, state: null }}
              onAnswer={(state) => onAnswer({ planIds, athleteId: athlete.id, state })}
            />
            {failed?.problem && <Banner tone="bad" message={failed.problem} detail={failed.status} />}
          </div>
        );
      })}
    </Fold>
  );
}
