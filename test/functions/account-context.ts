import { createSmtpMailer } from '@/backend/account/smtp-mailer';
import { addressOf, functionSettings, PROJECT_ID, TEST_STACK } from '@/dev/servers/stacks';
import { admin } from '@/test/support/coaches';
import { newId } from '@/utils/ids';

/** For calling a handler in this process, with its own clock, mailer or database. */
export async function accountContext(overrides = {}) {
  const settings = functionSettings(TEST_STACK);
  return {
    ...(await admin()),
    settings,
    mailer: createSmtpMailer(settings),
    clock: Date.now,
    callerAddress: newId(),
    ...overrides,
  };
}

/** The HTTP status that the rules give this token for the coach's own profile. */
export async function profileStatus({ uid, idToken }) {
  const address = `${addressOf(TEST_STACK.ports.firestore)}/v1/projects/${PROJECT_ID}/databases/(default)/documents/coaches/${uid}`;
  return (await fetch(address, { headers: { authorization: `Bearer ${idToken}` } })).status;
}
