import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { callClient } from '@/hooks/use-call';
import { currentAccount } from '@/lib/account/current-account';
import { recordPath } from '@/utils/edits/records';
import { backend, resetFirebase, USER } from './firebase';
import { assertNativeConstraints, isModalLayer } from './native-constraints';
import { TODAY } from './seed';

export const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T17:00`) });
});

/** Discards the app's in-memory state. AsyncStorage and the server keep theirs. */
export async function terminateApp() {
  await cleanupAsync();
  currentAccount.getState().workspace?.close();
  currentAccount.setState({ status: 'starting' }, true);
  callClient.clear();
  jest.clearAllTimers();
}

afterEach(async () => {
  await terminateApp();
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
async function flushUpdates() {
  for (let round = 0; round < 4; round += 1) {
    await advanceTime(60);
    await act(async () => dispatchLayoutEvents());
  }
  assertNativeConstraints();
}

/** The app shows a failed lazy import as an offline notice, which would hide the error from a test. */
function rethrowImportError() {
  const failedImport = callClient
    .getQueryCache()
    .findAll({ queryKey: ['module'] })
    .find(({ state }) => state.error);
  if (failedImport) throw failedImport.state.error;
}

export async function renderApp(initialUrl, windowSize = PHONE) {
  Dimensions.set({ window: windowSize, screen: windowSize });
  const app = renderRouter('./app', { initialUrl });
  await flushUpdates();
  rethrowImportError();
  return app;
}

/** The open sheets, dialogs and pickers, outermost first. */
export const getModalLayers = () => screen.UNSAFE_root.findAll(isModalLayer);

/** Queries within what a user can touch: the topmost modal layer, or else the screen. */
export function getTopLayer() {
  const layer = getModalLayers().at(-1);
  return layer ? within(layer) : screen;
}

export async function runAndFlush(action) {
  await act(async () => void action());
  await flushUpdates();
}

/** Presses the controls with these accessible names, in order. */
export async function pressControls(...names) {
  for (const name of names) {
    const control = getTopLayer().getByRole(/^(button|checkbox|radio|tab)$/, { name });
    await runAndFlush(() => fireEvent.press(control));
  }
}

export async function enterText(label, text) {
  const input = getTopLayer().getByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(input, text));
}

/** Waits out the outbox's debounce first. */
export async function readServerRecord(kind, id) {
  await advanceTime(5000);
  return backend.server.documents.get(recordPath(USER.uid, kind, id));
}
