import type { Athlete } from '@/types/records';
import type { PublicAthlete } from '@/types/share-public';
import { isSuffix, parseNameCell } from '@/utils/import/roster/cells';
import { groupBy, sortedByKey, sortedByName } from '@/utils/lists';

type Named = Pick<Athlete, 'id' | 'name' | 'jersey'>;

/** Coaches jot things beside a name: "Maya Chen (asthma)", "Maya Chen - asthma", "Maya Chen, asthma". */
const REMARK = /[([][^)\]]*[)\]]?|(?<=\p{L}\S*)(?: [-–—/|] |[:;]).*|(?<=\S \S+), \p{Ll}.*/gsu;

const isCapitals = (word: string): boolean => /^\p{Lu}[\p{Lu}'’-]{2,}$/u.test(word);

/** The words of a name, given name first, also from "Chen, Maya" and "CHEN Maya". */
export function nameWords(typed: string): string[] {
  const words = parseNameCell(typed.normalize().replace(REMARK, ' ').trim(), true)
    .name.split(/[\s_]+/)
    .filter((word) => /\p{L}/u.test(word) && !isSuffix(word));
  const given = words.findIndex((word) => !isCapitals(word));
  return given > 0 ? [...words.slice(given), ...words.slice(0, given)] : words;
}

const UNSPACED_SCRIPT = /[\p{Script=Han}\p{Script=Hangul}]/u;

/** Chinese, Japanese and Korean full names are one word. This masks the middle, or the second of two characters. */
function maskUnspacedName(name: string): string {
  const [firstCharacter, ...otherCharacters] = name;
  const lastCharacter = otherCharacters.length > 1 ? otherCharacters.at(-1) : '';
  return `${firstCharacter}*${lastCharacter}`;
}

/** Middle words are dropped, since any of them may be a surname. */
function shortName({ name }: Named): string {
  const [first = 'Athlete', ...rest] = nameWords(name);
  const initial = /\p{L}/u.exec(rest.at(-1) ?? '')?.[0];
  if (initial) return `${first} ${initial.toUpperCase()}.`;
  return UNSPACED_SCRIPT.test(first) ? maskUnspacedName(first) : first;
}

function byPublicName(athletes: readonly Named[]): Map<string, PublicAthlete[]> {
  const named = [...groupBy(athletes, shortName)].flatMap(([name, namesakes]) =>
    namesakes.map(({ id, jersey }) => {
      const shirt = namesakes.length > 1 && jersey.trim().replace(/^#/, '');
      return { id, name: shirt ? `${name} #${shirt}` : name };
    }),
  );
  return groupBy(named, ({ name }) => name);
}

/** First name and last initial. The jersey breaks a tie; failing that a number does, never more of the surname. */
export function publicAthletes(athletes: readonly Named[]): PublicAthlete[] {
  const distinct = [...byPublicName(athletes).values()].flatMap((tied) =>
    tied.length === 1
      ? tied
      : sortedByKey(tied, ({ id }) => id).map(({ id, name }, index) => ({
          id,
          name: `${name} (${index + 1})`,
        })),
  );
  return sortedByName(distinct);
}

/** The public names that a family couldn't tell from another child's. */
export function ambiguousNames(athletes: readonly Named[]): string[] {
  return [...byPublicName(athletes)].flatMap(([name, tied]) => (tied.length > 1 ? name : []));
}
