import { expect, test } from 'vitest';
import { callerAddress } from '@/backend/caller';
import { emailSchema } from '@/types/account';
import { explainAuthError } from '@/utils/account/auth-error';

test('an address is trimmed and put in lower case', () => {
  expect(emailSchema.parse(" Pat.O'Neil+U12@Example.co.uk\n")).toBe("pat.o'neil+u12@example.co.uk");
});

test.each([
  '',
  'sam',
  'sam@example',
  'a@example.test, b@example.test',
  'Sam <a@example.test>',
  'a\n@example.test',
  `${'a'.repeat(250)}@example.test`,
])('refuses the address %j', (address) => expect(emailSchema.safeParse(address).success).toBe(false));

test('a wrong password and an unknown address read the same', () => {
  const messages = ['wrong-password', 'user-not-found', 'invalid-credential'].map(
    (code) => explainAuthError({ code: `auth/${code}` }).message,
  );
  expect(new Set(messages)).toEqual(new Set(["That email and password don't match."]));
});

test('a failure that has no wording of ours keeps its code', () => {
  expect(explainAuthError({ code: 'auth/operation-not-allowed' }).message).toContain(
    'auth/operation-not-allowed',
  );
});

test("the caller's address is counted from the right, past our own proxies", () => {
  expect(callerAddress('made-up, 203.0.113.7', 0)).toBe('203.0.113.7');
  expect(callerAddress('made-up, 203.0.113.7, 198.51.100.1', 1)).toBe('203.0.113.7');
  expect(callerAddress(undefined, 0)).toBe('unknown');
});

test('IPv6 addresses count as one caller only within a /56 network', () => {
  const caller = callerAddress('2001:db8:0:100::1', 0);
  expect(callerAddress('2001:DB8:0:1ff:a:b:c:d', 0)).toBe(caller);
  expect(callerAddress('2001:db8:0:200::1', 0)).not.toBe(caller);
});

test('an IPv4-mapped IPv6 address counts as its IPv4 address', () => {
  expect(callerAddress('::ffff:203.0.113.7', 0)).toBe('203.0.113.7');
});
