/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { PublicAthlete, TeamDate } from '@/types/share-public';
import { formatShortWeekday } from '@/utils/season/wording';
import { teamPath } from '@/utils/share/addresses';
import { answerView } from '@/utils/share/answer-view';
import type { Answer, Family } from '@/utils/share/family';
import { slotView } from '@/utils/share/plan-view';
import { asUtcDate, daysBetween } from '@/utils/wall-clock';
import { AnswerButtons } from '@/viewer/parts/AnswerButtons';
import { Banner } from '@/viewer/parts/Banner';
import { Icon } from '@/viewer/parts/Icon';

interface Props {
  date: TeamDate;
  token: string;
  today: string;
  family: Family;
  /** The family's athletes who can answer for this date. */
  athletes: readonly PublicAthlete[];
  onAnswer: (answer: Answer) => void;
}

export function DateCard({ date, token, today, family, athletes, onAnswer }: Props): VNode {
  const { daysAway, day, hours, place, change } = slotView(date, family, today);
  const isSoon = !date.cancelled && daysBetween(today, date.start) <= 1;
  return (
    <article className={date.cancelled ? 'card canceled' : 'card'} aria-label={`${day}: ${date.title}`}>
      <header className="date">
        <p className={`date-tile ${date.type}`}>
          <span className="caption">{formatShortWeekday(date.start)}</span>
          <strong>{asUtcDate(date.start).getUTCDate()}</strong>
        </p>
        <div>
          <p className="badges">
            {date.cancelled && <span className="caption bad">Canceled</span>}
            {isSoon && <span className="caption practice">{daysAway}</span>}
            {date.type === 'competition' && <span className="caption competition">Competition</span>}
          </p>
          <h3>{date.title}</h3>
          <p>{hours}</p>
          <p className="soft">{place}</p>
          <p className="small">{date.location.address}</p>
        </div>
      </header>
      {change && <Banner tone="caution" {...change} />}
      {date.teamNote.trim() && <p className="note">{date.teamNote.trim()}</p>}
      {athletes.map((athlete) => {
        const view = answerView(family, date.id, athlete);
        return (
          <div key={athlete.id} className="answer-row">
            <strong>{athlete.name}</strong>
            <AnswerButtons
              label={athlete.name}
              view={view}
              onAnswer={(state) => onAnswer({ planIds: [date.id], athleteId: athlete.id, state })}
            />
            {view.problem && <Banner tone="bad" message={view.problem} detail={view.status} />}
          </div>
        );
      })}
      {date.hasPlan && (
        <a className="quiet onward" href={`${teamPath(token)}/${date.id}`}>
          See the plan
          <Icon name="chevron-right" />
        </a>
      )}
    </article>
  );
}
