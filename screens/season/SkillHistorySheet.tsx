import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FirstFew } from '@/components/season/FirstFew';
import { TrendLine } from '@/components/season/TrendLine';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteRatings } from '@/hooks/season/use-delete-ratings';
import { formatDate } from '@/utils/format';
import type { TrackedSkill } from '@/utils/season/skills';

const TREND_SIZE = { width: 272, height: 104 };

interface Props {
  skill: TrackedSkill;
  isOwner: boolean;
  onEdit: () => void;
  onClose: () => void;
}

export function SkillHistorySheet({ skill: { name, history }, isOwner, onEdit, onClose }: Props): ReactNode {
  const deleteRatings = useDeleteRatings();
  // The last rating is the skill itself, which its editor deletes.
  const canDelete = isOwner && history.length > 1;
  return (
    <Sheet
      title={name}
      footer={isOwner && <Button label="Rename or delete" icon="edit-2" onPress={onEdit} />}
      onClose={onClose}
    >
      <Card style={styles.chart}>
        <TrendLine history={history} {...TREND_SIZE} />
      </Card>
      <FirstFew items={[...history].reverse()} count={10}>
        {(rating) => (
          <ListRow
            key={rating.id}
            standalone
            title={`${rating.rating} of 5`}
            subtitle={formatDate(rating.date)}
            trailing={
              canDelete && (
                <IconButton
                  label={`Delete the rating of ${formatDate(rating.date)}`}
                  icon="trash-2"
                  variant="quiet"
                  onPress={() => deleteRatings([rating], 'Rating deleted')}
                />
              )
            }
          />
        )}
      </FirstFew>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chart: { alignItems: 'center' } });
