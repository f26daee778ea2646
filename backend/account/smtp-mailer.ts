import pTimeout from 'p-timeout';
import type { Mailer } from '@/backend/account/mailer';
import type { Settings } from '@/backend/settings';

/** Nodemailer's own run to minutes, and the app waits only 30 s. */
const STEP_TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 7000,
  socketTimeout: 10_000,
};
const SEND_TIMEOUT_MS = 15_000;

/** A sign-in link is as good as a password, so only a relay on this host that takes no login gets it in the clear. */
function needsTls({ hostname, username }: URL): boolean {
  return username !== '' || !['127.0.0.1', '[::1]', 'localhost'].includes(hostname);
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  return {
    async send({ to, ...content }) {
      if (!SMTP_URL || !MAIL_FROM) throw new Error('Mail needs the settings SMTP_URL and MAIL_FROM.');
      // Loaded on first use, so that the other functions start without it.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: SMTP_URL,
        requireTLS: needsTls(new URL(SMTP_URL)),
        ...STEP_TIMEOUTS_MS,
      });
      const sent = transport.sendMail({
        from: MAIL_FROM,
        // As an object, since a string would be parsed as a list of addresses.
        to: { name: '', address: to },
        // Keeps an out-of-office reply from quoting the link back.
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...content,
      });
      await pTimeout(sent, {
        milliseconds: SEND_TIMEOUT_MS,
        message: 'The server in SMTP_URL took too long.',
      });
    },
  };
}
