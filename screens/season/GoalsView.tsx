import { type ReactNode, useState } from 'react';
import { FirstFew } from '@/components/season/FirstFew';
import { Invitation } from '@/components/season/Invitation';
import { ObjectiveRow } from '@/components/season/ObjectiveRow';
import { Panes } from '@/components/season/Panes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { haptics } from '@/components/ui/haptics';
import { ProgressRing } from '@/components/ui/Progress';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { FocusAreas } from '@/screens/season/FocusAreas';
import { ObjectiveSheet } from '@/screens/season/ObjectiveSheet';
import type { SeasonViewProps } from '@/screens/season/season-view';
import type { Objective } from '@/types/records';
import { updateRecord } from '@/utils/edits/changes';
import { sortedByKey } from '@/utils/lists';
import { objectiveProgress, workOn } from '@/utils/season/objectives';
import { describeProgress } from '@/utils/season/seasons';

export function GoalsView({ season, isOwner }: SeasonViewProps): ReactNode {
  const today = useToday();
  const save = useSave();
  // Only the dropped ones sink, so that a row doesn't jump from under the finger that ticks it.
  const objectives = sortedByKey(
    useSeasonRecords('objectives', season.id),
    ({ status, title }) => `${Number(status === 'dropped')}${title.toLowerCase()}`,
  );
  const focusAreas = useSeasonRecords('focusAreas', season.id);
  const plans = useSeasonRecords('plans', season.id);
  const [editing, setEditing] = useState<{ objective?: Objective } | null>(null);
  const { achieved, total, share } = objectiveProgress(objectives);
  const percent = `${Math.round(share * 100)}%`;

  function toggle({ id, status }: Objective): void {
    haptics.choice();
    save(updateRecord('objectives', id, { status: status === 'achieved' ? 'open' : 'achieved' }));
  }

  return (
    <Panes>
      <Section
        title="Objectives"
        action={
          isOwner && (
            <Button label="Add objective" icon="plus" variant="quiet" onPress={() => setEditing({})} />
          )
        }
      >
        {objectives.length === 0 && (
          <Invitation message="No objectives yet. What should the team be able to do by the end of the season?" />
        )}
        {total > 0 && (
          <Card hero>
            <Row gap="md">
              <ProgressRing progress={share} label={`${percent} of objectives achieved`}>
                <Text variant="small" color="text">
                  {percent}
                </Text>
              </ProgressRing>
              <Column fill gap="xs">
                <Text variant="figure">
                  {achieved} of {total} achieved
                </Text>
                <Text variant="small">{describeProgress(season, today)}</Text>
              </Column>
            </Row>
          </Card>
        )}
        <FirstFew items={objectives} count={12}>
          {(objective) => (
            <ObjectiveRow
              key={objective.id}
              objective={objective}
              work={workOn(objective.id, focusAreas, plans, today)}
              canEdit={isOwner}
              onToggle={() => toggle(objective)}
              onEdit={() => setEditing({ objective })}
            />
          )}
        </FirstFew>
        {editing && <ObjectiveSheet seasonId={season.id} {...editing} onClose={() => setEditing(null)} />}
      </Section>
      <FocusAreas season={season} isOwner={isOwner} />
    </Panes>
  );
}
