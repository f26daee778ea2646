import { once } from 'node:events';
import { standInModel } from '@/dev/functions/stand-in-model';

const MISBEHAVIORS = {
  async stall(signal) {
    await once(signal, 'abort');
    throw signal.reason;
  },
  refuse: () => Promise.reject(new Error('The model refused.')),
  invalid: async () => ({ blocks: 'none', flow: 140, suggestions: [] }),
};

/**
 * Tests share one emulator, so each request steers the model by itself: "fake:stall", "fake:refuse" or
 * "fake:invalid" in a tag, a title or any other text. Without one it answers as the stand-in does.
 */
export const fakeModel = {
  complete(prompt, signal) {
    const command = /fake:(\w+)/.exec(JSON.stringify(prompt.data))?.[1];
    return command ? MISBEHAVIORS[command](signal) : standInModel.complete(prompt, signal);
  },
};
