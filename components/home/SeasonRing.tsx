import type { ReactNode } from 'react';
import { ProgressRing } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import type { Season } from '@/types/records';
import { isWithin, positionIn, weekNumber } from '@/utils/season/date-range';
import { describeProgress } from '@/utils/season/seasons';

/** How far through a season today is. Nothing shows before or after it. */
export function SeasonRing({ season, today }: { season: Season; today: string }): ReactNode {
  if (!isWithin(season, today)) return null;
  return (
    <ProgressRing
      progress={positionIn(season, today)}
      label={`${season.name}: ${describeProgress(season, today)}`}
    >
      <Text variant="caption" maxFontSizeMultiplier={1}>
        Wk
      </Text>
      <Text variant="title" maxFontSizeMultiplier={1}>
        {weekNumber(season, today)}
      </Text>
    </ProgressRing>
  );
}
