import { parseJson } from '@/lib/storage/key-value-store';

// Cached values pass their schema before they are written. Validating ten seasons of them again would
// dominate startup, so they are stored as `<length>:<json>` and only checked for integrity when read.

export function encodeValidated(value: object): string {
  const json = JSON.stringify(value);
  return `${json.length}:${json}`;
}

/** Returns undefined if `text` is null, has the wrong length or is not valid JSON. */
export function decodeValidated<Value extends object>(text: string | null): Value | undefined {
  if (text === null) return undefined;
  const json = text.slice(text.indexOf(':') + 1);
  if (json.length !== Number.parseInt(text, 10)) return undefined;
  return parseJson(json) as Value | undefined;
}
