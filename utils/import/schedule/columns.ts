import { parseDates, splitDateAndTime } from '@/utils/import/schedule/date-text';
import { columnValues, headingWords, mostly } from '@/utils/import/table';
import type { TableRow } from '@/utils/import/types';
import { isPlaceholder } from '@/utils/import/words';

/** Whole headings with their spaces removed, best first, so "Arrival time" and "Home score" match nothing. */
const HEADINGS = {
  date: `date startdate gamedate matchdate eventdate fixturedate practicedate datetime dateandtime daydate dates datum
    spieldatum fecha data dato datededebut startdatum 日付 日期 дата`,
  weekday: 'day weekday dayofweek tag wochentag jour dia giorno dag',
  month: 'month monat mois mes',
  year: 'year jahr annee ano',
  start: `starttime start starts startdatetime startsat kickoff kickofftime ko kotime tipoff faceoff gametime matchtime
    eventtime time times localtime timeslot when begin begins from uhrzeit anstoss anstoß anpfiff beginn startzeit zeit von
    heure heurededebut horaire debut hora horario inicio ora orario inizio tijd aanvang tid 時間 时间 время`,
  end: 'endtime end ends enddatetime endsat finish finishtime until to ende endzeit bis fin heuredefin horafin fim fine einde eindtijd',
  endDate: 'enddate lastday enddatum datedefin fechafin einddatum',
  duration:
    'duration durationminutes durationmin durationmins durationhours length minutes mins dauer duree duracion durata duracao duur',
  allDay: 'allday alldayevent ganztagig',
  zone: 'timezone tz zeitzone',
  title: `title eventtitle subject summary eventname name event fixture match matchup game activity session what titel
    betreff termin begegnung spiel titre evenement rencontre titulo evento partido jogo partita wedstrijd`,
  category: 'type eventtype activitytype gametype kind category typ art tipo soort competition',
  home: `hometeam home hometeamname team1 teama host heim heimmannschaft heimteam domicile recevant local equipolocal
    casa mandante thuis thuisteam hemmalag`,
  away: `awayteam away awayteamname visitor visitors visitorteam visitingteam team2 teamb guest gast gastmannschaft auswarts
    exterieur visiteur visitante equipovisitante fora ospite trasferta uit uitteam bortalag`,
  opponent:
    'opponent opponents opponentname opposition against vs versus gegner adversaire rival oponente adversario avversario tegenstander',
  team: 'team teamname ourteam squad mannschaft equipe equipo squadra',
  side: 'homeoraway homeaway ha heimauswarts',
  location: `locationname location venue venuename facility stadium ground arena site place where gym rink hall ort spielort
    spielstatte halle stadion lieu salle stade lugar estadio sede luogo locatie`,
  address: 'locationaddress venueaddress address adresse direccion endereco indirizzo adres',
  area: 'field fieldname fieldnumber court courtnumber pitch area diamond platz terrain campo cancha veld',
  status: 'status gamestatus matchstatus eventstatus statut estado result score',
  cancelled: 'cancelled canceled iscancelled abgesagt',
  id: 'uid eventid gameid matchid fixtureid id gamenumber matchnumber gameno matchno spielnummer spielnr',
  notes: 'description notes note comments comment remarks details bemerkung',
};

export type Role = keyof typeof HEADINGS;
export type Columns = Partial<Record<Role, number>>;

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([role, spellings]) =>
    spellings.split(/\s+/).map((spelling, rank) => [spelling, { role: role as Role, rank }] as const),
  ),
);
const ZONE_WORD = /[ _](utc|gmt|[ecmp][sd]?t|ces?t)$/i;

const meaningOf = (heading: string): { role: Role; rank: number } | undefined =>
  MEANINGS.get(headingWords(heading.replace(ZONE_WORD, '')).join(''));

/** What may be a zone in "Time (ET)" or "start_utc". */
export function zoneInHeading(heading: string): string {
  return (/\(([^)]+)\)/.exec(heading) ?? ZONE_WORD.exec(heading))?.[1] ?? '';
}

export function scheduleHeaderScore(cells: readonly string[]): number {
  const roles = new Set(cells.flatMap((cell) => meaningOf(cell)?.role ?? []));
  return roles.has('date') || roles.has('start') || roles.has('weekday') ? roles.size : 0;
}

export const holdsDate = (cell: string): boolean => parseDates(splitDateAndTime(cell).date).length > 0;

export function findColumns(header: TableRow, rows: readonly TableRow[], notices: string[]): Columns {
  const sample = rows.slice(0, 100);
  const holds = (column: number | undefined, test: (cell: string) => boolean): boolean =>
    mostly(
      columnValues(sample, column).filter((cell) => !isPlaceholder(cell)),
      test,
    );
  const columns: Columns = {};
  const known = header.cells.flatMap((cell, index) =>
    meaningOf(cell) ? [{ ...meaningOf(cell)!, index }] : [],
  );

  for (const { role, index } of known.sort((a, b) => a.rank - b.rank || a.index - b.index)) {
    // "Game" often numbers the games, and "Venue" often says H or A.
    if (role === 'title' && holds(index, (cell) => /^#?\d+$/.test(cell))) continue;
    const isSide = role === 'location' && holds(index, (cell) => /^(h|a|home|away)$/i.test(cell));
    columns[isSide ? 'side' : role] ??= index;
  }
  // "Local" is the home side in Spanish and the venue in Portuguese.
  if (columns.away === undefined && /^local$/i.test(header.cells[columns.home ?? -1] ?? ''))
    columns.location ??= columns.home;
  if (columns.location === undefined) [columns.location, columns.area] = [columns.area, undefined];
  if (columns.month === undefined)
    columns.date ??= [columns.start, columns.weekday].find((column) => holds(column, holdsDate));

  const isTime = (cell: string): boolean => splitDateAndTime(cell).time !== '';
  if (columns.start === undefined && !holds(columns.date, isTime)) {
    const column = header.cells.findIndex(
      (cell, index) =>
        !meaningOf(cell) && holds(index, (value) => isTime(value) && !splitDateAndTime(value).date),
    );
    if (column >= 0) {
      columns.start = column;
      notices.push(`Start times were taken from the column “${header.cells[column]}”.`);
    }
  }
  return columns;
}
