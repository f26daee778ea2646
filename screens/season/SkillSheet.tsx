import type { ReactNode } from 'react';
import { RatingDiscs } from '@/components/season/RatingDiscs';
import { Segmented } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { optionsOf } from '@/components/ui/options';
import { TextField } from '@/components/ui/TextField';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { useDeleteRatings } from '@/hooks/season/use-delete-ratings';
import { useSaveEdits } from '@/hooks/season/use-save-edits';
import { SKILL_CATEGORIES } from '@/types/season';
import {
  rateSkill,
  ratingSchemaApartFrom,
  renameSkill,
  type Skill,
  type TrackedSkill,
} from '@/utils/season/skills';

interface Props {
  seasonId: string;
  /** The day of a new skill's first rating. */
  date: string;
  tracked: readonly TrackedSkill[];
  /** One of `tracked` to edit, or a suggestion to start tracking. */
  skill?: Skill;
  onClose: () => void;
}

export function SkillSheet({ seasonId, date, tracked, skill, onClose }: Props): ReactNode {
  const existing = tracked.find((other) => other === skill);
  const form = useFieldsForm(ratingSchemaApartFrom(tracked.filter((other) => other !== existing)), {
    seasonId,
    date,
    name: skill?.name ?? '',
    category: skill?.category ?? 'skill',
    rating: 3,
  });
  const saveEdits = useSaveEdits();
  const deleteRatings = useDeleteRatings();
  return (
    <FormSheet
      title={existing ? 'Edit skill' : 'Track a skill'}
      form={form}
      onSave={(values) =>
        saveEdits(
          existing ? renameSkill(existing, values) : [rateSkill(seasonId, values, date, values.rating)],
        )
      }
      onDelete={existing && (() => deleteRatings(existing.history, 'Skill and its ratings deleted'))}
      onClose={onClose}
    >
      <TextField label="Name" placeholder="Reading the game" autoFocus={!skill} {...form.field('name')} />
      <Segmented label="Category" options={optionsOf(SKILL_CATEGORIES)} {...form.field('category')} />
      {!existing && (
        <Field label="First rating" hint="1 is just starting. 5 holds up in a game.">
          <RatingDiscs label="First rating" {...form.field('rating')} />
        </Field>
      )}
    </FormSheet>
  );
}
