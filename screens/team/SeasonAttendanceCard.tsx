import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/List';
import { ProgressRing } from '@/components/ui/Progress';
import { Select } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MESSAGES } from '@/constants/messages';
import { space } from '@/constants/theme';
import { useCurrentSeason } from '@/hooks/season/use-current-season';
import { exportAttendance } from '@/hooks/team/export-csv';
import type { SeasonAttendance } from '@/hooks/team/use-season-attendance';
import { useIsOnline, useWorkspace } from '@/hooks/use-workspace';
import type { Athlete } from '@/types/records';
import { countOf, joinFacts } from '@/utils/format';
import { percentIn, type RollCall } from '@/utils/team/season-attendance';

interface Props {
  /** Those on show: the whole roster, or one group. */
  athletes: readonly Athlete[];
  attendance: SeasonAttendance;
}

/** The season's turnout in one row, which opens to the choice of season and the export. */
export function SeasonAttendanceCard({ athletes, attendance }: Props): ReactNode {
  const { uid } = useWorkspace();
  const { seasons, choose } = useCurrentSeason();
  const waiting = useIsOnline() ? 'Loading' : MESSAGES.offline;
  const [isOpen, setIsOpen] = useState(false);

  const { season, tallies, isLoaded } = attendance;
  const concernsThem = ({ states }: RollCall): boolean => athletes.some(({ id }) => states.has(id));
  const calls = attendance.calls.filter(concernsThem);
  const heldCount = attendance.held.filter(concernsThem).length;
  const soFar = heldCount > 0 ? `${countOf(heldCount, 'practice')} so far` : 'None taken yet';
  const percent = percentIn(athletes.flatMap(({ id }) => tallies.get(id) ?? []));
  const options = seasons
    .filter(({ ownerId }) => ownerId === uid)
    .map(({ id, name }) => ({ value: id, label: name }));

  const ring = (
    <ProgressRing
      size={space.xxl}
      progress={(percent ?? 0) / 100}
      label={percent === null ? 'No answers' : `${percent}% in`}
    >
      <Text variant="caption" color="text" maxFontSizeMultiplier={1.2}>
        {percent === null ? '–' : `${percent}%`}
      </Text>
    </ProgressRing>
  );
  const summary = {
    standalone: true,
    leading: ring,
    subtitle: joinFacts(season?.name, isLoaded ? soFar : waiting),
  };
  const exportButton = (
    <Button
      label="Export as CSV"
      icon="download"
      variant="primary"
      disabled={!isLoaded || calls.length === 0}
      onPress={() => exportAttendance(athletes, calls)}
    />
  );

  return (
    <>
      <ListRow {...summary} title="Season attendance" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Season attendance" onClose={() => setIsOpen(false)} footer={exportButton}>
          {season && options.length > 1 && (
            <Select label="Season" options={options} value={season.id} onChange={choose} />
          )}
          <ListRow {...summary} title={countOf(athletes.length, 'athlete')} />
          <Text color="textSoft">
            A percentage is the share of answers that were IN, up to today. Unknown answers and canceled
            practices count for nothing.
          </Text>
        </Sheet>
      )}
    </>
  );
}
