import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions, Modal } from 'react-native';
import { callClient } from '@/hooks/use-call';
import { currentAccount } from '@/lib/account/current-account';
import { recordPath } from '@/utils/edits/records';
import { backend, resetFirebase, USER } from './firebase';
import { assertNativeConstraints } from './native-constraints';
import { TODAY } from './seed';

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };

// expo-router/testing-library installs a mock whose shared values don't survive a render.
jest.dontMock('react-native-reanimated');

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T17:00`) });
});

afterEach(async () => {
  cleanup();
  currentAccount.getState().workspace?.close();
  currentAccount.setState({ status: 'starting' }, true);
  callClient.clear();
  jest.clearAllTimers();
  resetFirebase();
  await AsyncStorage.clear();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

const measuredViews = new WeakSet();

/** Jest has no layout engine, so each view that waits for its size is told that it fills a phone's window. */
function dispatchLayoutEvents() {
  const layout = { x: 0, y: 0, width: PHONE.width, height: PHONE.height };
  const views = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout && !measuredViews.has(node),
  );
  for (const view of views) {
    measuredViews.add(view);
    view.props.onLayout({ nativeEvent: { layout }, persist() {} });
  }
}

/** React commits when `act` returns, so timers that the resulting effects start need another round. */
export async function flushUpdates() {
  for (let round = 0; round < 4; round += 1) {
    await advanceTime(60);
    await act(async () => dispatchLayoutEvents());
  }
  assertNativeConstraints();
}

export async function renderApp(initialUrl, windowSize = PHONE) {
  Dimensions.set({ window: windowSize, screen: windowSize });
  const app = renderRouter('./app', { initialUrl });
  await flushUpdates();
  return app;
}

export const getModals = () => screen.UNSAFE_queryAllByType(Modal);

/** Queries within what a user can touch: the topmost modal, or else the screen. */
export function getTopLayer() {
  const modal = getModals().at(-1);
  return modal ? within(modal) : screen;
}

/** Presses the controls with these accessible names, in order. */
export async function pressControls(...names) {
  for (const name of names) {
    await act(async () =>
      fireEvent.press(getTopLayer().getByRole(/^(button|checkbox|radio|tab|link)$/, { name })),
    );
    await flushUpdates();
  }
}

export async function enterText(label, text) {
  await act(async () => fireEvent.changeText(getTopLayer().getByLabelText(label), text));
  await flushUpdates();
}

/** Waits out the outbox's debounce first. */
export async function readServerRecord(kind, id) {
  await advanceTime(5000);
  return backend.server.documents.get(recordPath(USER.uid, kind, id));
}
