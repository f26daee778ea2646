import type { RecordChange } from '@/types/edit';
import type { SkillRating } from '@/types/records';
import { ratingFieldsSchema, type SkillCategory } from '@/types/season';
import { deleteRecord, upsertRecord } from '@/utils/edits/changes';
import { capitalize } from '@/utils/format';
import { stableId } from '@/utils/ids';
import { packEdits } from '@/utils/import/batches';
import { compareKeys, groupBy, sortedByName } from '@/utils/lists';
import { focusTagsOf } from '@/utils/sport';

export type Skill = Pick<SkillRating, 'name' | 'category'>;

/** A skill has no record of its own: it is the ratings that share a name. */
export interface TrackedSkill extends Skill {
  readonly latest: SkillRating;
  /** Oldest first. */
  readonly history: readonly SkillRating[];
}

const USUAL_ABILITIES = ['speed', 'agility', 'conditioning'];
const ABILITY = /speed|agility|conditioning|coordination|strength|mobility|footwork/;
const TACTIC =
  /defen|offense|transition|possession|set pieces|team|breakouts|forecheck|support|communication/;

/** "Passing" and " passing" are one skill. */
export const skillKey = (name: string): string => name.trim().normalize().toLowerCase();

/** One rating per skill per date: every device writes the same record, and the later write wins. */
export function rateSkill(
  seasonId: string,
  { name, category }: Skill,
  date: string,
  rating: number,
): RecordChange[] {
  const id = stableId(seasonId, skillKey(name), date);
  return upsertRecord('ratings', id, { seasonId, name: name.trim(), category, date, rating });
}

/** The skills in one season's ratings, by name. */
export function trackedSkills(ratings: readonly SkillRating[]): TrackedSkill[] {
  const byDate = [...ratings].sort(
    (first, second) => compareKeys(first.date, second.date) || first.updatedAt - second.updatedAt,
  );
  const skills = Array.from(groupBy(byDate, ({ name }) => skillKey(name)).values(), (history) => {
    const latest = history.at(-1)!;
    return { name: latest.name, category: latest.category, latest, history };
  });
  return sortedByName(skills);
}

export function ratingOn({ history }: TrackedSkill, date: string): SkillRating | undefined {
  return history.findLast((rating) => rating.date === date);
}

/** A second skill of one name would overwrite the first one's ratings. */
export function ratingSchemaApartFrom(others: readonly Skill[]): typeof ratingFieldsSchema {
  const taken = new Set(others.map(({ name }) => skillKey(name)));
  return ratingFieldsSchema.refine(({ name }) => !taken.has(skillKey(name)), {
    path: ['name'],
    error: 'You already track this.',
  });
}

/** The name is part of a rating's id, so under a new name each rating moves to a new record. */
export function renameSkill({ history }: TrackedSkill, renamed: Skill): RecordChange[][] {
  return packEdits(
    history.map(({ id, seasonId, date, rating }) => {
      const changes = rateSkill(seasonId, renamed, date, rating);
      return changes[0]!.id === id ? changes : [...changes, deleteRecord('ratings', id)];
    }),
  );
}

function categoryOfTag(tag: string): SkillCategory {
  if (ABILITY.test(tag)) return 'athletic';
  return TACTIC.test(tag) ? 'tactic' : 'skill';
}

/** They are named after the sport's focus tags, so that planned minutes line up with ratings. */
export function suggestedSkills(sport: string, tracked: readonly Skill[] = []): Skill[] {
  const taken = new Set(tracked.map(({ name }) => skillKey(name)));
  return [...new Set([...focusTagsOf(sport), ...USUAL_ABILITIES])]
    .filter((tag) => !taken.has(tag))
    .map((tag) => ({ name: capitalize(tag), category: categoryOfTag(tag) }));
}
