import { asRecord, blocksOf, make } from '@/test/support/records';
import { newStation } from '@/utils/practice/stations';

/** The instant that many minutes after the practice's scheduled start, on this machine's clock. */
export const minute = (count) => new Date(2027, 2, 12, 18).getTime() + count * 60_000;

export const planOf = (blocks, fields = {}) =>
  asRecord(
    make('plans', 'plan', {
      date: '2027-03-12',
      startTime: '18:00',
      targetMinutes: 60,
      blocks: blocksOf(...blocks),
      ...fields,
    }),
  );

export const stationsOf = (...drillIds) =>
  drillIds.map((drillId, index) => newStation({ id: `s${index + 1}`, drillId }));

export const HOUR_PLAN = planOf([
  { kind: 'warmup', minutes: 10 },
  { minutes: 15 },
  { minutes: 12, stations: stationsOf(null, null, null) },
  { kind: 'game', minutes: 18 },
  { kind: 'cooldown', minutes: 5 },
]);
