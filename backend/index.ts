import { setGlobalOptions } from 'firebase-functions/options';
import { createSmtpMailer } from '@/backend/account/smtp-mailer';
import { createHttpModel } from '@/backend/ai/http-model';
import { createFunctions } from '@/backend/create-functions';

setGlobalOptions({
  memory: '512MiB',
  maxInstances: 20,
  timeoutSeconds: 120,
  secrets: ['MODEL_KEY', 'SMTP_URL'],
});

export default createFunctions((settings) => ({
  model: createHttpModel(settings),
  mailer: createSmtpMailer(settings),
  clock: Date.now,
}));
