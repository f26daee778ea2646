/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { TeamSchedule } from '@/types/share-public';
import { countOf, joinFacts } from '@/utils/format';
import { formatMonth } from '@/utils/season/wording';
import { chosenAthletes, isInvited } from '@/utils/share/answer-view';
import { wallClockAt } from '@/utils/time-zone';
import { datePart, localDateTime } from '@/utils/wall-clock';
import { DateCard } from '@/viewer/parts/DateCard';
import { ManyDates } from '@/viewer/parts/ManyDates';
import { NamePickers } from '@/viewer/parts/NamePickers';
import { EmptyPage, Page } from '@/viewer/parts/Page';
import { Subscribe } from '@/viewer/parts/Subscribe';
import type { Source } from '@/viewer/route';
import { useFamily } from '@/viewer/use-family';
import { useSource } from '@/viewer/use-source';

/** The team's date, and the name of its zone for a family whose clock says otherwise. */
function teamClock(zone: string): { today: string; city: string | false | undefined } {
  const now = Date.now();
  const wallClock = wallClockAt(now, zone);
  const city = wallClock !== localDateTime(now) && zone.split('/').pop()?.replaceAll('_', ' ');
  return { today: datePart(wallClock), city };
}

export function TeamPage({ source, token }: { source: Source<TeamSchedule>; token: string }): VNode {
  const { data: schedule, error, reload, answer } = useSource(source);
  const family = useFamily();
  if (!schedule) return <EmptyPage error={error} reload={reload} />;

  const { dates, rosters, laterCount } = schedule;
  const { today, city } = teamClock(schedule.timeZone);
  const chosen = chosenAthletes(family, schedule.athletes);
  const months = [...new Set(dates.map(({ start }) => start.slice(0, 7)))];

  return (
    <Page title={schedule.name} error={error}>
      <header className="team">
        <p className="overline">{joinFacts('Team schedule', schedule.sport)}</p>
        <h1>{schedule.name}</h1>
        {city && <p className="soft">All times are {city} time.</p>}
      </header>
      {dates.some(({ type, cancelled }) => type === 'practice' && !cancelled) && (
        <NamePickers
          family={family}
          athletes={rosters.length > 0 ? schedule.athletes : null}
          renderBelow={() =>
            chosen.length > 0 ? null : <p className="small">Then tap IN or OUT on each practice.</p>
          }
        />
      )}
      <div className="folds">
        <ManyDates schedule={schedule} family={family} athletes={chosen} onAnswer={answer} />
        <Subscribe calendarToken={schedule.calendarToken} />
      </div>
      {dates.length === 0 && (
        <p className="soft centered">Nothing is scheduled yet. New dates will show here.</p>
      )}
      {months.map((month) => (
        <section key={month}>
          <h2>{formatMonth(`${month}-01`)}</h2>
          {dates
            .filter(({ start }) => start.startsWith(month))
            .map((date) => (
              <DateCard
                key={date.id}
                date={date}
                token={token}
                today={today}
                family={family}
                athletes={chosen.filter((athlete) => isInvited(schedule, date, athlete))}
                onAnswer={answer}
              />
            ))}
        </section>
      ))}
      {laterCount > 0 && (
        <p className="soft centered">
          {countOf(laterCount, 'later date')} will show as these pass. The calendar has them all.
        </p>
      )}
    </Page>
  );
}
