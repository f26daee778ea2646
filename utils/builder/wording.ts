import { LIMITS } from '@/constants/limits';
import type { Brief } from '@/types/ai';
import { type Candidate, isMainPart } from '@/utils/builder/candidates';
import { type Topic, topicMatcher } from '@/utils/builder/topics';
import { capitalize } from '@/utils/format';

const PACES = ['at a pace that leaves time to correct', 'at a steady working pace', 'at full speed'];

const takeFirstTwo = (names: readonly string[]): string[] => [...new Set(names)].slice(0, 2);

/** Why the block is there. A topic is explained the first time that it comes up. */
export function reasonFor({ drill, topics }: Candidate, earlier: readonly Candidate[] = []): string {
  const topicsOf = topicMatcher(topics);
  const onTopic = drill.tags.filter((tag) => topicsOf({ name: '', tags: [tag] }).length > 0);
  const skills = takeFirstTwo(onTopic.length > 0 ? onTopic : drill.tags).join(' and ');
  if (drill.kind === 'warmup')
    return skills ? `Gets everyone moving, with some ${skills}.` : 'Gets everyone moving.';
  if (drill.kind === 'cooldown') return 'Brings the pace down and leaves a moment to talk.';

  const explained = earlier.filter((other) => isMainPart(other.drill)).flatMap((other) => other.topics);
  const fresh = topics.find((topic) => !explained.includes(topic));
  if (drill.kind === 'game') {
    if (fresh) return `A game that rewards ${fresh.phrase}.`;
    return `Puts ${skills || "the day's work"} to the test in a game.`;
  }
  if (fresh) return `Works on ${fresh.phrase}.`;
  return `${onTopic.length > 0 ? 'More' : 'Adds'} ${skills || 'repetitions'}, ${PACES[drill.intensity - 1]}.`;
}

/** Named after the two topics that matter most among those it covers, such as "Passing and serving". */
export function titleFor(
  { ageGroup, sport }: Brief,
  wanted: readonly Topic[],
  chosen: readonly Candidate[],
): string {
  const covered = wanted.filter(
    (topic) => topic.name.length <= LIMITS.labelLength && chosen.some(({ topics }) => topics.includes(topic)),
  );
  const names = takeFirstTwo(covered.map(({ name }) => name.toLowerCase()));
  // A name such as "transition and finishing" is already a pair.
  const title = names.some((name) => name.includes(' and ')) ? names[0] : names.join(' and ');
  return title ? capitalize(title) : `${ageGroup} ${sport} practice`;
}
