import { type Model, ModelUnreachedError } from '@/backend/ai/model';
import type { Settings } from '@/backend/settings';

type ModelSettings = Pick<Settings, 'MODEL_URL' | 'MODEL_NAME' | 'MODEL_KEY'>;

const NO_CONNECTION = [
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'UND_ERR_CONNECT_TIMEOUT',
];

/** Tells a connection that was never made from one that broke after the model had the request. */
const connect: typeof fetch = (...request) =>
  fetch(...request).catch((error: Error) => {
    const { code = '' } = Object(error.cause) as { code?: string };
    throw NO_CONNECTION.includes(code)
      ? new ModelUnreachedError(`Nothing answers at MODEL_URL (${code}).`)
      : error;
  });

/** Speaks the chat-completions protocol to the server that the settings name. */
export function createHttpModel({ MODEL_URL, MODEL_NAME, MODEL_KEY }: ModelSettings): Model {
  return {
    async complete({ task, instructions, data, schema }, signal) {
      if (!MODEL_URL) throw new ModelUnreachedError('The setting MODEL_URL is not set.');
      if (!MODEL_NAME) throw new ModelUnreachedError('The setting MODEL_NAME is not set.');
      // Loaded on first use, so that the other functions start without them.
      const { generateText, Output } = await import('ai');
      const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');
      const provider = createOpenAICompatible({
        name: 'model',
        baseURL: MODEL_URL,
        apiKey: MODEL_KEY,
        supportsStructuredOutputs: true,
        fetch: connect,
      });
      const result = await generateText({
        model: provider.chatModel(MODEL_NAME),
        system: instructions,
        prompt: JSON.stringify(data),
        output: Output.object({ name: task, schema }),
        maxRetries: 0,
        abortSignal: signal,
      });
      // The library accepts a cut or filtered answer that happens to parse.
      if (result.finishReason === 'length' || result.finishReason === 'content-filter') {
        throw new Error(`The model stopped early: ${result.finishReason}.`);
      }
      return result.output;
    },
  };
}
