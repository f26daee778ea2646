import { type FunctionsError, getFunctions, httpsCallableFromURL } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { app, renewToken } from '@/lib/firebase/app';
import { settings } from '@/lib/settings';
import type { CallableName, InputOf, OutputOf } from '@/types/callables';
import { CallError, callErrorFrom } from '@/utils/call-error';

const CALL_TIMEOUT_MS = 30_000;

/** The SDK's own timeout starts only after it has a token, which a hanging network can hold up. */
export function withCallTimeout<Result>(work: Promise<Result>): Promise<Result> {
  const message = new CallError('timeout', "The server didn't answer. Check your connection and try again.");
  return pTimeout(work, { milliseconds: CALL_TIMEOUT_MS, message });
}

/** Rejects with a `CallError`. */
export function call<Name extends CallableName>(name: Name, input: InputOf<Name>): Promise<OutputOf<Name>> {
  const address = `${settings.EXPO_PUBLIC_FUNCTIONS_URL}/${name}`;
  const answer = httpsCallableFromURL<InputOf<Name>, OutputOf<Name>>(
    getFunctions(app),
    address,
  )(input).then(
    ({ data }) => data,
    ({ code, details }: FunctionsError) => {
      if (code === 'functions/unauthenticated') renewToken();
      throw callErrorFrom(details);
    },
  );
  return withCallTimeout(answer);
}
