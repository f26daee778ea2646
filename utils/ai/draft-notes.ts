import { ANY_SPORT } from '@/constants/sports';
import type { Brief, Draft } from '@/types/ai';
import { isDrawn } from '@/utils/ai/drill-content';
import { bannedContact } from '@/utils/analysis/contact';
import { hardRuns } from '@/utils/analysis/workload';
import { topicMatcher } from '@/utils/builder/topics';

export function uncoveredTags({ blocks }: Draft, tags: readonly string[]): string[] {
  const topicsOf = topicMatcher(tags.map((name) => ({ name })));
  const covered = blocks.flatMap(({ drill }) => topicsOf(drill)).map(({ name }) => name);
  return tags.filter((tag) => !covered.includes(tag));
}

/** What the coach should know before accepting. It follows the draft as blocks are swapped and dropped. */
export function draftNotes(draft: Draft, brief: Brief): string[] {
  const drills = draft.blocks.map(({ drill }) => drill);
  const uncovered = uncoveredTags(draft, brief.tags);
  const isPlan = brief.scope === 'plan';
  const notes = [
    ...drills.map((drill) => {
      const ban = bannedContact(brief, [drill]);
      return ban !== null && `${drill.name}: ${ban}`;
    }),
    ...draft.blocks.map(
      ({ drill, isNew }) =>
        isNew &&
        !isDrawn(drill) &&
        `${drill.name} came without a usable diagram. You can draw one after accepting.`,
    ),
    isPlan && drills[0]?.kind !== 'warmup' && "This practice doesn't start with a warmup.",
    hardRuns(drills).length > 0 && 'Three or more hard blocks run back to back.',
    uncovered.length > 0 && `Not covered: ${uncovered.join(', ')}.`,
    isPlan &&
      drills.every(({ sport }) => sport === ANY_SPORT) &&
      `These drills suit any sport. Add ${brief.sport} drills to your library to see them here.`,
  ];
  return [...new Set(notes.filter((note) => note !== false))];
}
