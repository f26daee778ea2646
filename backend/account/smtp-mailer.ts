import type { Mailer } from '@/backend/account/mailer';
import type { Settings } from '@/backend/settings';

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  return {
    async send({ to, ...content }) {
      if (!SMTP_URL || !MAIL_FROM) throw new Error('Mail needs the settings SMTP_URL and MAIL_FROM.');
      // Loaded on first use, so that the other functions start without it.
      const { createTransport } = await import('nodemailer');
      await createTransport(SMTP_URL).sendMail({
        from: MAIL_FROM,
        to: { name: '', address: to },
        ...content,
      });
    },
  };
}
