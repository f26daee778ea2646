import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { newClub, newDevice, pass } from '@/test/unit/sync/devices';
import { changeRecord, updateRecord } from '@/utils/edits/changes';
import { inOrder, moveItem, removeItem } from '@/utils/edits/ordered-items';
import { newBlock } from '@/utils/plan/blocks';
import { addBlock, updateBlock } from '@/utils/plan/plan-changes';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const step = fc.record({
  device: fc.nat(1),
  action: fc.constantFrom(
    'title',
    'title',
    'notes',
    'notes',
    'add',
    'remove',
    'move',
    'network',
    'network',
    'restart',
  ),
  pick: fc.nat(20),
  mode: fc.constantFrom('up', 'down', 'loses-answers', 'delays-requests'),
  pause: fc.constantFrom(0, 0, 3, 700, 4000, 25_000),
});

/** Each change carries a mark of its own, so the server's log shows what became of it. */
function changeFor({ action, pick }, plan, mark) {
  const blocks = inOrder(plan.blocks);
  const block = blocks[pick % blocks.length];
  if (action === 'title') return updateRecord('plans', 'plan', { title: mark });
  if (action === 'add' || !block) return addBlock(plan, newBlock('drill', { id: mark }), pick % 4);
  if (action === 'notes') return updateBlock('plan', block.id, { notes: mark });
  return changeRecord(
    'plans',
    'plan',
    action === 'move' ? moveItem('blocks', plan.blocks, block.id, pick % 3) : removeItem('blocks', block.id),
  );
}

async function play(steps, secondCoach) {
  vi.clearAllTimers();
  const server = await newClub();
  const devices = [await newDevice(server, 'head'), await newDevice(server, secondCoach)];
  const made = [];
  for (const [index, next] of steps.entries()) {
    const device = devices[next.device];
    if (next.action === 'network') device.setNetwork(next.mode);
    else if (next.action === 'restart') {
      const before = device.plan();
      await device.restart();
      expect(device.plan()).toEqual(before);
    } else {
      const mark = `mark${index}x`;
      const change = changeFor(next, device.plan(), mark);
      expect(device.save(change)).toBeNull();
      made.push({ mark, device: next.device, ...change.changes[0] });
    }
    await pass(next.pause);
  }
  devices.forEach((device) => device.setNetwork('up'));
  await pass(60_000);
  return { server, devices, made };
}

test.each(['head', 'assistant'])(
  'the head coach and a second device of the %s converge, losing and repeating nothing',
  (secondCoach) =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 40, size: 'max' }), async (steps) => {
        const { server, devices, made } = await play(steps, secondCoach);
        const stored = server.documents.get('coaches/head/plans/plan');
        for (const device of devices) {
          expect(device.plan()).toEqual(stored);
          expect([...device.store.data.keys()].filter((key) => key.includes('outbox'))).toEqual([]);
        }

        const arrivals = server.applied.flatMap(({ changes }) => {
          const value = changes[0].changes?.[0].value;
          return made.filter(({ mark }) => mark === (value?.id ?? value));
        });
        for (const device of [0, 1]) {
          const own = (edits) => edits.filter((edit) => edit.device === device);
          expect(own(arrivals), 'once each, in the order made').toEqual(
            own(made).filter((edit) => arrivals.includes(edit)),
          );
          const lastOfEachField = new Map(own(made).map((edit) => [String(edit.path), edit]));
          const marked = [...lastOfEachField.values()].filter(
            ({ mark, value }) => mark === (value?.id ?? value),
          );
          expect(arrivals, 'only text that the same device overwrote may be skipped').toEqual(
            expect.arrayContaining(marked),
          );
        }

        const added = made.flatMap(({ value }) => value?.id ?? []);
        const removed = made.filter(({ op }) => op === 'unset').map(({ path }) => path[1]);
        const kept = ['b1', 'b2', 'b3', ...added].filter((id) => !removed.includes(id));
        const lastToArrive = (...path) =>
          arrivals.findLast((edit) => String(edit.path) === String(path))?.mark;
        expect(Object.keys(stored.blocks).sort()).toEqual(kept.sort());
        expect(stored.title).toBe(lastToArrive('title') ?? 'Tuesday practice');
        kept.forEach((id) => expect(stored.blocks[id].notes).toBe(lastToArrive('blocks', id, 'notes') ?? ''));
      }),
      { seed: 20270107, numRuns: 40 },
    ),
);
