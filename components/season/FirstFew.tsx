import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';

const MORE_AT_ONCE = 25;

interface Props<Item> {
  items: readonly Item[];
  count: number;
  children: (item: Item, index: number) => ReactNode;
}

/** A list inside a scrolling page, which stays short until more is asked for. */
export function FirstFew<Item>({ items, count, children }: Props<Item>): ReactNode {
  const [shown, setShown] = useState(count);
  const more = Math.min(items.length - shown, MORE_AT_ONCE);
  if (items.length === 0) return null;
  return (
    <Column gap="sm">
      {items.slice(0, shown).map(children)}
      {more > 0 && (
        <Button variant="quiet" label={`Show ${more} more`} onPress={() => setShown(shown + more)} />
      )}
    </Column>
  );
}
