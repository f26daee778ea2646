import { createSmtpMailer } from '@/backend/account/smtp-mailer';
import { createHttpModel } from '@/backend/ai/http-model';
import { createFunctions } from '@/backend/create-functions';
import { standInModel } from '@/dev/functions/stand-in-model';

export default createFunctions((settings) => ({
  model: settings.MODEL_URL ? createHttpModel(settings) : standInModel,
  // The dev settings point it at the mail catcher.
  mailer: createSmtpMailer(settings),
  clock: Date.now,
}));
