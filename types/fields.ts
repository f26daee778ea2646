import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { AGE_GROUPS } from '@/constants/sports';

/** Starts with a letter or digit, which rules out `__proto__` and Firestore's reserved names. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'is not a valid id');
export const linkSchema = idSchema.nullable();

/** Truncating text can split an emoji. The remaining half has no UTF-8 encoding, so Firestore rejects the commit. */
function removeUnpairedSurrogates(value: string): string {
  return value.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1');
}

export function text(maxLength: number): z.ZodString {
  return z
    .string('must be text')
    .overwrite(removeUnpairedSurrogates)
    .max(maxLength, `can be at most ${maxLength} characters`);
}

function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).regex(/\S/, 'is required');
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export function list<Item extends z.ZodType>(
  item: Item,
  maxItems: number = LIMITS.listItems,
): z.ZodArray<Item> {
  return z.array(item).max(maxItems, `can hold at most ${maxItems} entries`);
}

/** Items keyed by their id, so that two coaches can change two of them at once. */
export function itemsById<Item extends z.ZodType<{ id: string }>>(
  item: Item,
  maxItems: number,
): z.ZodRecord<z.ZodString, Item> {
  return z
    .record(idSchema, item)
    .refine((items) => Object.keys(items).length <= maxItems, `are limited to ${maxItems}`)
    .refine((items) => Object.entries(items).every(([id, entry]) => entry.id === id), 'must be keyed by id');
}

export const titleSchema = text(LIMITS.titleLength);
export const nameSchema = requiredText(LIMITS.titleLength);
export const noteSchema = text(LIMITS.noteLength);
export const labelSchema = text(LIMITS.labelLength);
export const sportSchema = requiredText(LIMITS.labelLength);
export const tagsSchema = list(requiredText(LIMITS.labelLength));
export const ageGroupSchema = z.enum(AGE_GROUPS, 'must be U6 to U19 or Adult');
export const orderKeySchema = z.string().regex(/^[A-Za-z][A-Za-z0-9]{1,200}$/, 'is not a valid position');

export const dateSchema = z.iso.date('must be a date such as 2027-03-12');
export const timeSchema = z.iso.time({ precision: -1, error: 'must be a time such as 18:30' });

/** A wall-clock moment, `YYYY-MM-DDTHH:mm`. Two of them compare as strings. */
export const dateTimeSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'must be a date and a time' })
  .length(16, 'must be a date and a time');

/** Milliseconds since 1970. */
export const instantSchema = z.number().nonnegative();

export const BLOCK_KINDS = ['warmup', 'drill', 'game', 'cooldown'] as const;
export const blockKindSchema = z.enum(BLOCK_KINDS);
export type BlockKind = z.infer<typeof blockKindSchema>;

export const intensitySchema = wholeNumber(1, 3);
export const blockMinutesSchema = wholeNumber(1, LIMITS.blockMinutes);
export const playerCountSchema = wholeNumber(1, LIMITS.players);
