import type { Brief, Draft, DraftBlock, DrillOutline, Material } from '@/types/ai';
import type { BlockKind } from '@/types/fields';
import { fittedTo, minutesToFill } from '@/utils/ai/draft-edits';
import { isHard } from '@/utils/analysis/workload';
import { type Candidate, rankDrills, scoreWithin } from '@/utils/builder/candidates';
import { suitsTeam } from '@/utils/builder/library';
import { chooseMainPart, ofKind, usualMinutes } from '@/utils/builder/main-part';
import { type Topic, topicsFor } from '@/utils/builder/topics';
import { reasonFor, titleFor } from '@/utils/builder/wording';
import { countOf } from '@/utils/format';
import { newId } from '@/utils/ids';
import { focusTagsOf } from '@/utils/sport';

/** Run for longer than this, against its usual minutes, a drill goes stale. */
const MOST_STRETCH = 1.5;
const SHORTEST_WITH_COOLDOWN = 30;

export type Built<Source extends DrillOutline> = { draft: Draft<Source> } | { lack: string };

// 10 and 5 minutes of an hour, growing more slowly than the practice does.
const warmupTime = (minutes: number): number => Math.round(3 + minutes / 9);
const cooldownTime = (minutes: number): number => Math.round(2 + minutes / 20);

const teamWords = ({ ageGroup, sport, playerCount }: Brief): string =>
  `${ageGroup} ${sport} with ${countOf(playerCount, 'player')}`;

const lacks = (what: string, brief: Brief): { lack: string } => ({
  lack: `Your library has no ${what} for ${teamWords(brief)}. Add one, or change the age group or player count.`,
});

/** With nothing to go by, a practice still gets a theme. Skills with more drills come up more often. */
function drawThemes(brief: Brief, library: readonly DrillOutline[], random: () => number): Topic[] {
  const listed = focusTagsOf(brief.sport);
  const tags = library
    .filter((drill) => drill.kind === 'drill' && suitsTeam(drill, brief))
    .flatMap((drill) => drill.tags.find((tag) => listed.includes(tag)) ?? []);
  const draw = (among: string[]): string[] => among.splice(Math.floor(random() * among.length), 1);
  const first = draw(tags);
  const names = [...first, ...draw(tags.filter((tag) => !first.includes(tag)))];
  return names.map((name) => ({ name, weight: 4, phrase: `${name}, a theme of this practice` }));
}

function bestFor<Choice extends Candidate>(kind: BlockKind, ranked: Choice[], minutes: number): Choice[] {
  return ofKind(ranked, kind).sort(
    (first, second) => scoreWithin(second, minutes) - scoreWithin(first, minutes),
  );
}

/** One at most, and none that is hard. */
function chooseCooldowns<Choice extends Candidate>(ranked: Choice[], planMinutes: number): Choice[] {
  if (planMinutes < SHORTEST_WITH_COOLDOWN) return [];
  return bestFor('cooldown', ranked, cooldownTime(planMinutes))
    .filter(({ drill }) => !isHard(drill))
    .slice(0, 1);
}

/** A second warmup joins only where there is time for most of it, and the gentler one leads. */
function chooseWarmups<Choice extends Candidate>(ranked: Choice[], minutes: number): Choice[] {
  const [first, ...others] = bestFor('warmup', ranked, minutes);
  if (!first) return [];
  const second = others.find((other) => usualMinutes([first, other]) <= minutes * 1.2);
  return (second ? [first, second] : [first]).sort(
    (one, other) => one.drill.intensity - other.drill.intensity,
  );
}

/** Each part of the practice shares out its own minutes. */
function blocksOf<Source extends DrillOutline>(
  ...parts: (readonly [chosen: Candidate<Source>[], minutes: number])[]
): DraftBlock<Source>[] {
  const all = parts.flatMap(([chosen]) => chosen);
  const blockOf = (candidate: Candidate<Source>): DraftBlock<Source> => ({
    id: newId(),
    drill: candidate.drill,
    isNew: false,
    minutes: candidate.drill.minutes,
    reason: reasonFor(candidate, all.slice(0, all.indexOf(candidate))),
  });
  return parts.flatMap(([chosen, minutes]) => fittedTo(chosen.map(blockOf), minutes)!);
}

function buildPlan<Source extends DrillOutline>(
  brief: Brief,
  material: Material<Source>,
  random: () => number,
): Built<Source> {
  const known = topicsFor(brief.tags, material.season);
  const wanted = known.length > 0 ? known : drawThemes(brief, material.library, random);
  const ranked = rankDrills(brief, material, wanted, random);

  const warmups = chooseWarmups(ranked, warmupTime(brief.minutes));
  if (warmups.length === 0) return lacks('warmup', brief);
  const cooldowns = chooseCooldowns(ranked, brief.minutes);
  const longest = (chosen: Candidate[]): number => Math.floor(usualMinutes(chosen) * MOST_STRETCH);
  const opening = Math.min(warmupTime(brief.minutes), longest(warmups));
  const closing = Math.min(cooldownTime(brief.minutes), longest(cooldowns));

  const minutes = brief.minutes - opening - closing;
  const hardBefore = warmups.filter(({ drill }) => isHard(drill)).length;
  const main = chooseMainPart(ranked, { minutes, hardBefore, ageGroup: brief.ageGroup });
  if (main.length === 0) return lacks('drill or game', brief);
  if (
    longest(main) < minutes ||
    !fittedTo(
      main.map(({ drill }) => drill),
      minutes,
    )
  ) {
    const reach = opening + usualMinutes(main) + closing;
    return {
      lack: `Your library has drills and games for about ${reach} minutes of ${teamWords(brief)}. Shorten the practice or add drills.`,
    };
  }
  const blocks = blocksOf([warmups, opening], [main, minutes], [cooldowns, closing]);
  return { draft: { title: titleFor(brief, wanted, main), blocks } };
}

/** Composes what the brief asks for out of existing drills, or says what the library lacks. */
export function buildDraft<Source extends DrillOutline>(
  brief: Brief,
  material: Material<Source>,
  random: () => number,
): Built<Source> {
  if (brief.scope === 'plan') return buildPlan(brief, material, random);
  const ranked = rankDrills(brief, material, topicsFor(brief.tags, material.season), random);
  const choices = ofKind(ranked, brief.scope);
  const best = choices.find(({ drill }) => !material.turnedDown?.includes(drill.id)) ?? choices[0];
  if (!best) return lacks(brief.scope, brief);
  return { draft: { title: best.drill.name, blocks: blocksOf([[best], minutesToFill(brief)]) } };
}
