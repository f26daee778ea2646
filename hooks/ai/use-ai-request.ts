import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { MESSAGES } from '@/constants/messages';
import { useWorkspace } from '@/hooks/use-workspace';
import { call, withCallTimeout } from '@/lib/firebase/call';
import type { InputOf, OutputOf } from '@/types/callables';
import type { aiCallables } from '@/types/callables/ai';
import { CallError } from '@/utils/call-error';

type AiName = keyof typeof aiCallables;

interface AiRequest<Name extends AiName> {
  readonly isPending: boolean;
  readonly error: CallError | null;
  /** Neither callback runs after a cancel, or once the screen has gone. */
  send(
    input: InputOf<Name>,
    onSuccess: (output: OutputOf<Name>) => void,
    onError?: (error: CallError) => void,
  ): void;
  /** Also clears the last error. */
  cancel(): void;
}

export function useAiRequest<Name extends AiName>(name: Name): AiRequest<Name> {
  const workspace = useWorkspace();
  const awaited = useRef<InputOf<Name> | null>(null);
  useEffect(() => () => void (awaited.current = null), []);

  async function sendEditsThenCall(input: InputOf<Name>): Promise<OutputOf<Name>> {
    // The server reads the plan, the ratings and the roster for itself, so it needs this device's edits.
    if (!(await workspace.sendNow())) throw new CallError('offline', MESSAGES.offline);
    // An answer that nobody waits for any more would still cost a request.
    if (awaited.current !== input) throw new CallError('timeout', MESSAGES.generationFailed);
    return call(name, input);
  }

  const { isPending, error, mutate, reset } = useMutation<OutputOf<Name>, CallError, InputOf<Name>>({
    mutationFn: (input) =>
      withCallTimeout(sendEditsThenCall(input)).catch((failure: CallError) => {
        if (awaited.current === input) awaited.current = null;
        const isUnexplained = failure.reason === 'timeout' || failure.reason === 'failed';
        throw isUnexplained ? new CallError(failure.reason, MESSAGES.generationFailed) : failure;
      }),
  });

  return {
    isPending,
    error,
    send(input, onSuccess, onError) {
      awaited.current = input;
      mutate(input, { onSuccess: (output) => onSuccess(output), onError });
    },
    cancel() {
      awaited.current = null;
      reset();
    },
  };
}
