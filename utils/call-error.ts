import { MESSAGES } from '@/constants/messages';
import type { RefusalReason } from '@/types/callables/contract';

/** A call that gave no result. Its message can be shown as it stands. */
export class CallError extends Error {
  constructor(
    readonly reason: RefusalReason | 'offline' | 'timeout',
    message: string,
  ) {
    super(message);
  }
}

/** Every answer of our functions carries details, so an error without them never reached one. */
export function callErrorFrom(details: unknown): CallError {
  const { reason, message } = Object(details) as { reason?: RefusalReason; message?: string };
  return reason && message ? new CallError(reason, message) : new CallError('offline', MESSAGES.offline);
}
