import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { asRecord, blocksOf, make } from '@/test/support/records';
import { applyChecked } from '@/utils/edits/apply-change';
import {
  addIds,
  changeRecord,
  deleteRecord,
  ifPresent,
  removeIds,
  setFields,
  updateRecord,
} from '@/utils/edits/changes';
import { inOrder, insertItem, moveItem, removeItem } from '@/utils/edits/ordered-items';
import { newBlock } from '@/utils/plan/blocks';
import { updateBlock } from '@/utils/plan/plan-changes';

const stamp = { ownerId: 'coach', updatedBy: 'coach', updatedAt: 0 };
const plan = asRecord(make('plans', 'plan', { blocks: blocksOf({}, {}, {}) }));
const after = (record, ...changes) =>
  changes.reduce((current, change) => applyChecked(current, change, stamp).record, record);
const onPlan = (changes) => changeRecord('plans', 'plan', changes);
const order = (record) => inOrder(record.blocks).map(({ id }) => id);

test('a late change does not revive a removed block', () => {
  expect(
    order(after(plan, onPlan(removeItem('blocks', 'b2')), updateBlock('plan', 'b2', { minutes: 5 }))),
  ).toEqual(['b1', 'b3']);
});

test('an edit cannot reach the envelope or add a field', () => {
  expect(after(plan, onPlan(setFields({ ownerId: 'thief', rev: 99, deleted: true, extra: 1 })))).toEqual(
    plan,
  );
});

test('creating what exists keeps its values and gains the ids it lacks', () => {
  const phone = make('rosterGroups', 'team', { name: 'Varsity', athleteIds: ['a', 'b'] });
  const laptop = make('rosterGroups', 'team', { name: 'Other', athleteIds: ['b', 'c'] });
  expect(after(undefined, phone, laptop)).toMatchObject({ name: 'Varsity', athleteIds: ['a', 'b', 'c'] });
});

test('ids are added once and removed', () => {
  const changes = changeRecord('rosterGroups', 'team', [
    addIds('athleteIds', ['a', 'b', 'a']),
    removeIds('athleteIds', ['b', 'z']),
  ]);
  expect(after(undefined, make('rosterGroups', 'team'), changes).athleteIds).toEqual(['a']);
});

test('a delete strips the record, refuses later edits and lets follow-ups pass', () => {
  const tombstone = after(plan, deleteRecord('plans', 'plan'));
  const retitle = updateRecord('plans', 'plan', { title: 'Late' });
  expect(tombstone).toEqual({ id: 'plan', format: 1, rev: 1, deleted: true, ...stamp });
  expect(applyChecked(tombstone, retitle, stamp).refusal.reason).toBe('gone');
  expect(applyChecked(tombstone, ifPresent(retitle), stamp)).toEqual({ record: tombstone });
});

test('the 61st block is refused with the limit', () => {
  const full = { ...plan, blocks: blocksOf(...Array(60).fill({})) };
  const { refusal } = applyChecked(full, onPlan(insertItem('blocks', full.blocks, newBlock('game'))), stamp);
  expect(refusal.message).toBe('Blocks are limited to 60.');
});

test('a moved block lands where it was put, even among blocks that two devices gave one position', () => {
  const twins = ['x', 'y', 'z'].map((id) =>
    onPlan(insertItem('blocks', plan.blocks, newBlock('drill', { id }), 1)),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(5), fc.nat(5))), (moves) => {
      let record = after(plan, ...twins);
      const expected = order(record);
      for (const [from, to] of moves) {
        record = after(record, onPlan(moveItem('blocks', record.blocks, expected[from], to)));
        expected.splice(to, 0, ...expected.splice(from, 1));
      }
      expect(order(record)).toEqual(expected);
    }),
    { seed: 7 },
  );
});
