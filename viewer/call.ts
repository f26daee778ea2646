import type { InputOf, OutputOf } from '@/types/callables';
import type { FamilyCallableName } from '@/types/callables/sharing';
import { CallError, callErrorFrom } from '@/utils/call-error';

const FUNCTIONS_URL = process.env.EXPO_PUBLIC_FUNCTIONS_URL;
const TIMEOUT_MS = 20_000;

/** Rejects with a `CallError`. The body goes as plain text, which needs no CORS preflight. */
export async function call<Name extends FamilyCallableName>(
  name: Name,
  input: InputOf<Name>,
): Promise<OutputOf<Name>> {
  if (!FUNCTIONS_URL) throw new CallError('failed', 'This site was built without EXPO_PUBLIC_FUNCTIONS_URL.');
  const timeout = new AbortController();
  setTimeout(() => timeout.abort(), TIMEOUT_MS);

  const { result, error, isServerFault } = await fetch(`${FUNCTIONS_URL}/viewer/${name}`, {
    method: 'POST',
    body: JSON.stringify(input),
    signal: timeout.signal,
    // A parent taps IN and pockets the phone.
    keepalive: true,
  })
    .then((response) => (response.status >= 500 ? { isServerFault: true } : response.json()))
    .catch(() => ({ error: {} }));
  if (isServerFault) throw new CallError('failed', 'Something went wrong on our side. Try again.');
  if (error) throw callErrorFrom(error.details);
  return result;
}
