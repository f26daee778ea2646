import { LIMITS } from '@/constants/limits';

export function bulletsText(entries: readonly string[]): string {
  return entries.map((entry) => `• ${entry}`).join('\n');
}

/** The entries that fit. `problem` continues the field's label, and says what doesn't. */
export function readBullets(text: string, maxLength: number): { entries: string[]; problem?: string } {
  const lines = text
    .split('\n')
    .map((line) =>
      line
        .trim()
        .replace(/^(•|[-*] )/, '')
        .trim(),
    )
    .filter(Boolean);
  const entries = lines.slice(0, LIMITS.listItems).map((line) => line.slice(0, maxLength));
  if (lines.length > entries.length)
    return { entries, problem: `can have at most ${LIMITS.listItems} lines, so the rest aren't saved` };
  if (lines.some((line) => line.length > maxLength))
    return { entries, problem: `can have at most ${maxLength} characters a line, so the rest aren't saved` };
  return { entries };
}
