import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { MarkQueue } from '@/lib/team/mark-queue';
import { CallError } from '@/utils/call-error';

const OFFLINE = new CallError('offline', "You're offline");

const mark = (athleteId, state) => ({ ownerId: 'coach', planId: 'plan', athleteId, state });
const settled = () => vi.advanceTimersByTimeAsync(0);

function openQueue(deviceValues = {}) {
  const state = createStore(() => ({ deviceValues, isOnline: true, unsentCount: 0 }));
  const setDeviceValue = (key, value) => (value ? (deviceValues[key] = value) : delete deviceValues[key]);
  const needs = {
    workspace: { state, setDeviceValue, sendNow: vi.fn(async () => true) },
    send: vi.fn(async () => ({ changedAt: 5 })),
    onRefused: vi.fn(),
  };
  const queue = new MarkQueue(needs);
  return {
    ...needs,
    queue,
    deviceValues,
    stop: queue.watch(),
    shown: () => [...queue.state.getState().marks.values()],
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a mark shows at once, leaves the device when saved, and then gives way to the listener', async () => {
  const { queue, shown, deviceValues } = openQueue();
  queue.add([mark('maya', 'in')]);
  expect(shown()).toEqual([mark('maya', 'in')]);
  await settled();
  expect([shown(), deviceValues]).toEqual([[{ ...mark('maya', 'in'), savedAt: 5 }], {}]);
  await vi.runAllTimersAsync();
  expect(shown()).toEqual([]);
});

test('a second tap while the first is on its way is sent after it', async () => {
  const { queue, send, shown } = openQueue();
  for (const state of ['in', null, 'out']) queue.add([mark('maya', state)]);
  await settled();
  expect(send.mock.calls.map(([{ state }]) => state)).toEqual(['in', 'out']);
  expect(shown()).toMatchObject([{ state: 'out' }]);
});

test('with no signal it says why, and sends as soon as the connection is back', async () => {
  const { queue, send, workspace } = openQueue();
  workspace.state.setState({ isOnline: false });
  send.mockRejectedValueOnce(OFFLINE);
  queue.add([mark('maya', 'in')]);
  await settled();
  expect(queue.state.getState().problem).toBe("You're offline");

  workspace.state.setState({ isOnline: true });
  await settled();
  expect([send.mock.calls.length, queue.state.getState().problem]).toEqual([2, null]);
});

test('after signing out nothing is sent, and the marks go out on the next start', async () => {
  const { queue, send, stop, deviceValues } = openQueue({ 'mark.damaged': 7 });
  send.mockRejectedValue(OFFLINE);
  queue.add([mark('maya', 'in'), mark('zoe', null)]);
  stop();
  await vi.runAllTimersAsync();
  expect(send).toHaveBeenCalledOnce();

  const restarted = openQueue(deviceValues);
  await settled();
  expect(restarted.send.mock.calls.flat()).toEqual([mark('maya', 'in'), mark('zoe', null)]);
});

test('a refused mark is dropped with its reason, and holds up no other', async () => {
  const { queue, send, shown, onRefused, deviceValues } = openQueue();
  send.mockRejectedValueOnce(new CallError('denied', 'Not on the list.'));
  queue.add([mark('maya', 'in'), mark('zoe', 'in')]);
  await settled();
  expect(onRefused.mock.calls).toEqual([[mark('maya', 'in'), 'Not on the list.']]);
  expect(shown()).toMatchObject([{ athleteId: 'zoe', savedAt: 5 }]);
  expect(deviceValues).toEqual({});
});

test('a mark waits for unsent edits, which may hold its athlete', async () => {
  const { queue, send, workspace } = openQueue();
  workspace.state.setState({ unsentCount: 1 });
  workspace.sendNow.mockResolvedValueOnce(false);
  queue.add([mark('maya', 'in')]);
  await settled();
  expect(send).not.toHaveBeenCalled();
  await vi.runAllTimersAsync();
  expect(send).toHaveBeenCalledOnce();
});
