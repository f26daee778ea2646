import { generateNKeysBetween } from 'fractional-indexing';
import type { FieldChange } from '@/types/edit';
import { setFields } from '@/utils/edits/changes';
import { compareKeys } from '@/utils/lists';

// A plan's blocks and a drill's steps are maps keyed by id, in which each item holds its own position.

interface Ordered {
  readonly id: string;
  readonly order: string;
}
type ItemsField = 'blocks' | 'steps';
type Items<Item> = Readonly<Record<string, Item>>;

export function inOrder<Item extends Ordered>(items: Items<Item>): Item[] {
  return Object.values(items).sort((a, b) => compareKeys(a.order, b.order) || compareKeys(a.id, b.id));
}

/** The stored map for a list that is already in order. */
export function keyedInOrder<Item extends { id: string }>(
  items: readonly Item[],
): Record<string, Item & Ordered> {
  const orders = generateNKeysBetween(null, null, items.length);
  return Object.fromEntries(items.map((item, index) => [item.id, { ...item, order: orders[index]! }]));
}

/** Two devices can hand out one position. Making room between such twins moves the later ones along. */
function makeRoom(
  field: ItemsField,
  others: Ordered[],
  index: number,
): { order: string; shifts: FieldChange[] } {
  const before = others.slice(0, index).at(-1)?.order ?? null;
  const following = others.slice(index);
  const twins = following.filter((item) => item.order === before);
  const [order, ...twinOrders] = generateNKeysBetween(
    before,
    following[twins.length]?.order,
    twins.length + 1,
  );
  return {
    order: order!,
    shifts: twins.flatMap((twin, position) => setFields({ order: twinOrders[position] }, [field, twin.id])),
  };
}

/** Adds the item at the end unless an index is given. */
export function insertItem<Item extends Ordered>(
  field: ItemsField,
  items: Items<Item>,
  item: Omit<Item, 'order'> & { id: string },
  index: number = Infinity,
): FieldChange[] {
  const { order, shifts } = makeRoom(field, inOrder(items), index);
  return [{ op: 'set', path: [field, item.id], value: { ...item, order } }, ...shifts];
}

export function moveItem(
  field: ItemsField,
  items: Items<Ordered>,
  id: string,
  toIndex: number,
): FieldChange[] {
  const others = inOrder(items).filter((item) => item.id !== id);
  const { order, shifts } = makeRoom(field, others, Math.max(0, toIndex));
  return [...setFields({ order }, [field, id]), ...shifts];
}

export function removeItem(field: ItemsField, id: string): FieldChange[] {
  return [{ op: 'unset', path: [field, id] }];
}
