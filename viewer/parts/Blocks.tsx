/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { SharedPlan } from '@/types/share-public';
import { blockViews } from '@/utils/share/plan-view';
import { VIEWER_WORDS } from '@/utils/share/trouble';
import { Drill } from '@/viewer/parts/Drill';

export function Blocks({ plan }: { plan: SharedPlan }): VNode {
  // Diagrams are most of the render time and start below the fold, so they follow the first paint.
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    requestAnimationFrame(() => setTimeout(() => setHasPainted(true)));
  }, []);
  return (
    <section>
      <h2>The plan</h2>
      {plan.blocks.length === 0 && <p className="soft">{VIEWER_WORDS.noBlocks}</p>}
      {blockViews(plan).map(({ time, title, kind, facts, notes, drill, stations }, index) => (
        <article key={index} className="card block">
          <header>
            <p className="block-facts">
              <strong className={kind}>{time}</strong>
              <span className="small">{facts}</span>
            </p>
            <h3>{title}</h3>
          </header>
          {notes && <p>{notes}</p>}
          {hasPainted && drill && <Drill drill={drill} />}
          {stations.map((station) => (
            <div key={station.label} className="stack station">
              <header>
                <p className="caption">{station.label}</p>
                {station.title && <h4>{station.title}</h4>}
              </header>
              {hasPainted && station.drill && <Drill drill={station.drill} />}
            </div>
          ))}
        </article>
      ))}
    </section>
  );
}
