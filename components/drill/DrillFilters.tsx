import { type ReactNode, useState } from 'react';
import { Chip, ChipStrip } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { AGE_GROUPS } from '@/constants/sports';
import type { DrillFields } from '@/types/drill';
import { BLOCK_KINDS } from '@/types/fields';
import { type DrillFilter, filterChoices } from '@/utils/drill/drill-filter';
import { capitalize, countOf } from '@/utils/format';

const FACETS = [
  { field: 'sport', title: 'Sport', all: 'All sports' },
  { field: 'kind', title: 'Kind', all: 'All kinds' },
  { field: 'ageGroup', title: 'Age', all: 'All ages' },
  { field: 'tag', title: 'Tag', all: 'All tags' },
] as const;
type Facet = (typeof FACETS)[number];

interface Props {
  /** Before filtering. */
  drills: readonly DrillFields[];
  filter: DrillFilter;
  /** Offered as one more filter, when a plan gives it. */
  headcount: number | null;
  onChange: (filter: DrillFilter) => void;
}

export function DrillFilters({ drills, filter, headcount, onChange }: Props): ReactNode {
  const [open, setOpen] = useState<Facet | null>(null);

  function choicesFor({ field }: Facet): readonly string[] {
    const { sports, tags } = filterChoices(drills, filter);
    return { sport: sports, kind: BLOCK_KINDS, ageGroup: AGE_GROUPS, tag: tags }[field];
  }

  return (
    <>
      <ChipStrip>
        {FACETS.map((facet) => (
          <Chip
            key={facet.field}
            label={capitalize(filter[facet.field] ?? facet.title)}
            chosen={filter[facet.field] !== null}
            icon="chevron-down"
            onPress={() => setOpen(facet)}
          />
        ))}
        {headcount !== null && (
          <Chip
            label={countOf(headcount, 'player')}
            icon="users"
            chosen={filter.playerCount !== null}
            onPress={() =>
              onChange({ ...filter, playerCount: filter.playerCount === null ? headcount : null })
            }
          />
        )}
      </ChipStrip>
      {open && (
        <Sheet title={open.title} onClose={() => setOpen(null)}>
          <Row wrap role="group" aria-label={open.title}>
            {[null, ...choicesFor(open)].map((choice) => (
              <Chip
                key={choice ?? ''}
                label={capitalize(choice ?? open.all)}
                chosen={choice === filter[open.field]}
                onPress={() => {
                  setOpen(null);
                  onChange({ ...filter, [open.field]: choice });
                }}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
