import type { ReactNode } from 'react';
import { FirstFew } from '@/components/season/FirstFew';
import { TrendChart } from '@/components/season/TrendChart';
import { Button, IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteRatings } from '@/hooks/season/use-delete-ratings';
import { formatDate } from '@/utils/format';
import type { TrackedSkill } from '@/utils/season/skills';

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
      <TrendChart history={history} />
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
