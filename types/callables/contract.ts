import type * as z from 'zod';

/** What one callable takes and gives. The server parses `input`; `output` only carries its type. */
export interface Contract {
  readonly access: 'coach' | 'public';
  readonly input: z.ZodType;
  readonly output: z.ZodType;
}

export type Contracts = Record<string, Contract>;

/** Why the server turned a call down. It travels in the error's `details`, beside a message for the user. */
export type RefusalReason = 'invalid' | 'signedOut' | 'denied' | 'notFound' | 'ended' | 'limit' | 'failed';
