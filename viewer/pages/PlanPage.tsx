/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import type { PublicAthlete, SharedPlan } from '@/types/share-public';
import { joinFacts } from '@/utils/format';
import { teamPath } from '@/utils/share/addresses';
import { answerView } from '@/utils/share/answer-view';
import { slotView } from '@/utils/share/plan-view';
import { VIEWER_WORDS } from '@/utils/share/trouble';
import { localDate } from '@/utils/wall-clock';
import { AnswerButtons } from '@/viewer/parts/AnswerButtons';
import { Banner } from '@/viewer/parts/Banner';
import { Blocks } from '@/viewer/parts/Blocks';
import { Icon, type IconName } from '@/viewer/parts/Icon';
import { NamePickers } from '@/viewer/parts/NamePickers';
import { EmptyPage, Page } from '@/viewer/parts/Page';
import type { Source } from '@/viewer/route';
import { useFamily } from '@/viewer/use-family';
import { useSource } from '@/viewer/use-source';

function Fact({ icon, title, detail }: { icon: IconName; title: string; detail: string }): VNode {
  return (
    <div className="fact">
      <Icon name={icon} />
      <div>
        <strong>{title}</strong>
        <p className="soft">{detail}</p>
      </div>
    </div>
  );
}

export function PlanPage({ source, token }: { source: Source<SharedPlan>; token?: string }): VNode {
  const { data: plan, error, reload, answer } = useSource(source);
  const family = useFamily();
  // The same element each time, so that a tap on IN doesn't redraw every diagram.
  const blocks = useMemo(() => plan && <Blocks plan={plan} />, [plan]);
  const teamPage = token && teamPath(token);
  if (!plan) return <EmptyPage error={error} reload={reload} teamPage={teamPage} />;

  const { daysAway, day, hours, place, change } = slotView(plan, family, localDate());
  const renderAnswer = (athlete: PublicAthlete | null): VNode => {
    const view = athlete && answerView(family, plan.id, athlete);
    return (
      <>
        <AnswerButtons
          label={athlete?.name ?? 'Answer'}
          view={view}
          onAnswer={(state) => athlete && answer({ planIds: [plan.id], athleteId: athlete.id, state })}
        />
        {view?.problem && <Banner tone="bad" message={view.problem} detail={view.status} />}
        {view && !view.problem && (
          <p className="small centered" role="status">
            {view.status}
          </p>
        )}
      </>
    );
  };

  return (
    <Page title={plan.title} error={error}>
      {teamPage && (
        <a className="quiet back" href={teamPage}>
          <Icon name="chevron-left" />
          Team schedule
        </a>
      )}
      {plan.cancelled && <Banner tone="bad" message={VIEWER_WORDS.canceled} />}
      <header className={plan.cancelled ? 'card hero canceled' : 'card hero'}>
        <div>
          <p className="overline">{joinFacts(!plan.cancelled && daysAway, plan.sport)}</p>
          <h1>{plan.title}</h1>
        </div>
        <Fact icon="calendar" title={day} detail={hours} />
        {place && <Fact icon="pin" title={place} detail={plan.location.address} />}
        {change && <Banner tone="caution" {...change} />}
      </header>
      {plan.teamNote.trim() && (
        <section>
          <h2>From the coach</h2>
          <p className="card">{plan.teamNote.trim()}</p>
        </section>
      )}
      {!plan.cancelled && <NamePickers family={family} athletes={plan.athletes} renderBelow={renderAnswer} />}
      {blocks}
    </Page>
  );
}
