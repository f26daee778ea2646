import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ShortcutTile } from '@/components/home/ShortcutTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  /** False where the screen's main button generates a practice already. */
  offersGenerate: boolean;
  onOpen: (sheet: 'ai' | 'library' | 'newPlan') => void;
}

export function Shortcuts({ offersGenerate, onOpen }: Props): ReactNode {
  return (
    <Column gap="snug">
      <Text variant="section">Shortcuts</Text>
      <Row wrap gap="snug">
        {offersGenerate ? (
          <ShortcutTile icon="zap" label="Generate practice" onPress={() => onOpen('ai')} />
        ) : (
          <ShortcutTile icon="file-plus" label="New plan" onPress={() => onOpen('newPlan')} />
        )}
        <ShortcutTile icon="grid" label="Build from library" onPress={() => onOpen('library')} />
        <ShortcutTile icon="layers" label="Drill Library" onPress={() => router.push('/drills')} />
        <ShortcutTile icon="users" label="Roster" onPress={() => router.navigate('/connect?view=roster')} />
        <ShortcutTile icon="map-pin" label="Locations" onPress={() => router.push('/locations')} />
        <ShortcutTile icon="hash" label="Enter code" onPress={() => router.push('/s')} />
      </Row>
    </Column>
  );
}
