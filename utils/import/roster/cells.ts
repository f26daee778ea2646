import type { FieldsOf } from '@/types/records';
import { foldWords, isPlaceholder, tidy, wordSet } from '@/utils/import/words';

const CONTACT = /[^\s@<(,]{1,64}@[^\s@>),]+\.\w+|\+?\(?\d(?:[ ().-]{0,2}\d){6,}/g;
const LIST_MARKER = /^(?:\d{1,3}[.)](?!\d)|[-–*](?= )|[•·▪◦●✓✔☐☑✅])\s*/;
const CHAT_BOLD = /\*{1,2}([^*]+)\*{1,2}/g;
const SUFFIX = /^(?:jr|sr|jnr|snr|ii|iii|iv)\.?$/i;
const JERSEY = /^(?:#|n[or]\.?|n[°º])? ?(\d{1,3})(?:[.,]0+)?$/i;

const POSITIONS = wordSet(`goalkeeper goalie keeper goaltender defender defence defense defenseman midfield
  midfielder forward striker winger wing back fullback halfback quarterback linebacker receiver sweeper guard
  center centre setter libero hitter blocker opposite outside middle pitcher catcher infield outfield shortstop
  attack attacker prop hooker flanker pivot bowler batter gk def mid fwd pg sg sf pf lw rw cb lb rb cm mb ds qb`);
const POSITION_QUALIFIERS = wordSet(
  'left right point shooting small power defensive attacking central wide full half goal',
);

const GUARDIANS =
  wordSet(`parent guardian mother father mom mum dad carer caregiver emergency contact kin eltern
  mutter vater erziehungsberechtigte padre madre tutor responsable pere mere genitore ouder responsavel`);

const isIn = (words: ReadonlySet<string>, word: string): boolean =>
  words.has(word) || words.has(word.replace(/s$/, ''));

const withoutContacts = (cell: string): string => tidy(cell.replace(CONTACT, ' '));

export const isJersey = (cell: string): boolean => JERSEY.test(cell);

export const mentionsGuardian = (cell: string): boolean =>
  foldWords(cell)
    .split(' ')
    .some((word) => isIn(GUARDIANS, word));

export function isPosition(cell: string): boolean {
  const words = foldWords(cell)
    .split(' ')
    .filter((word) => !POSITION_QUALIFIERS.has(word));
  return words.length > 0 && words.every((word) => isIn(POSITIONS, word));
}

export function couldBeName(cell: string): boolean {
  return (
    /\p{L}/u.test(withoutContacts(cell)) &&
    !isJersey(cell) &&
    !/^(yes|no|true|false|male|female|u-?\d+)$/i.test(cell)
  );
}

/** Also a spreadsheet's error, such as #REF!. */
const isBlank = (cell: string): boolean => isPlaceholder(cell) || /^#[A-Z/0]+[!?]$/.test(cell);

/** `#7` and `7.0` are 7; `00` and `07` stay as they are, since they are other shirts than 0 and 7. */
export function cleanJersey(cell: string): string {
  if (isBlank(cell)) return '';
  const text = /^\d(\.\d+)?e\+?\d+$/i.test(cell) ? String(Number(cell)) : cell.normalize('NFKC');
  return JERSEY.exec(text)?.[1] ?? withoutContacts(text).replace(/^# ?/, '');
}

export function cleanPosition(cell: string): string {
  return isBlank(cell) ? '' : withoutContacts(cell).replace(/ ?\| ?/g, ', ');
}

export const isSuffix = (cell: string): boolean => SUFFIX.test(cell);

export function joinName(first: string, last: string): string {
  return tidy(SUFFIX.test(first) ? `${last} ${first}` : `${first} ${last}`);
}

/** "King, Martin, Jr." and "King, Jr., Martin" both give "Martin King Jr.". */
function givenNameFirst(name: string): string {
  const parts = name.split(',').map(tidy);
  const [last = '', ...given] = parts.filter((part) => !SUFFIX.test(part));
  return tidy([...given, last, ...parts.filter((part) => SUFFIX.test(part))].join(' '));
}

/** Reads a name with whatever was typed around it: "3. #7 Maya Chen (setter) 555-010-0199". */
export function parseNameCell(cell: string, takesBareNumber: boolean): FieldsOf<'athletes'> {
  const found = { jersey: '', position: '' };
  const takeAside = (aside: string): boolean => {
    if (isJersey(aside)) found.jersey = cleanJersey(aside);
    else if (isPosition(aside)) found.position = aside;
    else return aside === '' || mentionsGuardian(aside);
    return true;
  };
  const takeNumber = (_: string, digits: string): string => {
    found.jersey ||= digits;
    return ' ';
  };

  const parts = withoutContacts(cell.replace(LIST_MARKER, '').replace(CHAT_BOLD, '$1'))
    .replace(/[(<[]([^()<>[\]]*)[)>\]]/g, (whole, aside: string) => (takeAside(aside.trim()) ? ' ' : whole))
    .replace(/(?:#|\bno\.) ?(\d{1,3})\b/i, takeNumber)
    .split(/(?:^| )[-–—](?: |$)/)
    .map(tidy);
  let name = parts
    .filter((part, index) => (index === 0 && couldBeName(part)) || !takeAside(part))
    .join(' - ');
  if (takesBareNumber)
    name = name.replace(/^(\d{1,3})[ :-]+(?=\p{L})/u, takeNumber).replace(/ (\d{1,3})$/, takeNumber);
  return { name: givenNameFirst(name), ...found };
}
