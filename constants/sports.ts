export const SURFACES = [
  'basketball',
  'volleyball',
  'iceHockey',
  'soccer',
  'futsal',
  'handball',
  'fieldHockey',
  'lacrosse',
  'americanFootball',
  'baseball',
  'tennis',
  'netball',
  'rugby',
  'grid',
] as const;

export type Surface = (typeof SURFACES)[number];

export interface Sport {
  readonly name: string;
  readonly surface: Surface;
  /** Other names that a coach may type, in lower case. */
  readonly aliases: readonly string[];
  readonly focusTags: readonly string[];
}

const tags = (list: string): string[] => list.split(', ');
const INVASION_TAGS = tags('passing, shooting, defending, attacking, transition, footwork, conditioning');

/** The sport of a drill that suits every team. */
export const ANY_SPORT = 'Any sport';

export const GENERAL_FOCUS_TAGS = tags(
  'agility, speed, conditioning, coordination, strength, mobility, teamwork, communication',
);

export const SPORTS: readonly Sport[] = [
  {
    name: 'Basketball',
    surface: 'basketball',
    aliases: [],
    focusTags: tags(
      'dribbling, passing, shooting, finishing, defense, rebounding, transition, team offense, footwork',
    ),
  },
  {
    name: 'Volleyball',
    surface: 'volleyball',
    aliases: [],
    focusTags: tags(
      'serving, passing, setting, attacking, blocking, defense, transition, ball control, communication',
    ),
  },
  {
    name: 'Ice hockey',
    surface: 'iceHockey',
    aliases: ['hockey'],
    focusTags: tags(
      'skating, puck handling, passing, shooting, breakouts, forechecking, defense, transition, special teams',
    ),
  },
  {
    name: 'Soccer',
    surface: 'soccer',
    aliases: ['association football'],
    focusTags: tags(
      'dribbling, passing, first touch, shooting, defending, possession, transition, crossing, set pieces',
    ),
  },
  { name: 'Futsal', surface: 'futsal', aliases: [], focusTags: INVASION_TAGS },
  { name: 'Handball', surface: 'handball', aliases: [], focusTags: INVASION_TAGS },
  { name: 'Field hockey', surface: 'fieldHockey', aliases: [], focusTags: INVASION_TAGS },
  { name: 'Lacrosse', surface: 'lacrosse', aliases: [], focusTags: INVASION_TAGS },
  {
    name: 'American football',
    surface: 'americanFootball',
    aliases: ['flag football'],
    focusTags: tags('passing, catching, routes, blocking, tackling, special teams, conditioning'),
  },
  {
    name: 'Baseball',
    surface: 'baseball',
    aliases: [],
    focusTags: tags('throwing, fielding, hitting, pitching, base running, catching'),
  },
  {
    name: 'Tennis',
    surface: 'tennis',
    aliases: [],
    focusTags: tags('serving, returning, forehand, backhand, volleys, footwork'),
  },
  { name: 'Netball', surface: 'netball', aliases: [], focusTags: INVASION_TAGS },
  {
    name: 'Rugby',
    surface: 'rugby',
    aliases: ['rugby union'],
    focusTags: tags('passing, tackling, rucking, kicking, set pieces, support play, conditioning'),
  },
];

// prettier-ignore
export const AGE_GROUPS = [
  'U6', 'U7', 'U8', 'U9', 'U10', 'U11', 'U12', 'U13', 'U14', 'U15', 'U16', 'U17', 'U18', 'U19', 'Adult',
] as const;

export type AgeGroup = (typeof AGE_GROUPS)[number];

/** Age ranges use the number in the group's name; adults count as this one. */
export const ADULT_AGE = 20;
