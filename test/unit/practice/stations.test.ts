import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { make, tablesOf } from '@/test/support/records';
import { planOf, stationsOf } from '@/test/unit/practice/plans';
import { inOrder } from '@/utils/edits/ordered-items';
import { equipmentFor } from '@/utils/practice/equipment';
import {
  dealIntoGroups,
  formatRotations,
  groupAt,
  mergeStations,
  splitIntoStations,
  updateLineup,
} from '@/utils/practice/stations';

describe('stations', () => {
  it('keep everyone present in even groups, and move at most one athlete for each who leaves', () => {
    const ids = fc.shuffledSubarray([...'abcdefghijklmnopqrst']);
    const property = fc.property(ids, ids, fc.integer({ min: 2, max: 6 }), (before, present, count) => {
      const lineup = updateLineup(before, present);
      const groups = dealIntoGroups(lineup, count);
      const sizes = groups.map(({ length }) => length);
      expect(groups.flat().sort()).toEqual([...present].sort());
      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
      const stayed = before.filter((id) => present.includes(id));
      const moved = stayed.filter((id) => lineup.indexOf(id) !== before.indexOf(id));
      expect(moved.length).toBeLessThanOrEqual(before.length - stayed.length);
    });
    fc.assert(property, { seed: 1 });
  });

  it('send each group on to the next station', () => {
    const places = [0, 1, 2];
    expect(places.map((rotation) => places.map((station) => groupAt(station, rotation, 3)).join(''))).toEqual(
      ['012', '201', '120'],
    );
    expect([formatRotations(15, 3), formatRotations(10, 3)]).toEqual([
      '3 rotations of 5 min',
      '3 rotations of 3:20',
    ]);
  });

  it("take over a block's drill and give it back", () => {
    const block = planOf([{ title: 'Layups', drillId: 'layups' }]).blocks.b1;
    const split = { ...block, ...splitIntoStations(block, { name: 'Layups' }) };
    expect(split).toMatchObject({
      title: '',
      drillId: null,
      stations: [{ title: 'Layups', drillId: 'layups' }, { drillId: null }],
    });
    expect({ ...split, ...mergeStations(split) }).toEqual(block);
  });
});

describe('equipment', () => {
  const { drills } = tablesOf(
    make('drills', 'first', {
      equipment: ['4 cones', '1 ball per player', 'Pinnies', '1 net', '10 m rope', ' '],
    }),
    make('drills', 'second', {
      equipment: ['A ball per player', 'pinnies', 'Six  Cones', '1 net', '10 m rope', '1 cone per pair'],
    }),
  );
  const listFor = (...blocks) => equipmentFor(inOrder(planOf(blocks).blocks), drills);

  it('is the largest need of blocks that run in turn', () => {
    expect(listFor({ drillId: 'first' }, { drillId: 'second' }, { drillId: 'deleted' })).toEqual([
      'Cones (6, 1 per pair)',
      '1 ball per player',
      'Pinnies',
      '1 net',
      '10 m rope',
    ]);
  });

  it('adds up across stations, which run at once', () => {
    expect(listFor({ stations: stationsOf('first', 'second') })).toEqual([
      'Cones (10, 1 per pair)',
      '1 ball per player',
      'Pinnies',
      '2 × net',
      '10 m rope',
    ]);
  });
});
