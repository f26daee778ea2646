import type { ReactNode } from 'react';
import { Select } from '@/components/ui/Select';
import { Column, Pair } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS } from '@/constants/limits';
import { ADULT_AGE, AGE_GROUPS } from '@/constants/sports';
import type { DrillFields } from '@/types/drill';
import { ageOf } from '@/utils/sport';

type Range = DrillFields['ages'];

interface Props {
  /** Null suits everyone. */
  value: Range;
  onChange: (value: Range) => void;
}

const AGE_OPTIONS = AGE_GROUPS.map((group) => ({ value: ageOf(group), label: group }));
const ALL_AGES = { min: ageOf(AGE_GROUPS[0]), max: ADULT_AGE };
const USUAL_PLAYERS = { min: 4, max: 12 };

/** Moving one end past the other takes it along. */
export function AgeRangeField({ value, onChange }: Props): ReactNode {
  const { min, max } = value ?? ALL_AGES;
  const change = (low: number, high: number): void =>
    onChange(low === ALL_AGES.min && high === ALL_AGES.max ? null : { min: low, max: high });
  return (
    <Pair>
      <Select
        label="Youngest"
        options={AGE_OPTIONS}
        value={min}
        onChange={(age) => change(age, Math.max(age, max))}
      />
      <Select
        label="Oldest"
        options={AGE_OPTIONS}
        value={max}
        onChange={(age) => change(Math.min(age, min), age)}
      />
    </Pair>
  );
}

export function PlayerRangeField({ value, onChange }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Toggle
        label="Any number of players"
        value={value === null}
        onChange={(isAny) => onChange(isAny ? null : USUAL_PLAYERS)}
      />
      {value && (
        <Pair>
          <Stepper
            label="Fewest players"
            min={1}
            max={value.max}
            value={value.min}
            onChange={(min) => onChange({ ...value, min })}
          />
          <Stepper
            label="Most players"
            min={value.min}
            max={LIMITS.players}
            value={value.max}
            onChange={(max) => onChange({ ...value, max })}
          />
        </Pair>
      )}
    </Column>
  );
}
