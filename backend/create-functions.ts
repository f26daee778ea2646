import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import {
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  type HttpsFunction,
  onCall,
  onRequest,
  type Request,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { accountHandlers } from '@/backend/account/handlers';
import { aiHandlers } from '@/backend/ai/handlers';
import { attendanceHandlers } from '@/backend/attendance/handlers';
import { asCoach, callerAddress } from '@/backend/caller';
import type { CoachContext, Handlers, PublicContext, Services } from '@/backend/context';
import { editHandlers } from '@/backend/edits/handlers';
import { groupHandlers } from '@/backend/groups/handlers';
import { refuse } from '@/backend/refuse';
import { readSettings, type Settings } from '@/backend/settings';
import { sharingEndpoints, sharingHandlers } from '@/backend/sharing/handlers';
import { type CallableName, CALLABLES } from '@/types/callables';
import type { Contract } from '@/types/callables/contract';
import { describeError } from '@/utils/validation';

const HANDLERS: Handlers<typeof CALLABLES> = {
  ...editHandlers,
  ...aiHandlers,
  ...sharingHandlers,
  ...attendanceHandlers,
  ...groupHandlers,
  ...accountHandlers,
};

async function answer(
  name: CallableName,
  request: CallableRequest,
  context: PublicContext,
): Promise<unknown> {
  const contract: Contract = CALLABLES[name];
  try {
    const caller = contract.access === 'coach' ? await asCoach(context, request.auth, name) : context;
    const input = contract.input.safeParse(request.data);
    if (!input.success) refuse('invalid', describeError(input.error));
    return await HANDLERS[name](input.data as never, caller as CoachContext);
  } catch (error) {
    if (error instanceof HttpsError) throw error;
    logger.error(`${name} failed`, error);
    return refuse('failed', 'Something went wrong on our side. Try again.');
  }
}

/** Every Cloud Function, by name. */
export function createFunctions(
  createServices: (settings: Settings) => Services,
  optionsByName: Partial<Record<CallableName, CallableOptions>> = {},
): Record<string, HttpsFunction> {
  let shared: Omit<PublicContext, 'callerAddress'>;
  // A deploy loads this file without its settings, so they are read when an instance starts.
  onInit(() => {
    const settings = readSettings(process.env);
    const app = initializeApp();
    shared = { ...createServices(settings), settings, db: getFirestore(app), auth: getAuth(app) };
  });
  const contextOf = (request: Request): PublicContext => ({
    ...shared,
    callerAddress: callerAddress(request.get('x-forwarded-for'), shared.settings.TRUSTED_PROXIES),
  });

  const callables = (Object.keys(CALLABLES) as CallableName[]).map((name) => [
    name,
    onCall(optionsByName[name] ?? {}, (request) => answer(name, request, contextOf(request.rawRequest))),
  ]);
  const endpoints = Object.entries(sharingEndpoints).map(([name, endpoint]) => [
    name,
    onRequest((request, response) => endpoint(request, response, contextOf(request))),
  ]);
  return Object.fromEntries([...callables, ...endpoints]);
}
