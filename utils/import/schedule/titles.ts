import type { ScheduleRow } from '@/utils/import/types';
import { foldWords, isPlaceholder, tidy } from '@/utils/import/words';

const OFF =
  'cancell?ed|postponed|ppd|p ?- ?p|called off|rained out|rain ?out|abgesagt|annul[eé]e?|reporté|cancelad[oa]|aplazad[oa]|adiad[oa]|annullat[oa]|rinviat[oa]|afgelast';
const OFF_STATUS = new RegExp(`^(?:(?:game|match|event|practice) )?(?:${OFF})(?![a-z])`, 'i');
/** Only as a label on the title: "Make-up for the cancelled game" is on. */
const OFF_LABEL = new RegExp(
  `^[*[( ]*(?:${OFF})(?![a-z])[*\\]):!\\-– ]*|[*[(:\\-–] ?(?:${OFF})[*\\])! ]*$`,
  'i',
);
const SHOUTED_OFF = /\b(CANCELL?ED|POSTPONED)\b/;

const PRACTICE =
  /\b(practi[cs]es?|\w*training|workout|clinic|tryouts?|skills|conditioning|entrainement|entrenamiento|allenamento|treino|traning)\b/;
const OTHER =
  /\b(other|meeting|party|photos?|pictures?|banquet|dinner|fundraiser|social|agm|holiday|break|bye|no (practice|training|games?))\b/;
const COMPETITION =
  /\b(vs?|versus|games?|match|fixture|tournament|cup|league|liga|(semi|quarter)?finals?|playoffs?|championships?|competition|scrimmage|friendly|meet|race|regatta|invitational|\w*spiel|turnier|partido|torneo|tournoi|partita|jogo|wedstrijd)\b/;

export const isCancelledStatus = (status: string): boolean => OFF_STATUS.test(status);
export const isCancelledTitle = (title: string): boolean => OFF_LABEL.test(title) || SHOUTED_OFF.test(title);

const withoutLabel = (title: string): string => title.replace(OFF_LABEL, '').replace(SHOUTED_OFF, '');

/** The same for an event before and after it is labelled as cancelled. */
export const titleIdentity = (title: string): string => foldWords(withoutLabel(title));

/** Both sides of "[Away] Otters @ Herons (cup)". */
export function teamsInTitle(title: string): string[] {
  const sides = withoutLabel(title)
    .replace(/\[[^\]]*\]|\([^)]*\)/g, ' ')
    .split(/ (?:vs?\.?|versus|@|gegen) /i);
  if (sides.length !== 2) return [];
  const teams = [sides[0]!.split(/: | [-–|] /).at(-1)!, sides[1]!.split(/: | [-–|] /)[0]!].map(tidy);
  return teams.filter((team) => !isPlaceholder(team) && !/^(game|match|scrimmage|friendly)$/i.test(team));
}

function typeNamedIn(text: string): ScheduleRow['type'] | null {
  const words = foldWords(text);
  if (OTHER.test(words)) return 'other';
  if (PRACTICE.test(words)) return 'practice';
  return COMPETITION.test(words) || /^(at |@)|[[(](h|a|home|away)[\])]/i.test(text) ? 'competition' : null;
}

export function guessType(title: string, category: string, teams: readonly string[]): ScheduleRow['type'] {
  const isFixture = /(^| )vs?\.? /i.test(title);
  return (
    typeNamedIn(category) ??
    (isFixture ? 'competition' : typeNamedIn(title)) ??
    (teams.length > 1 ? 'competition' : 'other')
  );
}

/** "Away" and "Location TBD" are not places to save. */
export function placeName(location: string): string {
  return isPlaceholder(location) || /^(h|a|home|away|neutral)$|\btb[acd]$/.test(foldWords(location))
    ? ''
    : location;
}
