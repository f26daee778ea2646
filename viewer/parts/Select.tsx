/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { Icon } from '@/viewer/parts/Icon';

interface Props<Value> {
  label: string;
  hideLabel?: boolean;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

export function Select<Value>({ label, hideLabel, value, options, onChange }: Props<Value>): VNode {
  return (
    <label className="field">
      {!hideLabel && <span className="caption">{label}</span>}
      <select
        aria-label={label}
        value={options.findIndex((option) => option.value === value)}
        onChange={({ currentTarget }) => onChange(options[currentTarget.selectedIndex]!.value)}
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {option.label}
          </option>
        ))}
      </select>
      <Icon name="chevron-down" />
    </label>
  );
}
