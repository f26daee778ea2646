import type { Model } from '@/backend/ai/model';
import type { Settings } from '@/backend/settings';

type ModelSettings = Pick<Settings, 'MODEL_URL' | 'MODEL_NAME' | 'MODEL_KEY'>;

/** Speaks the chat-completions protocol to the server that the settings name. */
export function createHttpModel({ MODEL_URL, MODEL_NAME, MODEL_KEY }: ModelSettings): Model {
  return {
    async complete({ instructions, data, schema, signal }) {
      if (!MODEL_URL || !MODEL_NAME) throw new Error('AI needs the settings MODEL_URL and MODEL_NAME.');
      // Loaded on first use, so that the other functions start without them.
      const { generateText, Output } = await import('ai');
      const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');
      const provider = createOpenAICompatible({
        name: 'model',
        baseURL: MODEL_URL,
        apiKey: MODEL_KEY,
        supportsStructuredOutputs: true,
      });
      const { output } = await generateText({
        model: provider.chatModel(MODEL_NAME),
        system: instructions,
        prompt: JSON.stringify(data),
        output: Output.object({ schema }),
        maxRetries: 0,
        abortSignal: signal,
      });
      return output;
    },
  };
}
