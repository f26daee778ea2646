/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { diagramSvg, legendHtml } from '@/utils/diagram/svg-text';
import type { DrillView } from '@/utils/share/plan-view';
import { Icon } from '@/viewer/parts/Icon';

function StepPager({ drill: { court, steps } }: { drill: DrillView }): VNode | null {
  const [wanted, setWanted] = useState(0);
  const index = Math.min(wanted, steps.length - 1);
  const step = steps[index];
  if (!step) return null;

  const label = `Step ${index + 1} of ${steps.length}`;
  const turnButton = (name: string, icon: 'chevron-left' | 'chevron-right', to: number): VNode | false =>
    steps.length > 1 && (
      <button className="button disc" aria-label={name} disabled={!steps[to]} onClick={() => setWanted(to)}>
        <Icon name={icon} />
      </button>
    );
  // Both painters escape every piece of the coach's text.
  return (
    <>
      <div className="diagram" dangerouslySetInnerHTML={{ __html: diagramSvg(court, step, { label }) }} />
      <div className="legend small" dangerouslySetInnerHTML={{ __html: legendHtml(court.surface, steps) }} />
      {(steps.length > 1 || step.caption) && (
        <div className="pager">
          {turnButton('Previous step', 'chevron-left', index - 1)}
          <div aria-live="polite">
            {steps.length > 1 && <p className="caption">{label}</p>}
            <p>{step.caption}</p>
          </div>
          {turnButton('Next step', 'chevron-right', index + 1)}
        </div>
      )}
    </>
  );
}

export function Drill({ drill }: { drill: DrillView }): VNode {
  const { name, description, coachingPoints, equipment } = drill;
  return (
    <>
      {name && <p className="soft">{name}</p>}
      <StepPager drill={drill} />
      {drill.hasInstructions && (
        <details>
          <summary className="quiet">
            <Icon name="chevron-down" />
            How it works
          </summary>
          <div className="stack">
            {description && <p className="soft">{description}</p>}
            <ul className="bullets">
              {coachingPoints.map((point, index) => (
                <li key={index}>{point}</li>
              ))}
            </ul>
            {equipment.length > 0 && <p className="small">Equipment: {equipment.join(', ')}</p>}
          </div>
        </details>
      )}
    </>
  );
}
