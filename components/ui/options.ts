import { capitalize } from '@/utils/format';
import { sortedByName } from '@/utils/lists';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}

/** Values that are their own labels: "draft" shows as "Draft". */
export function optionsOf<Value extends string>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: capitalize(value) }));
}

/** Records by name, after a first choice that links to none of them. */
export function linkOptions(
  none: string,
  records: readonly { id: string; name: string }[],
): Option<string | null>[] {
  return [
    { value: null, label: none },
    ...sortedByName(records).map(({ id, name }) => ({ value: id, label: name })),
  ];
}
