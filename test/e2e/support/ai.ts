import { admin } from '@/test/support/coaches';
import { allowanceDay } from '@/utils/ai/allowance-day';

export async function setRequestsUsed(coach, count) {
  await (await admin()).db.doc(`coaches/${coach.uid}/aiUsage/${allowanceDay(Date.now())}`).set({ count });
}

/** Holds back the next call to a function. `release` lets it through and waits for its answer. */
export async function holdCall(page, name) {
  const address = `**/${name}`;
  let onRequest;
  const asked = new Promise((resolve) => (onRequest = resolve));
  await page.route(address, onRequest);
  return {
    asked,
    async release() {
      const answered = page.waitForResponse(address);
      await (await asked).continue();
      await (await answered).finished();
      await page.unroute(address);
    },
  };
}
