import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import {
  enterText,
  getModalLayers,
  getTopLayer,
  pressControls,
  readServerRecord,
  renderApp,
  runAndFlush,
} from './support/app';
import { seedClub, TODAY } from './support/seed';
import { showError } from '@/hooks/notices';

const readPlan = () => readServerRecord('plans', 'plan');

beforeEach(async () => {
  seedClub();
  await renderApp('/plan/plan');
  await pressControls(/^Details:/);
});

describe('date picker', () => {
  beforeEach(async () => {
    await pressControls(/^Date:/);
    // The month in the test id is zero-based.
    await runAndFlush(() => fireEvent.press(screen.getByTestId('react-native-paper-dates-day-2027-2-11')));
  });

  test('saves the selected day', async () => {
    await pressControls('Save');

    expect(await readPlan()).toMatchObject({ date: '2027-03-11' });
  });

  test('keeps the date when it is closed', async () => {
    await pressControls('Close');

    expect(await readPlan()).toMatchObject({ date: TODAY });
  });
});

test('the time picker saves the typed minutes', async () => {
  await pressControls(/^Start time:/, 'toggle keyboard');
  await runAndFlush(() => fireEvent.changeText(getTopLayer().getByDisplayValue('00'), '45'));
  await pressControls('Ok');

  expect(await readPlan()).toMatchObject({ startTime: '18:45' });
});

test('a number pad has a Done key', () => {
  expect(getTopLayer().getByLabelText('Target minutes')).toHaveProp('enterKeyHint', 'done');
});

test('a multiline field leaves scrolling to its sheet', () => {
  expect(getTopLayer().getByLabelText('Note to families')).toHaveProp('scrollEnabled', false);
});

test('a switch has a native accessibility label', () => {
  expect(getTopLayer().getByLabelText('Canceled')).toHaveProp('accessibilityLabel', 'Canceled');
});

if (Platform.OS === 'ios') {
  describe('picker wheel', () => {
    const [NO_LOCATION_INDEX, NEW_LOCATION_INDEX] = [0, 2];

    async function scrollWheelTo(index) {
      const nativeEvent = { newValue: String(index), newIndex: index };
      await runAndFlush(() =>
        fireEvent(getTopLayer().getByLabelText(/^Location:/), 'change', { nativeEvent }),
      );
    }

    beforeEach(() => pressControls('Location: Main gym'));

    test('saves nothing while it is open', async () => {
      await scrollWheelTo(NO_LOCATION_INDEX);

      expect(await readPlan()).toMatchObject({ locationId: 'gym' });
    });

    test('saves the selected row on Done', async () => {
      await scrollWheelTo(NO_LOCATION_INDEX);
      await pressControls('Done');

      expect(await readPlan()).toMatchObject({ locationId: null });
    });

    test('is replaced by the sheet that the selected row opens', async () => {
      await scrollWheelTo(NEW_LOCATION_INDEX);
      await pressControls('Done');

      expect(getModalLayers()).toHaveLength(2);
      expect(getTopLayer().getByText('New location')).toBeOnTheScreen();
    });
  });

  describe('VoiceOver', () => {
    const getAnnouncements = () =>
      AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

    test('announces a toast', async () => {
      await runAndFlush(() => showError("Couldn't print"));

      expect(getAnnouncements()).toContain("Couldn't print");
    });

    test('announces a field error', async () => {
      await enterText('Target minutes', '0');

      expect(getAnnouncements().at(-1)).toMatch(/^Target minutes must be/);
    });

    test('announces a banner', () => {
      expect(getAnnouncements()).toContainEqual(expect.stringContaining('Give and go'));
    });
  });
}

if (Platform.OS === 'android') {
  test('the picker dialog saves the selected item', async () => {
    const picker = getTopLayer().getByLabelText('Location: Main gym');
    await runAndFlush(() => fireEvent(picker, 'select', { nativeEvent: { position: 0 } }));

    expect(await readPlan()).toMatchObject({ locationId: null });
  });

  test('toasts move above the keyboard', async () => {
    const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
    await runAndFlush(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
    const offsets = screen.UNSAFE_getAllByType(Toast).map((toast) => toast.props.bottomOffset);

    expect(Math.min(...offsets)).toBeGreaterThan(endCoordinates.height);
  });
}
