import type { Brief, Draft, DraftBlock, Material } from '@/types/ai';
import { rankDrills } from '@/utils/builder/candidates';
import { ofKind } from '@/utils/builder/main-part';
import { topicsFor } from '@/utils/builder/topics';
import { reasonFor } from '@/utils/builder/wording';

const MOST_ALTERNATIVES = 12;

/** The block as it would be with each other drill of its kind that suits the team, the best first. */
export function alternativesTo(
  block: DraftBlock,
  draft: Draft,
  brief: Brief,
  material: Material,
): DraftBlock[] {
  const wanted = topicsFor(brief.tags, material.season);
  const alike = block.drill.tags.map((name) => ({ name, weight: 2, phrase: name }));
  const used = draft.blocks.map(({ drill }) => drill.starterId ?? drill.id);
  return ofKind(rankDrills(brief, material, [...wanted, ...alike]), block.drill.kind)
    .filter(({ drill }) => !used.includes(drill.starterId ?? drill.id))
    .slice(0, MOST_ALTERNATIVES)
    .map((candidate) => {
      const topics = candidate.topics.filter((topic) => wanted.includes(topic));
      return { ...block, drill: candidate.drill, isNew: false, reason: reasonFor({ ...candidate, topics }) };
    });
}
