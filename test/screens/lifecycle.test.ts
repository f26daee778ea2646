import { screen } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import {
  advanceTime,
  enterText,
  pressControls,
  readServerRecord,
  renderApp,
  runAndFlush,
  terminateApp,
} from './support/app';
import { backend, USER } from './support/firebase';
import { seedClub } from './support/seed';
import { deviceStore } from '@/lib/storage/device-store';
import { recordPath } from '@/utils/edits/records';

const LOCATION_PATH = recordPath(USER.uid, 'locations', 'gym');
const MINUTE_MS = 60_000;

const appStateListeners = new Set();
const setAppState = (state) => runAndFlush(() => appStateListeners.forEach((listener) => listener(state)));

async function renameLocation(name) {
  await pressControls('Main gym');
  await enterText('Name', name);
  await pressControls('Save');
}

beforeEach(() => {
  seedClub();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('deviceStore', () => {
  beforeEach(() =>
    deviceStore.write([
      ['a/1', 'one'],
      ['a/2', 'two'],
      ['b/1', 'three'],
    ]),
  );

  test('lists the entries under a prefix', async () => {
    expect(await deviceStore.entries('a/')).toEqual([
      ['a/1', 'one'],
      ['a/2', 'two'],
    ]);
  });

  test('removes a key whose value is null', async () => {
    await deviceStore.write([['a/1', null]]);

    expect(await deviceStore.read('a/1')).toBeNull();
  });

  test('clears only the given prefix', async () => {
    await deviceStore.clear('a/');

    expect(await deviceStore.entries('')).toEqual([['b/1', 'three']]);
  });
});

test('an edit is sent without its debounce when the app enters the background', async () => {
  await renderApp('/locations');
  await renameLocation('East gym');
  await setAppState('background');

  expect(backend.server.documents.get(LOCATION_PATH).name).toBe('East gym');
});

describe('an edit made offline', () => {
  beforeEach(async () => {
    await renderApp('/locations');
    backend.network.mode = 'down';
    await renameLocation('East gym');
  });

  test('is shown after an offline restart', async () => {
    await terminateApp();
    await renderApp('/locations');

    expect(screen.getByText('East gym')).toBeOnTheScreen();
  });

  test('is sent after an online restart', async () => {
    await terminateApp();
    backend.network.mode = 'up';
    await renderApp('/');

    expect(await readServerRecord('locations', 'gym')).toMatchObject({ name: 'East gym' });
  });

  test('is sent without its backoff when the app returns to the foreground', async () => {
    await advanceTime(MINUTE_MS);
    backend.network.mode = 'up';
    await setAppState('active');

    expect(backend.server.documents.get(LOCATION_PATH).name).toBe('East gym');
  });

  test('is listed for review if the server refuses it', async () => {
    await terminateApp();
    backend.server.documents.delete(LOCATION_PATH);
    backend.network.mode = 'up';
    await renderApp('/unsynced');
    await pressControls('Discard');

    expect(screen.getByText('Discard these edits?')).toBeOnTheScreen();
  });
});

describe('run mode', () => {
  /** Moves the clock with no timer firing, as while the phone is locked. */
  async function suspendApp(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
    await setAppState('active');
  }

  beforeEach(() => renderApp('/run/plan'));

  test('holds a wake lock', () => {
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  test('releases the wake lock on leaving', async () => {
    await pressControls('Back');

    expect(deactivateKeepAwake).toHaveBeenCalledWith(...activateKeepAwakeAsync.mock.lastCall);
  });

  test('catches up after the app was suspended', async () => {
    await suspendApp(11 * MINUTE_MS);

    expect(screen.getByText('Block 2 of 2')).toBeOnTheScreen();
  });

  test('chimes at a block change, also in silent mode', async () => {
    // Starting the run has already chimed once.
    jest.clearAllMocks();
    await suspendApp(10 * MINUTE_MS);

    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
    expect(useAudioPlayer().play).toHaveBeenCalledTimes(1);
  });
});
