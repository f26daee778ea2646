import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';
import {
  enterText,
  getTopLayer,
  pressControls,
  readServerRecord,
  renderApp,
  runAndFlush,
} from './support/app';
import { auth, backend, USER } from './support/firebase';
import { emitUrl } from './support/linking';
import { seedClub, seedSharedPlan, SHARE_CODE } from './support/seed';

const receiveUrl = (url) => runAndFlush(() => emitUrl(url));

/** With no initial URL of its own, the router asks expo-linking on iOS and React Native's Linking on Android. */
function launchWithUrl(url) {
  emitUrl(url);
  Linking.getInitialURL.mockResolvedValue(url);
  return renderApp(null);
}

function stubMagicLink(purpose) {
  backend.callables.redeemMagicLink = jest.fn(() => ({
    uid: USER.uid,
    customToken: 'custom',
    purpose,
    wasPasswordRemoved: false,
  }));
}

describe('drillwright://s/CODE', () => {
  test('launches the app on the shared plan with no account', async () => {
    seedSharedPlan();
    await launchWithUrl(`drillwright://s/${SHARE_CODE}`);

    expect(backend.callables.getSharedPlan).toHaveBeenCalledWith({ code: SHARE_CODE });
    expect(screen.getByText('Layup lines')).toBeOnTheScreen();
  });

  test('opens the shared plan in the running app', async () => {
    seedClub();
    const app = await renderApp('/plans');
    await receiveUrl(`drillwright://s/${SHARE_CODE}`);

    expect(app.getPathname()).toBe(`/s/${SHARE_CODE}`);
  });
});

describe('drillwright://link#token', () => {
  beforeEach(() => {
    seedClub();
    auth.currentUser = null;
    stubMagicLink('signIn');
  });

  test('redeems the fragment of the launch URL', async () => {
    await launchWithUrl('drillwright://link#secret');
    await pressControls('Continue');

    expect(backend.callables.redeemMagicLink).toHaveBeenCalledWith({ token: 'secret' });
    expect(screen.getByText('Tuesday practice')).toBeOnTheScreen();
  });

  test('reports a URL with no fragment', async () => {
    await launchWithUrl('drillwright://link');

    expect(screen.getByText('Part of this link is missing.')).toBeOnTheScreen();
  });

  test.each([
    ['signIn', ['Continue']],
    ['password', ['Continue', 'Not now']],
  ])('leaves no sign-in screen under Home when its purpose is %s', async (purpose, controlNames) => {
    stubMagicLink(purpose);
    const app = await renderApp('/sign-in');
    await receiveUrl('drillwright://link#secret');
    await pressControls(...controlNames);

    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });

  describe('received while a sheet is open', () => {
    beforeEach(async () => {
      auth.currentUser = USER;
      stubMagicLink('delete');
      await renderApp('/settings');
      await pressControls('Delete account');
      await receiveUrl('drillwright://link#secret');
    });

    test('is not covered by that sheet', () => {
      expect(getTopLayer().getByText('Almost there')).toBeOnTheScreen();
    });

    test('resumes the account deletion', async () => {
      await pressControls('Continue');

      expect(getTopLayer().getByText('Delete my account')).toBeOnTheScreen();
    });
  });
});

test('a password sign-in opens Home', async () => {
  seedClub();
  auth.currentUser = null;
  await renderApp('/');
  await enterText('Email', USER.email);
  await enterText('Password', 'full-court-press');
  await pressControls('Sign in');

  expect(screen.getByText('Tuesday practice')).toBeOnTheScreen();
});

test('onboarding saves the profile', async () => {
  auth.currentUser = USER;
  await renderApp('/');
  await pressControls('Volleyball', 'Continue', 'U12', 'Continue', 'Start coaching');

  expect(await readServerRecord('coaches', USER.uid)).toMatchObject({
    sport: 'Volleyball',
    defaultAgeGroup: 'U12',
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBackButton = () => runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test('pops a pushed screen', async () => {
      seedClub();
      const app = await renderApp('/');
      await pressControls('Settings');
      await pressBackButton();

      expect(app.getPathname()).toBe('/');
    });

    test('exits from Home', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      seedClub();
      await renderApp('/');
      await pressBackButton();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });

    test('returns to the previous onboarding step', async () => {
      auth.currentUser = USER;
      await renderApp('/');
      await pressControls('Volleyball', 'Continue');
      await pressBackButton();

      expect(screen.getByText('Your sport?')).toBeOnTheScreen();
    });

    test.each(['Create account', 'Email me a link'])('returns to sign-in from "%s"', async (name) => {
      await renderApp('/sign-in');
      await pressControls(name);
      await pressBackButton();

      expect(screen.getByText('Forgot password')).toBeOnTheScreen();
    });

    test('is not captured by a screen under the focused one', async () => {
      const app = await renderApp('/sign-in');
      await pressControls('Email me a link');
      await receiveUrl('drillwright://link#secret');
      await pressBackButton();

      expect(app.getPathname()).toBe('/sign-in');
    });
  });
}
