import { isJersey, mentionsGuardian } from '@/utils/import/roster/cells';
import { headingWords } from '@/utils/import/table';
import type { RosterField } from '@/utils/import/types';
import { wordSet } from '@/utils/import/words';

// Headings are matched whole, with their spaces removed, so "Team name" and "Phone number" match nothing.

type Meaning = RosterField | 'role' | 'nonPlayer' | 'other';

export interface Heading {
  readonly meaning: Meaning;
  /** "Child's name" beats "Name", which on a form is whoever filled it in; "Jersey" beats "No.". */
  readonly isSpecific: boolean;
}

const ATHLETE =
  wordSet(`player players athlete athletes student students child childs children kid participant
  member registrant swimmer skater spieler spielerin kind jugador jugadora joueur joueuse enfant giocatore
  atleta jogador speler spelare`);
const SHIRT = wordSet(`jersey shirt uniform kit squad bib cap sweater dorsal camiseta camisa maillot maglia
  trikot trikotnummer ruckennummer rugnummer trojnummer`);
const FILLER = wordSet('s of the your full legal primary main de del du da do des l completo complet');

const MEANINGS: [Meaning, ReadonlySet<string>][] = [
  [
    'name',
    wordSet(`name names fullname playername athletename displayname lastfirst lastnamefirstname firstlast
    firstandlastname firstlastname nameandsurname nom nombre nome naam namn navn nimi nomprenom nometprenom
    nombreyapellidos nombreyapellido apellidosynombre nomeecognome namevorname spielername имя фио 姓名 氏名 名前`),
  ],
  [
    'firstName',
    wordSet(`first firstname firstnames fname given givenname givennames forename forenames vorname
    prenom nombres primeironome voornaam fornamn fornavn etunimi imie`),
  ],
  [
    'lastName',
    wordSet(`last lastname lname surname family familyname nachname familienname nomfamille apellido
    apellidos cognome sobrenome achternaam efternamn etternavn efternavn sukunimi nazwisko фамилия`),
  ],
  ['jersey', wordSet('number no num nr nbr numero nummer numer jerseynumber shirtnumber номер 背番号')],
  [
    'position',
    wordSet(
      'position positions pos preferredposition posicion poste posicao posizione ruolo positie pozycja',
    ),
  ],
  ['role', wordSet('role type teamrole rolle funktion rol')],
  ['nonPlayer', wordSet('non nonplayer')],
  [
    'other',
    wordSet(`email emailaddress phone phonenumber mobile telephone telefon dob datebirth birthday birthdate age
    grade gender height weight team teamname address notes id`),
  ],
];
const GUARDIAN_HEADING = /^(parent|guardian|mother|father|emergency|contact)s?\d?$|name|mail|phone/;

export function readHeading(cell: string): Heading | null {
  const words = headingWords(cell);
  if (mentionsGuardian(cell)) {
    return GUARDIAN_HEADING.test(words.join('')) ? { meaning: 'other', isSpecific: false } : null;
  }
  const namesAthlete = words.some((word) => ATHLETE.has(word));
  const namesShirt = words.some((word) => SHIRT.has(word));
  const rest = words.filter((word) => ![ATHLETE, SHIRT, FILLER].some((set) => set.has(word))).join('');
  const meaning = MEANINGS.find(([, spellings]) => spellings.has(rest))?.[0];
  if (namesShirt) return rest === '' || meaning === 'jersey' ? { meaning: 'jersey', isSpecific: true } : null;
  if (namesAthlete && rest === '') return { meaning: 'name', isSpecific: true };
  return meaning ? { meaning, isSpecific: namesAthlete && meaning !== 'jersey' } : null;
}

export function rosterHeaderScore(cells: readonly string[]): number {
  const filled = cells.filter(Boolean);
  const meanings = [...new Set(filled)].flatMap((cell) => readHeading(cell)?.meaning ?? []);
  if (meanings.length !== 1) return meanings.length;
  // One match may be a value: "No" in a yes/no column, or "Player" as a role.
  if (meanings[0] === 'jersey')
    return Number(filled.length > 1 && !filled.some((cell) => /^no$|\d/i.test(cell)));
  if (meanings[0] === 'other') return Number(filled.some(mentionsGuardian));
  return Number(readHeading(filled[0]!) !== null || !filled.some(isJersey));
}
