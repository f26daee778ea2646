import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { onRequest } from 'firebase-functions/https';
import type * as z from 'zod';
import type { Mailer } from '@/backend/account/mailer';
import type { Model } from '@/backend/ai/model';
import type { Settings } from '@/backend/settings';
import type { Contracts } from '@/types/callables/contract';

/** What an entry point hands in. */
export interface Services {
  readonly model: Model;
  readonly mailer: Mailer;
  /** Milliseconds since 1970. */
  readonly clock: () => number;
}

export interface PublicContext extends Services {
  readonly db: Firestore;
  readonly auth: Auth;
  readonly settings: Settings;
  readonly callerAddress: string;
}

export interface CoachContext extends PublicContext {
  readonly uid: string;
  /** When the coach last proved who they are, in milliseconds. */
  readonly signedInAt: number;
}

export type Handlers<Table extends Contracts> = {
  [Name in keyof Table]: (
    input: z.output<Table[Name]['input']>,
    context: Table[Name]['access'] extends 'coach' ? CoachContext : PublicContext,
  ) => Promise<z.output<Table[Name]['output']>>;
};

type Exchange = Parameters<ReturnType<typeof onRequest>>;

/** Plain HTTP, for clients such as calendar apps that can't speak the callable protocol. */
export type Endpoint = (request: Exchange[0], response: Exchange[1], context: PublicContext) => Promise<void>;
