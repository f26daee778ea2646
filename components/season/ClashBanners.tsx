import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { joinFacts } from '@/utils/format';
import type { Clash } from '@/utils/season/conflicts';
import { formatWhen } from '@/utils/season/wording';

const MOST_SHOWN = 3;

/** The last banner counts those that there is no room for. */
export function ClashBanners({ clashes }: { clashes: readonly Clash[] }): ReactNode {
  if (clashes.length === 0) return null;
  const unseen = clashes.length - MOST_SHOWN;
  return (
    <Column gap="sm">
      {clashes.slice(0, MOST_SHOWN).map(({ other, isConflict, message }, index) => (
        <Banner
          key={other.id}
          tone={isConflict ? 'bad' : 'caution'}
          message={message}
          detail={joinFacts(
            formatWhen(other),
            index === MOST_SHOWN - 1 && unseen > 0 && `and ${unseen} more`,
          )}
        />
      ))}
    </Column>
  );
}
