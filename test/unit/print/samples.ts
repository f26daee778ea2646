import { STARTER_DRILLS } from '@/content/drills';
import { make } from '@/test/support/records';
import { planOf } from '@/test/unit/practice/plans';
import { keyedInOrder } from '@/utils/edits/ordered-items';
import { newStation } from '@/utils/practice/stations';

const FIRST_NAMES = 'Ava Ben Cleo Dev Elena Finn Gia Hugo Imani Jonas Kira Leo Maya Noor'.split(' ');

export const SOURCES = {
  drills: new Map(STARTER_DRILLS.map((drill) => [drill.id, drill])),
  location: { name: 'Main gym', addressText: '12 School Road', notes: 'Door code 4471' },
  athletes: FIRST_NAMES.map((first, index) => ({
    name: `${first} Martinez`,
    jersey: String(index + 1),
    state: ['in', 'in', 'in', 'out', 'in', null][index % 6],
  })),
};

export const blockOf = ({ id, name, kind, minutes, intensity }) => ({
  drillId: id,
  title: name,
  kind,
  minutes,
  intensity,
});

/** Six-block plans of one sport each, which between them use every starter drill. */
export function sixBlockPlans() {
  return [...new Set(STARTER_DRILLS.map(({ sport }) => sport))].flatMap((sport) => {
    const drills = STARTER_DRILLS.filter((drill) => drill.sport === sport);
    const count = Math.ceil(drills.length / 6);
    return Array.from({ length: count }, (_, first) =>
      planOf(
        [0, 1, 2, 3, 4, 5].map((place) => blockOf(drills[(first + place * count) % drills.length])),
        { sport, focusTags: ['passing', 'defense'], teamNote: 'Bring water and a light shirt.' },
      ),
    );
  });
}

export const MARKUP = `"'></title><img src=x>&amp;`;

export const MARKED_DRILL = make('drills', 'marked', {
  name: MARKUP,
  sport: MARKUP,
  description: MARKUP,
  coachingPoints: [MARKUP],
  equipment: [MARKUP],
  steps: keyedInOrder([
    {
      id: 'step1',
      caption: MARKUP,
      lines: [],
      objects: [{ id: 't', type: 'text', x: 0.5, y: 0.5, rotation: 0, label: MARKUP }],
    },
  ]),
}).fields;

const markedStation = () => newStation({ title: MARKUP, coach: MARKUP, area: MARKUP, drillId: 'marked' });

export const MARKED_PLAN = planOf(
  [{ title: MARKUP, notes: MARKUP, drillId: 'marked' }, { stations: [markedStation(), markedStation()] }],
  { title: MARKUP, sport: MARKUP, area: MARKUP, teamNote: MARKUP, focusTags: [MARKUP] },
);

export const MARKED_SOURCES = {
  drills: new Map([['marked', MARKED_DRILL]]),
  location: { name: MARKUP, addressText: MARKUP },
  athletes: [{ name: MARKUP, jersey: MARKUP, state: 'in' }],
};
