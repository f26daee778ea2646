import NetInfo from '@react-native-community/netinfo';
import { fireEvent } from '@testing-library/react-native';
import { Keyboard, Platform, Share } from 'react-native';
import {
  enterText,
  getModalLayers,
  getTopLayer,
  pressControls,
  readServerRecord,
  renderApp,
  runAndFlush,
} from './support/app';
import { backend, USER } from './support/firebase';
import { seedClub, seedRecord, SHARE_CODE } from './support/seed';
import { make } from '@/test/support/records';
import { CallError } from '@/utils/call-error';

/** URL, the controls to press in order, and text expected in the topmost sheet. */
const SHEETS = [
  ['/', ['Generate practice'], 'Practice plan'],
  ['/', ['Build from library', 'Drill', 'Build'], 'From your library'],
  ['/', [/Next competition/], 'Cancel competition'],
  ['/plans', ['New plan'], 'Blank plan'],
  ['/plans', ['New plan', 'Copy a plan'], 'Tuesday practice'],
  ['/plan/plan', [/^Details:/], 'Target minutes'],
  ['/plan/plan', ['Passing pairs'], 'Block 2 of 2'],
  ['/plan/plan', ['Passing pairs', 'Split into stations'], 'Add station'],
  ['/plan/plan', ['Passing pairs', 'Change'], 'Choose a drill'],
  ['/plan/plan', ['From library', 'Give and go'], 'Cut hard after the pass'],
  ['/plan/plan', ['Analyze'], 'Checked on this device'],
  ['/plan/plan', ['Swap'], 'Swaps for 1 player'],
  ['/plan/plan', ['Share', 'Generate code'], SHARE_CODE],
  ['/plan/plan', ['Share', 'Generate code', 'Revoke'], 'Revoke the code?'],
  ['/plan/plan', ['More actions', 'Refit'], 'Refit to 30 min'],
  ['/plan/plan', ['More actions', 'Print or PDF'], 'Save as PDF'],
  ['/plan/plan', ['More actions', 'Delete'], 'Delete this plan?'],
  ['/run/plan', ['More actions'], 'End and wrap up'],
  ['/run/plan', [/Passing pairs/, 'How it runs'], 'Cut hard after the pass'],
  ['/drills', ['Kind'], 'All kinds'],
  ['/drills', ['Starter drills', 'Three-player weave'], 'Edit my copy'],
  ['/drills', ['More for Give and go', 'Add to plan'], 'Tuesday practice'],
  ['/drills', ['More for Give and go', 'Used in 1 plan'], 'Tuesday practice'],
  ['/drill/drill', ['More', 'Delete drill'], 'Delete this drill?'],
  ['/drill/drill', ['Details'], 'Coaching points'],
  ['/drill/drill', ['Edit step'], 'Step 1 of 1'],
  ['/drill/drill', ['AI feedback'], 'Add a defender.'],
  ['/season', ['Switch season', 'Create season'], 'New season'],
  ['/season', ['Season menu', 'Add weekly practices'], 'Repeat every'],
  ['/season', ['Season menu', 'Import schedule'], 'Or paste a table'],
  ['/season', ['Season menu', 'Team link', 'Generate link'], 'Copy calendar address'],
  ['/season', ['Season menu', 'Edit season'], 'Time zone'],
  ['/season', ['Season menu', 'Delete season'], 'Delete this season?'],
  ['/season', ['Add event'], 'New event'],
  ['/season', ['Outlet passes'], 'Edit focus'],
  ['/season', ['Tuesday practice', 'Edit event'], 'Apply to'],
  ['/season', ['Tuesday practice', 'Delete practice', '1 practice'], 'Delete 1 practice?'],
  ['/season', [/\b16\b/, 'Practice', 'Plan this practice'], 'Blank plan'],
  ['/season?view=timeline', ['Add phase'], 'New phase'],
  ['/season?view=goals', ['Edit Break the press'], 'Edit objective'],
  ['/season?view=skills', ['History of Passing'], '3 of 5'],
  ['/season?view=skills', ['History of Passing', 'Rename or delete'], 'Edit skill'],
  ['/connect', ['Add athletes'], 'Add and next'],
  ['/connect', ['Import'], 'Choose a file'],
  ['/connect', ['Maya Chen', 'Delete'], 'Delete Maya Chen?'],
  ['/connect', ['Season attendance'], 'Export as CSV'],
  ['/connect?view=attendance', ['Team link'], 'Generate link'],
  ['/connect?view=coaches', ['New coach group'], 'Create group'],
  ['/connect?view=coaches', ['Join with a code'], 'Invite code'],
  ['/attendance/plan', ['Roster groups', 'New roster group'], 'Zoë Laurent'],
  ['/group/staff', ['Plans'], 'Tuesday practice'],
  ['/group/staff', ['Remove Marcus Bell'], 'Remove Marcus Bell?'],
  ['/group/staff', ['Delete group'], 'Delete Varsity staff?'],
  ['/locations', ['Main gym'], 'Edit location'],
  ['/settings', ['Name'], 'Edit profile'],
  ['/settings', ['Change password'], 'New password'],
  ['/settings', ['Sign out'], 'Sign out?'],
  ['/settings', ['Delete account'], 'Delete my account'],
];

beforeEach(() => {
  seedClub();
  const createdAt = Date.now();
  Object.assign(backend.callables, {
    createShareCode: ({ planId }) => ({
      code: SHARE_CODE,
      planId,
      createdBy: USER.uid,
      active: true,
      createdAt,
    }),
    createTeamLink: ({ seasonId }) => ({
      token: 'team',
      calendarToken: 'feed',
      ownerId: USER.uid,
      seasonId,
      createdAt,
    }),
    drillFeedback: () => ['Add a defender.'],
  });
});

test.each(SHEETS)('%s: pressing %p shows "%s"', async (url, controlNames, expectedText) => {
  await renderApp(url);
  await pressControls(...controlNames);

  expect(getModalLayers()).not.toHaveLength(0);
  expect(getTopLayer().getByText(expectedText)).toBeOnTheScreen();
});

test('a draft plan opens the swap sheet', async () => {
  await renderApp('/');
  await pressControls('Build from library');
  await enterText('Minutes', '30');
  await pressControls('Build', 'Swap Dribble tag');

  expect(getTopLayer().getByText('Swap warmup')).toBeOnTheScreen();
});

test('a pasted schedule with ambiguous dates opens the date order sheet', async () => {
  await renderApp('/season');
  await pressControls('Season menu', 'Import schedule');
  await enterText('Or paste a table', 'Date,Time,Opponent\n03/04/2027,18:00,Herons');
  await pressControls('Preview');

  expect(getTopLayer().getByText('Which date is it?')).toBeOnTheScreen();
});

test('an offline export opens its confirmation dialog', async () => {
  await renderApp('/settings');
  backend.network.mode = 'down';
  const [onConnectionChange] = NetInfo.addEventListener.mock.lastCall;
  await runAndFlush(() => onConnectionChange({ isConnected: false }));
  await pressControls('Export my data');
  await runAndFlush(() => jest.advanceTimersByTime(5000));

  expect(getTopLayer().getByText('Export without them')).toBeOnTheScreen();
});

test('with two seasons, the team link asks which team', async () => {
  seedRecord(make('seasons', 'second'));
  await renderApp('/connect?view=attendance');
  await pressControls('Team link');

  expect(getTopLayer().getByText('Which team?')).toBeOnTheScreen();
});

test('saving an unnamed drill opens the name sheet', async () => {
  seedRecord(make('drills', 'unnamed', { name: '' }));
  await renderApp('/drill/unnamed');
  await pressControls('Save');

  expect(getTopLayer().getByText('Name this drill')).toBeOnTheScreen();
});

test('an export before the plans have synced opens its dialog', async () => {
  const connection = backend.server.connect(USER.uid, backend.network);
  const listenExceptPlans = (query, ...callbacks) =>
    query.path.endsWith('/plans') ? () => {} : connection.listen(query, ...callbacks);
  backend.server.connect = () => ({ ...connection, listen: listenExceptPlans });
  await renderApp('/settings');
  await pressControls('Export my data');

  expect(getTopLayer().getByText("Can't export yet")).toBeOnTheScreen();
});

test('the share sheet passes the invitation to the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderApp('/plan/plan');
  await pressControls('Share', 'Generate code', 'Send to families');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(SHARE_CODE) });
});

test('a stale sign-in opens the identity sheet over the deletion sheet', async () => {
  backend.callables.deleteAccount = () => Promise.reject(new CallError('denied', 'Sign in again.'));
  await renderApp('/settings?open=delete');
  await enterText('Type “DELETE” to confirm', 'DELETE');
  await pressControls('Delete my account');

  expect(getTopLayer().getByText("Confirm it's you")).toBeOnTheScreen();
});

test('a form sheet saves to the server', async () => {
  await renderApp('/locations');
  await pressControls('Main gym');
  await enterText('Name', 'East gym');
  await pressControls('Save');

  expect(await readServerRecord('locations', 'gym')).toMatchObject({ name: 'East gym' });
});

test("the backdrop's parent is excluded from view flattening", async () => {
  await renderApp('/locations');
  await pressControls('Main gym');
  const [stage] = getModalLayers()[0].findAll(
    ({ type, props }) => type === 'View' && props.onAccessibilityEscape,
  );

  expect(stage).toHaveProp('collapsable', false);
});

describe('a dialog over a sheet', () => {
  beforeEach(async () => {
    await renderApp('/locations');
    await pressControls('Main gym');
    await enterText('Name', 'East gym');
    await pressControls('Close');
  });

  test('is a second Modal only on Android', () => {
    const expectedType = Platform.select({ ios: 'RNSFullWindowOverlay', android: 'Modal' });

    expect(getModalLayers().map(({ type }) => type)).toEqual(['Modal', expectedType]);
  });

  test('can close together with the sheet', async () => {
    await pressControls('Discard');

    expect(getModalLayers()).toHaveLength(0);
  });

  if (Platform.OS === 'android') {
    test('closes alone on the back button', async () => {
      await runAndFlush(() => fireEvent(getModalLayers().at(-1), 'requestClose'));

      expect(getTopLayer().getByDisplayValue('East gym')).toBeOnTheScreen();
    });
  }

  if (Platform.OS === 'ios') {
    test("closes alone on VoiceOver's escape gesture", async () => {
      await runAndFlush(() => fireEvent(getTopLayer().getByText('Discard changes?'), 'accessibilityEscape'));

      expect(getTopLayer().getByDisplayValue('East gym')).toBeOnTheScreen();
    });
  }
});

if (Platform.OS === 'ios') {
  test("a menu's Modal unmounts in an earlier commit than the next sheet's Modal mounts", async () => {
    await renderApp('/plan/plan');
    await pressControls('More actions');
    fireEvent.press(getTopLayer().getByText('Refit'));

    expect(getModalLayers()).toHaveLength(0);
  });

  test('opening a sheet dismisses the keyboard', async () => {
    await renderApp('/locations');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await pressControls('Main gym');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
}
