import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/Screen';
import { useOwnRecords } from '@/hooks/use-records';
import { LocationSheet } from '@/screens/location/LocationSheet';
import { SyncMark } from '@/screens/sync/SyncMark';
import type { Location } from '@/types/records';
import { sortedByName } from '@/utils/lists';

export function LocationsScreen(): ReactNode {
  const locations = sortedByName(useOwnRecords('locations'));
  const [editing, setEditing] = useState<{ location?: Location } | null>(null);
  const add = <Button label="Add location" icon="plus" variant="primary" onPress={() => setEditing({})} />;
  return (
    <StackScreen title="Locations" subtitle={<SyncMark />} parent="/" footer={locations.length > 0 && add}>
      {locations.length === 0 ? (
        <EmptyState
          icon="map-pin"
          title="No locations yet"
          message="Add your gyms, rinks and fields once, then pick them in any plan."
        >
          {add}
        </EmptyState>
      ) : (
        <ListGroup>
          {locations.map((location) => (
            <ListRow
              key={location.id}
              icon="map-pin"
              title={location.name}
              subtitle={location.addressText}
              onPress={() => setEditing({ location })}
            />
          ))}
        </ListGroup>
      )}
      {editing && <LocationSheet location={editing.location} onClose={() => setEditing(null)} />}
    </StackScreen>
  );
}
