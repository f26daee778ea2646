import { codeFormat, isCode, normalizeCode, SHARE_CODE_LENGTH, TOKEN_LENGTH } from '@/utils/codes';

export const codePath = (code: string): `/s/${string}` => `/s/${code}`;

export const teamPath = (token: string): string => `/t/${token}`;

export function calendarAddress(functionsUrl: string, calendarToken: string): string {
  return `${functionsUrl}/teamCalendar/${calendarToken}.ics`;
}

/** What was put in the code field: a code, a link or a whole message, of either kind. */
export function readTypedCode(typed: string): { code: string } | { token: string } | { problem: string } {
  const token = /\/t\/(\w+)/.exec(typed)?.[1] ?? '';
  if (isCode(token, TOKEN_LENGTH)) return { token };
  const code = normalizeCode(typed);
  return isCode(code, SHARE_CODE_LENGTH) ? { code } : { problem: codeFormat(SHARE_CODE_LENGTH) };
}
