import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { measure, useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';
import { enterText, pressControls, readServerRecord, renderApp, runAndFlush } from './support/app';
import { seedClub } from './support/seed';
import { ObjectTool } from '@/components/designer/ObjectTool';

const getGestures = (root) =>
  within(root)
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray());

const getCanvasGestures = () => getGestures(screen.getByLabelText('Court'));

const getCanvasPan = () => getCanvasGestures().find(({ handlerName }) => handlerName === 'PanGestureHandler');

const getPlayerTarget = () => screen.getByLabelText(/, near /);

function getPlayerCenter() {
  const [{ width, height }, { left, top }] = getPlayerTarget().props.style;
  return { x: left + width / 2, y: top + height / 2 };
}

async function dragFromPlayer(distanceX) {
  const start = getPlayerCenter();
  const end = { ...start, x: start.x + distanceX };
  const events = [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ];
  await runAndFlush(() => fireGestureHandler(getCanvasPan(), events));
}

/** `fireGestureHandler` always ends its gesture, so a drag in progress is started through the callbacks. */
async function startDragFromPlayer() {
  const { onBegin, onStart } = getCanvasPan().handlers;
  const start = getPlayerCenter();
  await runAndFlush(() => {
    onBegin(start);
    onStart(start);
  });
}

const readFirstStep = async () => (await readServerRecord('drills', 'drill')).steps.step1;

/** These are worklets on a device, but plain functions in the libraries' Jest builds. */
const LIBRARY_WORKLETS = [measure, scheduleOnRN];

/** Names of the plain functions that `worklet` calls, directly or not. Such a call throws on the UI thread. */
function findNonWorkletCalls(worklet) {
  if (LIBRARY_WORKLETS.includes(worklet)) return [];
  if (!isWorkletFunction(worklet)) return [worklet.name];
  return Object.entries(worklet.__closure)
    .filter(
      ([name, value]) =>
        typeof value === 'function' && new RegExp(`\\b${name}\\(`).test(worklet.__initData.code),
    )
    .flatMap(([, callee]) => findNonWorkletCalls(callee));
}

beforeEach(async () => {
  seedClub();
  await renderApp('/drill/drill');
});

test('dragging a player saves its position', async () => {
  await dragFromPlayer(screen.getByLabelText('Court').props.style[1].width / 4);

  expect((await readFirstStep()).objects[0].x).toBeCloseTo(0.75);
});

test('dragging with a line tool saves a line', async () => {
  await pressControls('Pass');
  await dragFromPlayer(100);

  expect((await readFirstStep()).lines).toMatchObject([{ kind: 'pass' }]);
});

test("a tapped player's label sheet saves its label", async () => {
  const tap = getCanvasGestures().find(({ handlerName }) => handlerName === 'TapGestureHandler');
  await runAndFlush(() => fireGestureHandler(tap, [getPlayerCenter()]));
  await pressControls('Label');
  await enterText('Label', 'PG');

  expect((await readFirstStep()).objects[0].label).toBe('PG');
});

describe('only worklets are called from', () => {
  const getUpdaters = () =>
    [...useAnimatedStyle.mock.calls, ...useAnimatedProps.mock.calls].map(([updater]) => updater);

  test('gesture callbacks', () => {
    const gestures = [
      ...getCanvasGestures(),
      ...screen.UNSAFE_getAllByType(ObjectTool.type).flatMap(getGestures),
    ];
    const callbacks = gestures
      .flatMap(({ handlers }) => Object.values(handlers))
      .filter((value) => typeof value === 'function');

    expect(callbacks).not.toHaveLength(0);
    expect(callbacks.flatMap(findNonWorkletCalls)).toEqual([]);
  });

  test('animated styles during a drag', async () => {
    await startDragFromPlayer();

    expect(screen.getByTestId('moving-object', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(getUpdaters().flatMap(findNonWorkletCalls)).toEqual([]);
  });

  test('animated props while a line is drawn', async () => {
    await pressControls('Pass');
    await startDragFromPlayer();

    expect(useAnimatedProps).toHaveBeenCalled();
    expect(getUpdaters().flatMap(findNonWorkletCalls)).toEqual([]);
  });

  test('animated styles during playback', async () => {
    await pressControls('Run');
    await dragFromPlayer(100);
    await pressControls('Play');

    expect(screen.getByTestId('moving-object', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(getUpdaters().flatMap(findNonWorkletCalls)).toEqual([]);
  });
});

if (Platform.OS === 'ios') {
  test('the back swipe is disabled', () => {
    expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1)).toHaveProp('gestureEnabled', false);
  });

  test("VoiceOver's double tap selects an object", async () => {
    await runAndFlush(() => fireEvent(getPlayerTarget(), 'accessibilityTap'));

    expect(screen.getByLabelText(/^Selected: /)).toBeOnTheScreen();
  });
}
