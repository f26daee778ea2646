import { addressOf, functionsAddress, type Stack } from '@/dev/servers/stacks';
import type { CallableName, InputOf, OutputOf } from '@/types/callables';
import { callErrorFrom } from '@/utils/call-error';

async function post(
  address: string,
  body: object,
  headers: Record<string, string> = {},
): Promise<Record<string, never>> {
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  };
  return (await fetch(address, request)).json();
}

export async function idTokenFor({ ports }: Stack, email: string, password: string): Promise<string> {
  const address = `${addressOf(ports.auth)}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator-key`;
  const { idToken } = await post(address, { email, password, returnSecureToken: true });
  if (!idToken) throw new Error(`${email} couldn't sign in.`);
  return idToken;
}

/** Calls a function over HTTP, as the app does. Rejects with a `CallError`. */
export async function callFunction<Name extends CallableName>(
  stack: Stack,
  name: Name,
  data: InputOf<Name>,
  caller: { idToken?: string; address: string },
): Promise<OutputOf<Name>> {
  const { result, error } = await post(
    `${functionsAddress(stack)}/${name}`,
    { data },
    {
      'x-forwarded-for': caller.address,
      ...(caller.idToken && { authorization: `Bearer ${caller.idToken}` }),
    },
  );
  if (error) throw callErrorFrom((error as { details?: unknown }).details);
  return result as OutputOf<Name>;
}
