import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_PLAN, minute, planOf, stationsOf } from '@/test/unit/practice/plans';
import { runSchema } from '@/types/run';
import { inOrder } from '@/utils/edits/ordered-items';
import { formatCountdown } from '@/utils/practice/durations';
import { followPlan } from '@/utils/practice/follow-plan';
import {
  backATurn,
  extendTurn,
  isOver,
  pause,
  resume,
  runAt,
  skipTurn,
  startRun,
} from '@/utils/practice/run';
import { captionOf, endsAt, isAbandoned, minutesLate, positionOf } from '@/utils/practice/run-status';

const [warmup, drill, stations, game, cooldown] = inOrder(HOUR_PLAN.blocks);
const started = startRun(HOUR_PLAN, minute(0));
const after = (minutes, run = started) => runAt(run, minute(minutes));

function display(run) {
  const { blockIds, blockIndex, secondsLeft } = positionOf(run);
  return `${blockIds[blockIndex]} ${formatCountdown(secondsLeft)}`;
}

describe('the clock', () => {
  it('passes through every block and rotation while nobody is looking', () => {
    expect([0, 9.5, 10, 30, 59].map((minutes) => display(after(minutes)))).toEqual([
      'b1 10:00',
      'b1 0:30',
      'b2 15:00',
      'b3 3:00',
      'b5 1:00',
    ]);
    expect(isOver(after(60))).toBe(true);
    expect(endsAt(after(90))).toBe(minute(60));
  });

  it('calls each rotation but the first', () => {
    expect([25, 29, 29.5, 33].map((minutes) => captionOf(positionOf(after(minutes)), false))).toEqual([
      'Rotation 1 of 3',
      'Rotate now',
      'Rotation 2 of 3',
      'Rotate now',
    ]);
  });

  it('stands still in a pause, while the end slips', () => {
    const paused = after(11, pause(after(4)));
    expect([display(paused), minutesLate(paused)]).toEqual(['b1 6:00', 7]);
    expect(display(after(12, resume(paused)))).toBe('b1 5:00');
  });

  it('ends late after +2 and early after a skip', () => {
    expect(minutesLate(extendTurn(after(4)))).toBe(2);
    expect(minutesLate(skipTurn(after(4)))).toBe(-6);
  });

  it('undoes a skip by going back, and starts a block that ran out again', () => {
    expect(backATurn(skipTurn(after(4)), minute(4))).toEqual(after(4));
    expect(display(backATurn(after(11), minute(11)))).toBe('b1 10:00');
    expect(display(after(71, backATurn(after(70), minute(70))))).toBe('b5 4:00');
  });

  it('measures against the schedule only when started near it', () => {
    const lateness = (minutes) => minutesLate(startRun(HOUR_PLAN, minute(minutes)));
    expect([-120, -10, 0.5, 7, 24 * 60].map(lateness)).toEqual([0, -10, 0, 7, 0]);
  });

  it('gains no time when the clock is set back', () => {
    expect(display(after(-59, after(-60, after(4))))).toBe('b1 5:00');
  });

  it('counts as abandoned hours after it would have ended, paused or not', () => {
    for (const run of [started, pause(after(4))]) {
      expect([120, 24 * 60].map((minutes) => isAbandoned(run, minute(minutes)))).toEqual([false, true]);
    }
  });
});

describe('a plan edited in mid-run', () => {
  const withDrill = (minutes) => [warmup, { ...drill, minutes }, stations, game, cooldown];

  it('leaves the past as it was', () => {
    expect(followPlan(after(14), [{ ...warmup, minutes: 30 }, drill, stations, game, cooldown])).toEqual(
      after(14),
    );
  });

  it('changes the time left, also by way of a half-typed number', () => {
    expect(display(followPlan(after(14), withDrill(20)))).toBe('b2 16:00');
    const halfTyped = followPlan(after(14), withDrill(2));
    expect(display(halfTyped)).toBe('b2 1:00');
    expect(display(followPlan(halfTyped, withDrill(20)))).toBe('b2 16:00');
  });

  it('keeps the block under way and runs each of the others once', () => {
    const run = followPlan(after(14), [game, { ...drill, id: 'added' }, drill, warmup, cooldown]);
    expect(display(run)).toBe('b2 11:00');
    expect(positionOf(run).blockIds).toEqual(['b1', 'b2', 'b4', 'added', 'b5']);
  });

  it('starts the next block in full when this one is removed', () => {
    expect(display(followPlan(after(14), [warmup, game]))).toBe('b4 18:00');
    expect(isOver(followPlan(after(14), [warmup]))).toBe(true);
  });

  it('evens out the rotations when a station is added', () => {
    const run = followPlan(after(26), [{ ...stations, stations: stationsOf(null, null, null, null) }]);
    expect(run.turns.map(({ secondsLeft }) => secondsLeft)).toEqual([120, 180, 180, 180]);
  });

  it('stays storable and settles at once, whatever happens', () => {
    const block = fc.record({
      minutes: fc.integer({ min: 1, max: 20 }),
      stations: fc.constantFrom(null, stationsOf(null, null), stationsOf(...Array(6).fill(null))),
    });
    const plans = fc
      .array(block, { maxLength: 5 })
      .chain((blocks) => fc.shuffledSubarray(inOrder(planOf(blocks).blocks)));
    const step = fc.tuple(
      fc.nat(400),
      fc.constantFrom(pause, resume, skipTurn, backATurn, extendTurn),
      plans,
    );
    const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      let [run, now] = [started, minute(0)];
      for (const [seconds, control, blocks] of steps) {
        now += seconds * 1000;
        run = followPlan(control(runAt(run, now), now), blocks);
        expect(runSchema.parse(run)).toEqual(run);
        expect(followPlan(run, blocks)).toEqual(run);
        if (!isOver(run))
          expect([...positionOf(run).blockIds].sort()).toEqual(blocks.map(({ id }) => id).sort());
      }
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
