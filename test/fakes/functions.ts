import { createSmtpMailer } from '@/backend/account/smtp-mailer';
import { createFunctions } from '@/backend/create-functions';
import { fakeModel } from '@/test/fakes/model';

export default createFunctions((settings) => ({
  model: fakeModel,
  mailer: createSmtpMailer(settings),
  clock: Date.now,
}));
