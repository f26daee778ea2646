import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { StopServer } from '@/dev/servers/background';
import { HOST } from '@/dev/servers/stacks';

/** A real SMTP server that hands over each mail and delivers none. */
export async function startMailCatcher(
  port: number,
  onMail: (mail: Email, recipients: string[]) => void,
): Promise<StopServer> {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then((mail) =>
          onMail(
            mail,
            envelope.rcptTo.map(({ address }) => address),
          ),
        )
        .then(() => done(), done);
    },
  });
  await once(server.listen(port, HOST), 'listening');
  return () => new Promise<void>((resolve) => server.close(resolve));
}
