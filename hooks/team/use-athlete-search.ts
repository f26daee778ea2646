import { useMemo, useState } from 'react';
import type { Athlete } from '@/types/records';
import { createSearch } from '@/utils/search';

/** One team is quicker to scan than to search. */
const MOST_WITHOUT_SEARCH = 20;

interface AthleteSearch<Item> {
  readonly matches: readonly Item[];
  /** Props for a `SearchField`, or null while the list is too short to need one. */
  readonly searchField: {
    label: string;
    placeholder: string;
    value: string;
    onChange(query: string): void;
  } | null;
}

export function useAthleteSearch<Item extends Athlete>(athletes: readonly Item[]): AthleteSearch<Item> {
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(athletes, ({ name, jersey, position }) => [name, jersey, position]),
    [athletes],
  );
  return {
    matches: useMemo(() => search(query), [search, query]),
    searchField:
      query || athletes.length > MOST_WITHOUT_SEARCH
        ? {
            label: 'Search athletes',
            placeholder: 'Name, jersey or position',
            value: query,
            onChange: setQuery,
          }
        : null,
  };
}
