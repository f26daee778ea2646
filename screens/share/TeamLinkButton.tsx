import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/ui/Choices';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveSeasons } from '@/hooks/season/use-active-seasons';
import { TeamLinkSheet } from '@/screens/share/TeamLinkSheet';
import type { Season } from '@/types/records';
import { sortedByName } from '@/utils/lists';

function TeamLinkChooser({ seasons, onClose }: { seasons: Season[]; onClose: () => void }): ReactNode {
  const [seasonId, setSeasonId] = useState(seasons.length === 1 ? seasons[0]!.id : null);
  if (seasonId) return <TeamLinkSheet seasonId={seasonId} onClose={onClose} />;
  return (
    <Sheet title="Which team?" onClose={onClose}>
      <ListGroup>
        {sortedByName(seasons).map(({ id, name, ageGroup, sport }) => (
          <ListRow
            key={id}
            icon="flag"
            title={name}
            subtitle={`${ageGroup} ${sport}`}
            onPress={() => setSeasonId(id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

/** Renders nothing unless the coach owns a season that has not ended. */
export function TeamLinkButton(): ReactNode {
  const seasons = useActiveSeasons();
  const [isOpen, setIsOpen] = useState(false);
  if (seasons.length === 0) return null;
  return (
    <>
      <Chip label="Team link" icon="link" onPress={() => setIsOpen(true)} />
      {isOpen && <TeamLinkChooser seasons={seasons} onClose={() => setIsOpen(false)} />}
    </>
  );
}
