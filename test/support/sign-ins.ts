import { addressOf, PROJECT_ID, TEST_STACK } from '@/dev/servers/stacks';

async function askAuthEmulator(path, body, headers = {}) {
  const response = await fetch(
    `${addressOf(TEST_STACK.ports.auth)}/identitytoolkit.googleapis.com/v1/${path}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}

export async function idTokenFromCustom(token) {
  return (
    await askAuthEmulator('accounts:signInWithCustomToken?key=emulator-key', {
      token,
      returnSecureToken: true,
    })
  ).idToken;
}

/** Makes the page's sign-in an hour old. The emulator takes `auth_time` from the account's last login. */
export async function ageSignIn(page, uid) {
  const lastLoginAt = String(Date.now() - 3_600_000);
  await askAuthEmulator(
    `projects/${PROJECT_ID}/accounts:update`,
    { localId: uid, lastLoginAt },
    { authorization: 'Bearer owner' },
  );
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('firebase:authUser:'));
    const user = JSON.parse(localStorage.getItem(key));
    user.stsTokenManager.expirationTime = 1;
    localStorage.setItem(key, JSON.stringify(user));
  });
  await page.reload();
}
