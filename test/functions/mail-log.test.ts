import { once } from 'node:events';
import * as logger from 'firebase-functions/logger';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { requestMagicLink } from '@/backend/account/magic-links';
import { createSmtpMailer } from '@/backend/account/smtp-mailer';
import { HOST } from '@/dev/servers/stacks';
import { accountContext } from '@/test/functions/account-context';
import { newId } from '@/utils/ids';

vi.mock('firebase-functions/logger');

test("a mail server's rejection is logged without the recipient's address", async () => {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`<${address}> is unknown`)),
  }).listen(0, HOST);
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://${HOST}:${server.address().port}`,
    MAIL_FROM: 'hello@drillwright.test',
  });
  const request = { email: `${newId().toLowerCase()}@example.test`, purpose: 'signIn' };

  await expect(requestMagicLink(request, await accountContext({ mailer }))).rejects.toThrow();
  expect(logger.error).toHaveBeenCalledExactlyOnceWith(
    expect.stringContaining('550 <[recipient]> is unknown'),
  );
});
