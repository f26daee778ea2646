import { type ReactNode, useMemo } from 'react';
import { PublicFacts } from '@/components/share/PublicFacts';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { MESSAGES } from '@/constants/messages';
import { useTable } from '@/hooks/use-records';
import { countOf } from '@/utils/format';
import { ambiguousNames, publicAthletes } from '@/utils/share/athlete-names';
import { athletesIn } from '@/utils/team/roster';

interface Props {
  subject: 'plan' | 'season';
  rosterGroupIds: readonly string[];
  shown: readonly string[];
  hidden: string;
  onLinkRosterGroup: () => void;
}

/** What will be public, and what would keep a family from answering. */
export function Disclosure({ subject, rosterGroupIds, shown, hidden, onLinkRosterGroup }: Props): ReactNode {
  const [allGroups, allAthletes] = [useTable('rosterGroups'), useTable('athletes')];
  const groups = useMemo(
    () => rosterGroupIds.flatMap((id) => allGroups.get(id) ?? []),
    [rosterGroupIds, allGroups],
  );
  const athletes = useMemo(() => athletesIn(groups, allAthletes), [groups, allAthletes]);
  const ambiguous = useMemo(() => ambiguousNames(athletes), [athletes]);
  const names = publicAthletes(athletes.slice(0, 1)).map(
    ({ name }) => `${countOf(athletes.length, 'athlete')} by first name and last initial, as in “${name}”`,
  );
  return (
    <>
      {groups.length === 0 && (
        <Column gap="sm">
          <Banner
            tone="caution"
            message={MESSAGES.attendanceOff}
            detail={`Link a roster group to this ${subject} so that families can answer IN or OUT.`}
          />
          <Button label="Link a roster group" icon="users" onPress={onLinkRosterGroup} />
        </Column>
      )}
      {ambiguous.length > 0 && (
        <Banner
          tone="caution"
          message={`More than one athlete shows as “${ambiguous[0]}”`}
          detail="Give them different jersey numbers so that each family can find its own."
        />
      )}
      <PublicFacts shown={[...shown, ...names]} hidden={hidden} />
    </>
  );
}
