import { format } from 'node:util';

process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'test-key';
process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-screens';
process.env.EXPO_PUBLIC_FUNCTIONS_URL = 'https://functions.example.test';
process.env.EXPO_PUBLIC_VIEWER_URL = 'https://viewer.example.test';

// The Firebase adapters are the only application modules that are replaced.
jest.mock('firebase/auth', () => jest.requireActual('./firebase').authSdk);
jest.mock('@/lib/firebase/app', () => jest.requireActual('./firebase'));
jest.mock('@/lib/firebase/call', () => jest.requireActual('./firebase'));
jest.mock('@/lib/firebase/server', () => jest.requireActual('./firebase'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo: jest.fn(async () => {}) };
  return { setAudioModeAsync: jest.fn(async () => {}), useAudioPlayer: () => player };
});

jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// Jest has no layout engine, and FlashList renders no rows in a viewport of size zero.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

jest.mock('expo-linking', () => jest.requireActual('./linking'));

// The real Reanimated, with spies on the hooks that take a worklet.
jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...actual,
    useAnimatedProps: jest.fn(actual.useAnimatedProps),
    useAnimatedStyle: jest.fn(actual.useAnimatedStyle),
  };
});

// expo-router/testing-library registers its own factories for these two. Jest keeps the first instance created.
jest.requireMock('expo-linking');
jest.requireMock('react-native-reanimated');

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0)
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
});
