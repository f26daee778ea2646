import type * as z from 'zod';
import { capitalize } from '@/utils/format';

/** "targetMinutes" reads "Target minutes". */
function fieldLabel(path: readonly PropertyKey[]): string {
  const field = path.findLast((segment) => typeof segment === 'string') ?? 'request';
  return capitalize(field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));
}

/** A sentence that names the field. Our schemas' messages continue it; zod's own start with a capital. */
export function describeIssue({ path, message }: Pick<z.core.$ZodIssue, 'path' | 'message'>): string {
  return `${fieldLabel(path)}${/^[a-z]/.test(message) ? ' ' : ': '}${message}.`;
}

export function describeError(error: z.ZodError): string {
  return error.issues.slice(0, 1).map(describeIssue).join('');
}

/** A blank setting counts as unset. The error names each bad setting, and never repeats a value. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const names = result.error.issues.map(({ path }) => path.join('.'));
  throw new Error(`Missing or invalid settings: ${[...new Set(names)].join(', ')}. See docs/settings.md.`);
}

/** Leaves out what is damaged, so that one bad entry can't take its list down. */
export function parseEach<Value>(schema: z.ZodType<Value>, entries: readonly unknown[]): Value[] {
  return entries.flatMap((entry) => {
    const result = schema.safeParse(entry);
    return result.success ? [result.data] : [];
  });
}
