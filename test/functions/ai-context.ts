import { randomInt } from 'node:crypto';
import { fakeModel } from '@/test/fakes/model';
import { admin } from '@/test/support/coaches';

/** For calling the handlers in this process. Each has a day to itself, and so its own cap on all coaches. */
export async function contextFor(coach, { model = fakeModel, cap = 1000 } = {}) {
  const lateThatDay = Date.UTC(2100, 0, 2 * randomInt(1_000_000), 23, 59);
  const prompts = [];
  return {
    ...(await admin()),
    uid: coach.uid,
    clock: () => lateThatDay,
    settings: { AI_DAILY_CAP: cap },
    prompts,
    model: {
      complete(prompt, signal) {
        prompts.push(prompt);
        return model.complete(prompt, signal);
      },
    },
  };
}

export const requestsUsed = async (coach) =>
  (await coach.list('aiUsage')).reduce((sum, { count }) => sum + count, 0);
