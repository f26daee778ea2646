import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { redeemMagicLink, requestMagicLink } from '@/backend/account/magic-links';
import { createSmtpMailer } from '@/backend/account/smtp-mailer';
import { callFunction, idTokenFor } from '@/dev/servers/call';
import { startMailCatcher } from '@/dev/servers/mail-catcher';
import { HOST, TEST_STACK } from '@/dev/servers/stacks';
import { accountContext, profileStatus } from '@/test/functions/account-context';
import { admin, newCoach, newVisitor } from '@/test/support/coaches';
import { idTokenFromCustom } from '@/test/support/sign-ins';
import { newId } from '@/utils/ids';

const inbox = [];
let stopMail;
beforeAll(async () => {
  stopMail = await startMailCatcher(TEST_STACK.ports.mail, (mail, recipients) =>
    inbox.push({ ...mail, recipients }),
  );
});
afterAll(() => stopMail());

const newAddress = () => `${newId().toLowerCase()}@example.test`;
const redeem = (token) => newVisitor().call('redeemMagicLink', { token });
const mailerAt = (SMTP_URL) => createSmtpMailer({ SMTP_URL, MAIL_FROM: 'hello@drillwright.test' });

async function tokenFor(email, purpose = 'signIn') {
  expect(await newVisitor().call('requestMagicLink', { email, purpose })).toBeNull();
  return inbox.at(-1).text.match(/\/link#(\w+)/)[1];
}

describe('a link', () => {
  test('arrives as text and HTML, is stored hashed, and makes an account only when redeemed', async () => {
    const { db, auth } = await admin();
    const email = newAddress();
    const token = await tokenFor(`  ${email.toUpperCase()} `, 'password');
    expect(inbox.at(-1).recipients).toEqual([email]);
    expect(inbox.at(-1).html).toContain(`href="http://${HOST}:${TEST_STACK.ports.app}/link#${token}"`);

    const stored = db.doc(`magicLinks/${createHash('sha256').update(token).digest('hex')}`);
    expect(Object.keys((await stored.get()).data()).sort()).toEqual(['email', 'expiresAt', 'purpose']);
    await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });

    const link = await redeem(token);
    expect(link).toMatchObject({ purpose: 'password', wasPasswordRemoved: false });
    expect(await auth.verifyIdToken(await idTokenFromCustom(link.customToken))).toMatchObject({
      uid: link.uid,
      email,
      email_verified: true,
    });
    expect((await stored.get()).get('email')).toBeUndefined();
  });

  test('lets exactly one of two redemptions at once in', async () => {
    const token = await tokenFor(newAddress());
    const results = await Promise.allSettled([redeem(token), redeem(token)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(results.find(({ reason }) => reason).reason.message).toMatch(/already been used/);
  });

  test('lasts 15 minutes, and a cut-off one gets its own message', async () => {
    const requestedAt = Date.now();
    const after = (ms) => accountContext({ clock: () => requestedAt + ms });
    await requestMagicLink({ email: newAddress(), purpose: 'signIn' }, await after(0));
    const token = inbox.at(-1).text.match(/#(\w+)/)[1];

    await expect(redeem(token.slice(0, -1))).rejects.toThrow(/part of it is missing/);
    await expect(redeemMagicLink({ token }, await after(900_000))).rejects.toThrow(
      /expired. Each one lasts 15 minutes/,
    );
    await expect(redeemMagicLink({ token }, await after(899_999))).resolves.toHaveProperty('customToken');
  });

  test('is limited to 5 an hour per address and 20 per caller', async () => {
    const sent = [];
    const now = Date.now();
    const newCaller = (at = now) =>
      accountContext({ clock: () => at, mailer: { send: async (mail) => sent.push(mail) } });
    const ask = (email, caller) => requestMagicLink({ email, purpose: 'signIn' }, caller);

    const email = newAddress();
    for (let count = 0; count < 5; count += 1) await ask(email, await newCaller());
    await expect(ask(email, await newCaller())).rejects.toThrow(/5 links to this address/);
    await ask(email, await newCaller(now + 3_600_000));

    const caller = await newCaller();
    for (let count = 0; count < 20; count += 1) await ask(newAddress(), caller);
    await expect(ask(newAddress(), caller)).rejects.toThrow(/20 links from this network/);
    expect(sent).toHaveLength(26);
  });
});

describe('an account with a password', () => {
  test('loses it, and its sign-ins at once, if the address was never confirmed', async () => {
    const first = await newCoach();
    const token = await tokenFor(first.email);
    expect(await profileStatus(first)).toBe(200);

    const link = await redeem(token);
    expect(link).toMatchObject({ uid: first.uid, wasPasswordRemoved: true });
    expect(await profileStatus(first)).toBe(403);
    await expect(first.call('createGroup', { name: 'Staff' })).rejects.toThrow('Sign in again to continue.');
    await expect(idTokenFor(TEST_STACK, first.email, first.password)).rejects.toThrow("couldn't sign in");
    expect(await (await admin()).auth.getUser(first.uid)).toMatchObject({
      email: first.email,
      emailVerified: true,
      providerData: [],
    });

    const idToken = await idTokenFromCustom(link.customToken);
    expect(await profileStatus({ uid: link.uid, idToken })).toBe(200);
    await expect(
      callFunction(TEST_STACK, 'createGroup', { name: 'Staff' }, { idToken, address: link.uid }),
    ).resolves.toHaveProperty('groupId');
  });

  test('keeps both once the address is confirmed', async () => {
    const coach = await newCoach();
    await (await admin()).auth.updateUser(coach.uid, { emailVerified: true });
    expect(await redeem(await tokenFor(coach.email))).toMatchObject({
      uid: coach.uid,
      wasPasswordRemoved: false,
    });
    expect(await profileStatus(coach)).toBe(200);
    expect(await idTokenFor(TEST_STACK, coach.email, coach.password)).toBeTruthy();
  });
});

describe('the mail', () => {
  test('has the same headers whatever line breaks an address holds', async () => {
    await tokenFor(newAddress());
    const headerNames = (mail) => mail.headers.map(({ key }) => key).sort();
    const [usualHeaders, before] = [headerNames(inbox.at(-1)), inbox.length];
    const email = 'sam@example.test\r\nBcc: other@example.test';
    await expect(newVisitor().call('requestMagicLink', { email, purpose: 'signIn' })).rejects.toThrow(
      'Email must look like name@example.com.',
    );
    expect(inbox).toHaveLength(before);

    // Past that check too, the mailer either refuses or sends one ordinary mail.
    const { mailer } = await accountContext();
    await mailer.send({ to: email, subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' }).catch(() => {});
    for (const mail of inbox.slice(before)) {
      expect(headerNames(mail)).toEqual(usualHeaders);
      expect(mail.recipients).not.toContain('other@example.test');
    }
  });

  test('fails with a clear message when its server is silent, down or not set', async () => {
    const silent = createServer().listen(0, HOST);
    await once(silent, 'listening');
    const address = `smtp://${HOST}:${silent.address().port}`;
    const ask = async (mailer) =>
      requestMagicLink({ email: newAddress(), purpose: 'signIn' }, await accountContext({ mailer }));

    await expect(ask(mailerAt(address))).rejects.toThrow("We couldn't send the email.");
    silent.close();
    await expect(ask(mailerAt(address))).rejects.toThrow("We couldn't send the email.");
    await expect(ask(mailerAt(undefined))).rejects.toThrow("We couldn't send the email.");
  });

  test('is not sent through a server that takes a login but has no TLS', async () => {
    const mailer = mailerAt(`smtp://coach:secret@${HOST}:${TEST_STACK.ports.mail}`);
    await expect(
      mailer.send({ to: newAddress(), subject: 'Hello', text: 'Hello', html: '' }),
    ).rejects.toMatchObject({ code: 'ETLS' });
  });
});
