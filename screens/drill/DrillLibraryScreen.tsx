import { type ReactNode, useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/Screen';
import { useIsShort } from '@/components/ui/use-is-short';
import { useIsWide } from '@/components/ui/use-is-wide';
import { openDrill, openNewDrill, useDrillActions } from '@/hooks/drill/use-drill-actions';
import { useCoach, useRecord } from '@/hooks/use-records';
import { DrillBrowser } from '@/screens/drill/DrillBrowser';
import { DrillMenu } from '@/screens/drill/DrillMenu';
import { StarterSheet } from '@/screens/drill/StarterSheet';
import { SyncMark } from '@/screens/sync/SyncMark';
import type { StarterDrill } from '@/types/content';
import { NO_FILTER } from '@/utils/drill/drill-filter';
import { drillName } from '@/utils/drill/new-drill';

export function DrillLibraryScreen(): ReactNode {
  const { sport } = useCoach();
  const { create } = useDrillActions();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const isButtonInHeader = isWide || isShort;
  const [starter, setStarter] = useState<StarterDrill | null>(null);
  const [menuDrillId, setMenuDrillId] = useState<string | null>(null);
  const [newestId, setNewestId] = useState<string | null>(null);
  const menuDrill = useRecord('drills', menuDrillId);

  function drawNew(): void {
    const drill = create(sport);
    if (!drill) return;
    setNewestId(drill.id);
    openNewDrill(drill);
  }

  const add = <Button label="New drill" icon="plus" variant="primary" onPress={drawNew} />;
  return (
    <StackScreen
      fixed
      double
      title="Drill Library"
      subtitle={<SyncMark />}
      parent="/"
      actions={isButtonInHeader && add}
      footer={!isButtonInHeader && add}
    >
      <DrillBrowser
        // Browsing starts afresh, so that the coach comes back to the drill they have just drawn.
        key={newestId}
        firstFilters={{ mine: NO_FILTER, starters: { ...NO_FILTER, sport } }}
        onOpen={(drill) => ('ownerId' in drill ? openDrill(drill) : setStarter(drill))}
        renderAction={(drill) =>
          'ownerId' in drill && (
            <IconButton
              label={`More for ${drillName(drill)}`}
              icon="more-horizontal"
              onPress={() => setMenuDrillId(drill.id)}
            />
          )
        }
      />
      {starter && <StarterSheet starter={starter} onClose={() => setStarter(null)} />}
      {menuDrill && <DrillMenu drill={menuDrill} onClose={() => setMenuDrillId(null)} />}
    </StackScreen>
  );
}
