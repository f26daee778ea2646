import { createHash, randomBytes } from 'node:crypto';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { claimAddress } from '@/backend/account/claim-address';
import { linkMail } from '@/backend/account/link-mail';
import type { PublicContext } from '@/backend/context';
import { hourlyLimit } from '@/backend/counters';
import { deleteAll } from '@/backend/records';
import { refuse } from '@/backend/refuse';
import { ACCOUNT_LIMITS, type LinkPurpose, type RedeemedLink } from '@/types/account';

const { linkMinutes, linksPerAddressPerHour, linksPerCallerPerHour } = ACCOUNT_LIMITS;

interface LinkRequest {
  readonly email: string;
  readonly purpose: LinkPurpose;
}

/** Only the hash is stored, so a copy of the database lets nobody in. */
function linkOf(db: Firestore, token: string): DocumentReference {
  return db.doc(`magicLinks/${createHash('sha256').update(token).digest('hex')}`);
}

async function countRequest(context: PublicContext, email: string): Promise<void> {
  // The caller's comes first, so that one who is past it can't use up anyone's address.
  if (!(await hourlyLimit(context, `link from ${context.callerAddress}`, linksPerCallerPerHour).take()))
    refuse('limit', `That's ${linksPerCallerPerHour} links from this network. Try again in an hour.`);
  if (!(await hourlyLimit(context, `link to ${email}`, linksPerAddressPerHour).take()))
    refuse(
      'limit',
      `That's ${linksPerAddressPerHour} links to this address. Use the latest, or try again in an hour.`,
    );
}

/** It never looks the address up, so neither the reply nor its timing says whether there is an account. */
export async function requestMagicLink(
  { email, purpose }: LinkRequest,
  context: PublicContext,
): Promise<null> {
  const { db, clock, mailer, settings } = context;
  await countRequest(context, email);
  const token = randomBytes(32).toString('hex');
  await linkOf(db, token).create({ email, purpose, expiresAt: new Date(clock() + linkMinutes * 60_000) });

  // Browsers never send the fragment, so the token reaches no web server's log.
  const link = new URL(`/link#${token}`, settings.WEB_URL).href;
  await mailer.send(linkMail(email, purpose, link)).catch((error: Error) => {
    // A mail server's rejection quotes the recipient's address.
    logger.error(`Couldn't mail a sign-in link: ${error.message.replaceAll(email, '[recipient]')}`);
    refuse('failed', "We couldn't send the email. Try again in a few minutes.");
  });
  return null;
}

/** A transaction, so that of two redemptions at once only one finds the link unused. */
function spendLink({ db, clock }: PublicContext, token: string): Promise<LinkRequest> {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(linkOf(db, token));
    const { email, purpose, expiresAt, isUsed } =
      stored.data() ?? refuse('ended', 'This link has expired, or part of it is missing.');
    if (isUsed) refuse('ended', 'This link has already been used. Each one works once.');
    if (clock() >= expiresAt.toMillis())
      refuse('ended', `This link has expired. Each one lasts ${linkMinutes} minutes.`);
    transaction.set(stored.ref, { isUsed: true, expiresAt });
    return { email, purpose };
  });
}

export async function redeemMagicLink(
  { token }: { token: string },
  context: PublicContext,
): Promise<RedeemedLink> {
  const { email, purpose } = await spendLink(context, token);
  const claimed = await claimAddress(context, email);
  return { ...claimed, purpose, customToken: await context.auth.createCustomToken(claimed.uid) };
}

export function deleteLinksTo(db: Firestore, email: string): Promise<void> {
  return deleteAll(db.collection('magicLinks').where('email', '==', email));
}
