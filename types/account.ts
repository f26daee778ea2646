import * as z from 'zod';
import { text } from '@/types/fields';

export const ACCOUNT_LIMITS = {
  shortestPassword: 8,
  linkMinutes: 15,
  linksPerAddressPerHour: 5,
  linksPerCallerPerHour: 20,
  recentSignInMinutes: 5,
} as const;

/** The pattern admits no space, comma or line break, so an address can't add a mail header or a recipient. */
export const emailSchema = z
  .string('must be text')
  .trim()
  .toLowerCase()
  .min(1, 'is required')
  .pipe(text(254).regex(z.regexes.email, 'must look like name@example.com'));

export const currentPasswordSchema = z.string().min(1, 'is required');

export const newPasswordSchema = text(256).min(
  ACCOUNT_LIMITS.shortestPassword,
  `needs at least ${ACCOUNT_LIMITS.shortestPassword} characters`,
);

export interface Credentials {
  email: string;
  password: string;
}

/** Every link signs its reader in. The purpose sets the mail's wording and where the app goes next. */
export const linkPurposeSchema = z.enum(
  ['signIn', 'password', 'delete'],
  'must be signIn, password or delete',
);
export type LinkPurpose = z.infer<typeof linkPurposeSchema>;

export interface RedeemedLink {
  readonly customToken: string;
  readonly uid: string;
  readonly purpose: LinkPurpose;
  /** The account had a password from before anyone had proved the address. */
  readonly wasPasswordRemoved: boolean;
}
