/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import type { PublicAthlete } from '@/types/share-public';
import { namePickers, noNamesNotice } from '@/utils/share/answer-view';
import type { Family } from '@/utils/share/family';
import { Banner } from '@/viewer/parts/Banner';
import { Icon } from '@/viewer/parts/Icon';
import { Select } from '@/viewer/parts/Select';

interface Props {
  family: Family;
  athletes: readonly PublicAthlete[] | null;
  /** What goes under each picker. */
  renderBelow: (athlete: PublicAthlete | null) => VNode | null;
}

export function NamePickers({ family, athletes, renderBelow }: Props): VNode {
  const [isAdding, setIsAdding] = useState(false);
  const notice = noNamesNotice(athletes);
  if (notice) return <Banner message={notice} />;

  const { pickers, mayAdd } = namePickers(family, athletes ?? [], isAdding);
  return (
    <section>
      <div className="section-head">
        <h2>Attendance</h2>
        {mayAdd && (
          <button className="quiet" onClick={() => setIsAdding(true)}>
            <Icon name="plus" />
            Add a sibling
          </button>
        )}
      </div>
      {pickers.map(({ label, athlete, options }) => (
        <div key={label} className="stack">
          <Select
            label={label}
            hideLabel
            value={athlete?.id ?? null}
            options={options}
            onChange={(id) => {
              setIsAdding(false);
              family.choose(athlete?.id ?? null, id);
            }}
          />
          {renderBelow(athlete)}
        </div>
      ))}
    </section>
  );
}
