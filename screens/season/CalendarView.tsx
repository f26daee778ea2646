import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { MonthCard } from '@/components/season/MonthCard';
import { Panes } from '@/components/season/Panes';
import { useIsWide } from '@/components/ui/use-is-wide';
import { firstWeekday } from '@/hooks/season/first-weekday';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { useToday } from '@/hooks/use-today';
import { DayAgenda } from '@/screens/season/DayAgenda';
import { FirstSteps } from '@/screens/season/FirstSteps';
import type { SeasonViewProps } from '@/screens/season/season-view';
import { nearestDayIn } from '@/utils/season/date-range';
import { monthMarks } from '@/utils/season/month-marks';
import { monthOf } from '@/utils/season/months';

export function CalendarView({ season, isOwner }: SeasonViewProps): ReactNode {
  const today = useToday();
  const isWide = useIsWide();
  const tables = useScheduleTables();
  // Until the coach picks a day, the calendar follows today.
  const [picked, setPicked] = useState<{ day?: string; month?: string }>({});
  const day = picked.day ?? nearestDayIn(season, today);
  const month = picked.month ?? monthOf(day);
  const showDay = useCallback((date: string) => setPicked({ day: date }), []);
  const marks = useMemo(() => monthMarks(tables, season.id, month), [tables, season.id, month]);
  return (
    <Panes>
      <>
        {!isWide && <FirstSteps season={season} />}
        <MonthCard
          month={month}
          marks={marks}
          season={season}
          today={today}
          chosen={day}
          firstWeekday={firstWeekday()}
          onTurnTo={(next) => setPicked({ ...picked, month: next })}
          onChoose={showDay}
        />
      </>
      <>
        <DayAgenda season={season} isOwner={isOwner} date={day} onShowDay={showDay} />
        {isWide && <FirstSteps season={season} />}
      </>
    </Panes>
  );
}
