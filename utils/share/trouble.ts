import { MESSAGES } from '@/constants/messages';
import type { CallError } from '@/utils/call-error';

export const VIEWER_WORDS = {
  canceled: 'This practice is canceled',
  noBlocks: "The coach hasn't added any blocks yet.",
  stale: 'This may be out of date.',
  codePrompt: 'Type the code from your coach to see the practice and answer IN or OUT. No account needed.',
} as const;

interface TroubleView {
  readonly icon: 'wifi-off' | 'lock' | 'alert-circle';
  readonly title: string;
  readonly advice: string;
}

/** The code or link itself is at fault: what it showed must go, and asking again would only count as a wrong try. */
export function isFinal(error: Pick<CallError, 'reason'> | null | undefined): boolean {
  return ['ended', 'notFound', 'invalid'].some((reason) => reason === error?.reason);
}

export function troubleView({ reason, message }: Pick<CallError, 'reason' | 'message'>): TroubleView {
  switch (reason) {
    case 'offline':
      return { icon: 'wifi-off', title: MESSAGES.offline, advice: 'This page needs a connection.' };
    case 'ended':
      return { icon: 'lock', title: message, advice: 'Ask your coach for the latest link or code.' };
    case 'notFound':
    case 'invalid':
      return { icon: 'alert-circle', title: 'Check the code', advice: message };
    default:
      return { icon: 'alert-circle', title: "Couldn't open this page", advice: message };
  }
}
