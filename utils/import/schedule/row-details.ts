import type { Role } from '@/utils/import/schedule/columns';
import { type Draft, RowError, type When } from '@/utils/import/schedule/draft';
import { idKey } from '@/utils/import/schedule/import-keys';
import { isCancelledStatus, isCancelledTitle, teamsInTitle } from '@/utils/import/schedule/titles';
import { isPlaceholder, tidy } from '@/utils/import/words';

/** A row's cell in the column with that role, or an empty string. */
export type Cells = (role: Role) => string;

export const isYes = (cell: string): boolean => /^(y|yes|true|x|1|ja|wahr|oui|s[ií]|sim)$/i.test(cell);

function fixtureOf(cell: Cells): { title: string; teams: string[] } {
  const [home, away, team, opponent] = [cell('home'), cell('away'), cell('team'), cell('opponent')];
  if ([home, away, opponent].some((side) => /^\W*(bye|bye week|spielfrei)\W*$/i.test(side)))
    throw new RowError('A bye.');
  if (home && away) return { title: `${home} vs ${away}`, teams: [home, away] };
  if (!/[\p{L}\d]/u.test(opponent) || /^n\/a$/i.test(opponent)) return { title: '', teams: [team] };
  const isAway = /^(a|away|@|at|auswärts)$/i.test(cell('side')) || /^(@|at )/i.test(opponent);
  const rival = opponent.replace(/^(@|at |vs?\.? )\s*/i, '');
  return { title: tidy(`${team} ${isAway ? 'at' : 'vs'} ${rival}`), teams: team ? [team, rival] : [] };
}

/** Everything about a table's row but when it is. */
export function readDetails(cell: Cells): Omit<Draft, keyof When> {
  const fixture = fixtureOf(cell);
  const named = cell('title');
  const rival = cell('opponent') || cell('away');
  const both =
    named && fixture.title && !named.includes(rival)
      ? `${named}${fixture.teams.length > 0 ? ':' : ''} ${fixture.title}`
      : '';
  const title =
    both ||
    named ||
    fixture.title ||
    cell('category') ||
    cell('notes') ||
    cell('team') ||
    cell('home') ||
    cell('away');
  const teams = fixture.teams.filter((team) => !isPlaceholder(team));
  const statuses = [cell('status'), cell('cancelled'), cell('notes'), cell('start'), cell('location')];
  return {
    key: cell('id') ? idKey(cell('id'), title) : null,
    title,
    category: tidy(`${cell('category')} ${fixture.title && `${named} game`}`),
    cancelled:
      isYes(cell('cancelled')) || statuses.some(isCancelledStatus) || [named, title].some(isCancelledTitle),
    location: isCancelledStatus(cell('location')) ? '' : cell('location') || cell('address'),
    address: cell('address'),
    area: isPlaceholder(cell('area')) ? '' : cell('area'),
    teams: teams.length > 0 ? teams : teamsInTitle(named),
  };
}
