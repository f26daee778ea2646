import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ambiguousNames, publicAthletes } from '@/utils/share/athlete-names';

const roster = (...rows) => rows.map(([name, jersey = ''], index) => ({ id: `a${index}`, name, jersey }));
const namesOf = (...rows) => publicAthletes(roster(...rows)).map(({ name }) => name);

test.each([
  ['Maya Chen', 'Maya C.'],
  ['  maya   chen ', 'maya C.'],
  ['Maya', 'Maya'],
  ['Chen, Maya', 'Maya C.'],
  ['chen, maya', 'maya C.'],
  ['DUPONT Marie', 'Marie D.'],
  ['MARIE DUPONT', 'MARIE D.'],
  ['AJ Smith', 'AJ S.'],
  ['Juan García López', 'Juan L.'],
  ['Martin King Jr.', 'Martin K.'],
  ['King, Jr., Martin', 'Martin K.'],
  ["Anne-Marie O'Neil", 'Anne-Marie O.'],
  ['Ines E\u0301vora', 'Ines É.'],
  ['Maya Chen (peanut allergy)', 'Maya C.'],
  ['Maya (Chen)', 'Maya'],
  ['Maya Chen - asthma', 'Maya C.'],
  ['Maya Chen, asthma', 'Maya C.'],
  ['#7 Maya Chen 555-010-0199', 'Maya C.'],
  ['王小明', '王*明'],
  ['李娜', '李*'],
  ['김민수', '김*수'],
  ['maya.chen@example.test', 'Athlete'],
])('%s is public as %s', (name, expected) => {
  expect(namesOf([name, '7'])).toEqual([expected]);
});

test('the jersey shows only where it breaks a tie', () => {
  expect(namesOf(['Maya Chen', '12'], ['Maya Cole', '#7'], ['Leo Chen', '9'])).toEqual([
    'Leo C.',
    'Maya C. #7',
    'Maya C. #12',
  ]);
});

test('a tie that jerseys leave is numbered, and reported for the coach to mend', () => {
  const rows = [['Maya Chen'], ['Maya Cole'], ['Maya Cruz', '4']];
  expect(namesOf(...rows).sort()).toEqual(['Maya C. #4', 'Maya C. (1)', 'Maya C. (2)']);
  expect(ambiguousNames(roster(...rows))).toEqual(['Maya C.']);
});

test('any roster gives one distinct name each, and no surname', () => {
  const row = fc
    .tuple(
      fc.constantFrom('Maya', 'Leo'),
      fc.constantFrom('Chen', 'Cole', 'Cole Diaz'),
      fc.boolean(),
      fc.constantFrom('', '7', '00'),
    )
    .map(([first, last, isTurned, jersey]) => [isTurned ? `${last}, ${first}` : `${first} ${last}`, jersey]);
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      const names = namesOf(...rows);
      expect(new Set(names).size).toBe(rows.length);
      expect(names.join()).not.toMatch(/Chen|Cole|Diaz/);
    }),
    { seed: 1 },
  );
});
