import { expect, test, vi } from 'vitest';
import { CallError } from '@/utils/call-error';
import { readTypedCode } from '@/utils/share/addresses';
import { answerView, namePickers } from '@/utils/share/answer-view';
import { createFamily } from '@/utils/share/family';
import { slotView } from '@/utils/share/plan-view';

const TODAY = '2027-03-01';
const [maya, leo] = [
  { id: 'maya', name: 'Maya C.' },
  { id: 'leo', name: 'Leo C.' },
];
const slot = (id, fields = {}) => ({
  id,
  start: '2027-03-02T18:00',
  end: '2027-03-02T19:00',
  allDay: false,
  location: { name: 'Main gym', address: '', area: '' },
  ...fields,
});

function device(storage = { text: null }) {
  const store = createFamily(async (text) => void (storage.text = text));
  store.getState().restore(storage.text);
  store.getState().see([slot('tue'), slot('thu')], TODAY);
  const onRefused = vi.fn();
  return {
    storage,
    onRefused,
    family: store.getState,
    answer: (planIds, state, send = async () => {}) =>
      store.getState().answer({ planIds, athleteId: 'maya', state }, send, onRefused),
    shown: (planId) => answerView(store.getState(), planId, maya),
  };
}

test('siblings and their answers outlast a restart, and no name is stored', async () => {
  const phone = device();
  phone.family().choose(null, 'maya');
  phone.family().choose(null, 'leo');
  await phone.answer(['tue'], 'out');

  const restarted = device(phone.storage);
  expect(namePickers(restarted.family(), [leo, maya], false).pickers.map(({ athlete }) => athlete)).toEqual([
    maya,
    leo,
  ]);
  expect([restarted.shown('tue').state, restarted.shown('thu').state]).toEqual(['out', null]);
  expect(phone.storage.text).not.toContain('Maya');
});

test('a child on another team is neither shown nor forgotten', () => {
  const { family } = device();
  family().choose(null, 'leo');
  expect(namePickers(family(), [maya], false).pickers).toMatchObject([{ athlete: null }]);
  family().choose(null, 'maya');
  family().choose('maya', null);
  expect(family().athleteIds).toEqual(['leo']);
});

test('a quick IN and then OUT reach the server in that order', async () => {
  const { answer, shown } = device();
  const arrived = [];
  const slowly = async ({ state }) =>
    arrived.push(await new Promise((resolve) => setTimeout(resolve, 5, state)));
  const both = [
    answer(['tue'], 'in', slowly),
    answer(['tue'], 'out', async ({ state }) => arrived.push(state)),
  ];
  expect(shown('tue')).toMatchObject({ state: 'out', isSending: true });
  await Promise.all(both);
  expect(arrived).toEqual(['in', 'out']);
  expect(shown('tue')).toMatchObject({ state: 'out', isSending: false });
});

test('an answer that fails falls back, and each date says so until it is answered again', async () => {
  const { answer, shown, onRefused } = device();
  await answer(['tue'], 'in');
  await answer(['tue', 'thu'], 'out', () => Promise.reject(new CallError('offline', "You're offline")));
  expect(shown('tue')).toMatchObject({ state: 'in', problem: "You're offline" });
  expect(onRefused).not.toHaveBeenCalled();

  await answer(['tue'], 'out');
  expect([shown('tue').problem, shown('thu').problem]).toEqual([null, "You're offline"]);
  await answer(['thu'], 'out', () => Promise.reject(new CallError('denied', 'No.')));
  expect(onRefused).toHaveBeenCalledOnce();
});

test('a moved practice keeps saying what it was', () => {
  const { family } = device();
  expect(slotView(slot('tue'), family(), TODAY)).toMatchObject({ daysAway: 'Tomorrow', change: null });
  const moved = slot('tue', {
    start: '2027-03-02T17:00',
    location: { name: 'Annex', address: '', area: '' },
  });
  family().see([moved], TODAY);
  family().see([moved], TODAY);
  expect(slotView(moved, family(), TODAY).change).toEqual({
    message: 'Time and place changed',
    detail: expect.stringMatching(/^Was .*(6|18):00.* · Main gym$/),
  });
});

test('dates long past are forgotten', () => {
  const { family } = device();
  family().see([slot('thu')], '2027-05-01');
  expect(Object.keys(family().dates)).toEqual(['thu']);
});

test.each(['{', 'null', '{"athleteIds":["maya"],"dates":{"tue":{}}}'])(
  'damaged storage (%s) starts afresh',
  (text) => {
    expect(device({ text }).family().athleteIds).toEqual([]);
  },
);

test.each([
  [' abc-234 ', { code: 'ABC234' }],
  ['See the plan: https://plans.example.test/s/abc234\nNo account needed.', { code: 'ABC234' }],
  [`https://plans.example.test/t/${'K'.repeat(26)}`, { token: 'K'.repeat(26) }],
  ['ABC230', { problem: 'A code has 6 letters and digits, and never 0, O, 1 or I.' }],
])('typing %j', (typed, expected) => {
  expect(readTypedCode(typed)).toEqual(expected);
});
