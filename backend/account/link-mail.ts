import { htmlEscape } from 'escape-goat';
import type { Mail } from '@/backend/account/mailer';
import { colors } from '@/constants/theme';
import { ACCOUNT_LIMITS, type LinkPurpose } from '@/types/account';

const WORDING: Record<LinkPurpose, { subject: string; lead: string; action: string }> = {
  signIn: {
    subject: 'Sign in to Drillwright',
    lead: 'Open this link on the device where you want to sign in.',
    action: 'Sign in',
  },
  password: {
    subject: 'Choose a new Drillwright password',
    lead: 'This link signs you in and lets you choose a new password.',
    action: 'Choose a password',
  },
  delete: {
    subject: "Confirm it's you on Drillwright",
    lead: 'This link signs you in so that you can delete your account. Nothing is deleted until you confirm in the app.',
    action: "Confirm it's me",
  },
};

const SMALL_PRINT = `The link works once, for ${ACCOUNT_LIMITS.linkMinutes} minutes. Don't pass it on. If you didn't ask for it, you can ignore this email.`;

export function linkMail(to: string, purpose: LinkPurpose, link: string): Mail {
  const { subject, lead, action } = WORDING[purpose];
  const html = htmlEscape`<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<div style="max-width:420px;margin:auto;padding:32px;border-radius:28px;background:${colors.card};color:${colors.text}">
<h1 style="margin:0;font-size:22px">${subject}</h1>
<p>${lead}</p>
<p style="margin:24px 0"><a href="${link}" style="display:inline-block;padding:14px 28px;border-radius:28px;background:${colors.accent};color:${colors.onAccent};font-weight:700;text-decoration:none">${action}</a></p>
<p style="font-size:13px;color:${colors.textSoft}">${SMALL_PRINT}</p>
</div>
</body>
</html>`;
  return { to, subject, text: `${lead}\n\n${link}\n\n${SMALL_PRINT}\n`, html };
}
