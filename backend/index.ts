import { setGlobalOptions } from 'firebase-functions/options';
import { createSmtpMailer } from '@/backend/account/smtp-mailer';
import { createHttpModel } from '@/backend/ai/http-model';
import { createFunctions } from '@/backend/create-functions';

// Cloud Run rejects a deploy whose `maxInstances` exceeds the project's quota, which can be as low as 10.
setGlobalOptions({ memory: '512MiB', maxInstances: 10, timeoutSeconds: 120 });

export default createFunctions(
  (settings) => ({
    model: createHttpModel(settings),
    mailer: createSmtpMailer(settings),
    clock: Date.now,
  }),
  {
    // An invalid secret stops each function that is bound to it from starting.
    generateContent: { secrets: ['MODEL_KEY'] },
    analyzePlan: { secrets: ['MODEL_KEY'] },
    drillFeedback: { secrets: ['MODEL_KEY'] },
    requestMagicLink: { secrets: ['SMTP_URL'] },
    // `recursiveDelete` is throttled to 500 documents a second at first, and ten seasons can hold 100,000.
    deleteAccount: { timeoutSeconds: 900 },
  },
);
