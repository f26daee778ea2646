import type { DrillOutline, SeasonContext } from '@/types/ai';

/** Something that a practice should work on. */
export interface Topic {
  readonly name: string;
  readonly weight: number;
  /** Continues a sentence such as "Works on …". */
  readonly phrase: string;
}

/** The coach's own focus comes first, then what the season points to. */
export function topicsFor(tags: readonly string[], season: SeasonContext | null): Topic[] {
  const chosen = tags.map((name) => ({ name, weight: 6, phrase: `${name}, your focus for this practice` }));
  if (!season) return chosen;
  const { focusOfTheDay, lowestRatedSkills, openObjectives, phase } = season;
  const fromSeason = [
    ...focusOfTheDay.map((name) => ({ name, weight: 4, phrase: `the day's focus, “${name}”` })),
    ...lowestRatedSkills.map(({ name, rating }) => ({
      name,
      weight: 5.5 - rating,
      phrase: `${name.toLowerCase()}, which you last rated ${rating} of 5`,
    })),
    ...openObjectives.map(({ title }) => ({ name: title, weight: 1.5, phrase: `your objective “${title}”` })),
    ...(phase ? [{ name: phase.focus, weight: 1, phrase: `this phase's focus, “${phase.focus}”` }] : []),
  ];
  const share = chosen.length > 0 ? 0.4 : 1;
  return [...chosen, ...fromSeason.map((topic) => ({ ...topic, weight: topic.weight * share }))];
}

/** Rough stems, enough for "serve" to meet "serving" and "defense" to meet "defending". */
function stemsOf(text: string): string[] {
  return (text.toLowerCase().match(/[^\s,.:;/&()-]+/g) ?? []).map((word) =>
    word.startsWith('defen') ? 'defen' : word.replace(/(ing|es|e|s)$/, '').replace(/(.)\1$/, '$1'),
  );
}

const isWithin = (part: string[], whole: string[]): boolean =>
  part.length > 0 && part.every((stem) => whole.includes(stem));

/** A drill is about a topic that its name or a tag spells out, or that mentions one of its tags. */
export function topicMatcher<Named extends { name: string }>(
  topics: readonly Named[],
): (drill: Pick<DrillOutline, 'name' | 'tags'>) => Named[] {
  const stemmed = topics.map((topic) => ({ topic, stems: stemsOf(topic.name) }));
  // A thousand drills share a few dozen tags.
  const topicsByTag = new Map<string, typeof stemmed>();

  function topicsOfTag(tag: string): typeof stemmed {
    if (!topicsByTag.has(tag)) {
      const words = stemsOf(tag);
      topicsByTag.set(
        tag,
        stemmed.filter(({ stems }) => isWithin(words, stems) || isWithin(stems, words)),
      );
    }
    return topicsByTag.get(tag)!;
  }

  return ({ name, tags }) => {
    const tagged = tags.flatMap(topicsOfTag);
    const nameStems = stemsOf(name);
    return stemmed
      .filter((entry) => tagged.includes(entry) || isWithin(entry.stems, nameStems))
      .map(({ topic }) => topic);
  };
}
