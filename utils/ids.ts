import fnv1a from '@sindresorhus/fnv1a';
import { customAlphabet } from 'nanoid/non-secure';

const randomId = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz', 16);

/** Ids are unique, not secret: Hermes has no secure random source. Codes and tokens come from the server. */
export function newId(): string {
  return randomId();
}

/** The same id for the same parts on every device, so that two devices create one record. */
export function stableId(...parts: string[]): string {
  return fnv1a(JSON.stringify(parts), { size: 64 }).toString(36);
}
