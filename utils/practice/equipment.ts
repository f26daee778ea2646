import type { Block } from '@/types/plan';
import type { DrillsById } from '@/utils/analysis/block-findings';
import { capitalize } from '@/utils/format';
import { groupBy } from '@/utils/lists';

interface Need {
  readonly text: string;
  /** 0 when the coach gave no number. */
  readonly count: number;
  /** The words after the number: "cones per pair". */
  readonly what: string;
}

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];

/** The number in "10 m rope" is a size. */
const UNIT = /^(c?m|ft|in|yd|kg|lb|x|meters?|foot|feet|inch|yards?)\b/i;

/** Athletes are shared out among stations, so what each of them needs doesn't add up. */
const PER_ATHLETE = /\bper (player|pair)\b/i;

function countIn(word: string): number {
  if (/^\d{1,3}$/.test(word)) return Number(word);
  return /^an?$/.test(word) ? 1 : NUMBER_WORDS.indexOf(word) + 1;
}

function readNeed(entry: string): Need {
  const words = entry.trim().split(/\s+/);
  const [text, what] = [words.join(' '), words.slice(1).join(' ')];
  const count = what === '' || UNIT.test(what) ? 0 : countIn(words[0]!.toLowerCase());
  return { text, count, what: count > 0 ? what : text };
}

const keyOf = ({ what }: Need): string => what.toLowerCase().replace(/s\b/g, '');
const thingOf = (need: Need): string => keyOf(need).split(' per ')[0]!;

const largest = (alike: readonly Need[]): Need =>
  alike.reduce((most, need) => (need.count > most.count ? need : most));

function addedUp(alike: readonly Need[]): Need {
  const most = largest(alike);
  const count = alike.reduce((sum, need) => sum + need.count, 0);
  if (count === most.count || PER_ATHLETE.test(most.what)) return most;
  return { count, what: most.what, text: `${count} ${most.count === 1 ? '× ' : ''}${most.what}` };
}

/** Several needs for one thing read "Cones (6, 2 per pair)". */
function inWords(needs: readonly Need[]): string {
  if (needs.length === 1) return needs[0]!.text;
  const parts = ({ what }: Need): string[] => what.split(/ (?=per )/i);
  const amounts = needs.map((need) => [need.count, ...parts(need).slice(1)].filter(Boolean).join(' '));
  return `${capitalize(parts(largest(needs))[0]!)} (${amounts.filter(Boolean).join(', ')})`;
}

function needsOf(block: Block, drills: DrillsById): Need[] {
  const entries = (block.stations ?? [block]).flatMap(
    ({ drillId }) => drills.get(drillId ?? '')?.equipment ?? [],
  );
  const needs = entries.map(readNeed).filter(({ text }) => text !== '');
  return Array.from(groupBy(needs, keyOf).values(), addedUp);
}

/** What to bring. Stations run at once, so their needs add up; blocks run in turn, so the largest need is enough. */
export function equipmentFor(blocks: readonly Block[], drills: DrillsById): string[] {
  const needs = Array.from(
    groupBy(
      blocks.flatMap((block) => needsOf(block, drills)),
      keyOf,
    ).values(),
    largest,
  );
  return Array.from(groupBy(needs, thingOf).values(), inWords);
}
