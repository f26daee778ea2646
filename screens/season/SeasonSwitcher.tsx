import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Badge } from '@/components/ui/Status';
import { useCurrentSeason } from '@/hooks/season/use-current-season';
import { useWorkspace } from '@/hooks/use-workspace';
import { SeasonSheet } from '@/screens/season/SeasonSheet';
import { joinFacts } from '@/utils/format';
import { formatRange } from '@/utils/season/wording';

export function SeasonSwitcher(): ReactNode {
  const { season: current, seasons, choose } = useCurrentSeason();
  const { uid } = useWorkspace();
  const [step, setStep] = useState<'list' | 'create' | null>(null);
  const close = (): void => setStep(null);
  return (
    <>
      <IconButton label="Switch season" icon="list" onPress={() => setStep('list')} />
      {step === 'list' && (
        <Sheet
          title="Seasons"
          onClose={close}
          footer={
            <Button label="Create season" icon="plus" variant="primary" onPress={() => setStep('create')} />
          }
        >
          <ListGroup>
            {seasons.map((season) => (
              <ListRow
                key={season.id}
                icon={season.groupId ? 'users' : 'flag'}
                title={season.name}
                subtitle={joinFacts(
                  `${season.ageGroup} ${season.sport}`,
                  formatRange(season),
                  season.ownerId !== uid && 'Shared with you',
                )}
                trailing={season === current ? <Badge label="Open" tone="accent" /> : undefined}
                onPress={() => {
                  choose(season.id);
                  close();
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
      {step === 'create' && (
        <SeasonSheet onCreated={() => router.setParams({ view: 'calendar' })} onClose={close} />
      )}
    </>
  );
}
