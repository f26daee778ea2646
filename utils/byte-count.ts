export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function countJsonBytes(value: unknown): number {
  return countUtf8Bytes(JSON.stringify(value));
}
