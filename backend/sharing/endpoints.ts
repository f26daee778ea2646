import { posix } from 'node:path';
import { gzipSync } from 'node:zlib';
import { HttpsError } from 'firebase-functions/https';
import type { Endpoint, PublicContext } from '@/backend/context';
import { refuse } from '@/backend/refuse';
import { readCalendarFeed } from '@/backend/sharing/calendar-feed';
import { familyHandlers } from '@/backend/sharing/family-handlers';
import { findTeamLink } from '@/backend/sharing/team-links';
import { type FamilyCallableName, familyCallables } from '@/types/callables/sharing';
import { describeError } from '@/utils/validation';

const UNLISTED = {
  'Cache-Control': 'no-store',
  'X-Robots-Tag': 'noindex',
  'X-Content-Type-Options': 'nosniff',
};

const isFamilyCall = (name: string): name is FamilyCallableName => Object.hasOwn(familyCallables, name);

function parseBody(body: unknown): unknown {
  try {
    return JSON.parse(body as string);
  } catch {
    return refuse('invalid', 'Send JSON as the text/plain body of a POST.');
  }
}

async function runFamilyCall(name: string, body: unknown, context: PublicContext): Promise<unknown> {
  if (!isFamilyCall(name)) refuse('notFound', 'There is no such call.');
  const input = familyCallables[name].input.safeParse(parseBody(body));
  if (!input.success) refuse('invalid', describeError(input.error));
  return familyHandlers[name](input.data as never, context);
}

/**
 * The families' callables as the web viewer calls them: `POST /viewer/NAME` with a plain-text body. Beside the
 * callable protocol it saves the CORS preflight and compresses the reply, and the page's load warms it for the tap.
 */
export const viewerEndpoint: Endpoint = async (request, response, context) => {
  response.set({ ...UNLISTED, 'Access-Control-Allow-Origin': '*' });
  try {
    const result = await runFamilyCall(posix.basename(request.path), request.body, context);
    response
      .type('json')
      .set('Content-Encoding', 'gzip')
      .send(gzipSync(JSON.stringify({ result })));
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    response.status(error.httpErrorCode.status).json({ error });
  }
};

export const calendarEndpoint: Endpoint = async (request, response, context) => {
  response.set(UNLISTED);
  const { season } =
    (await findTeamLink(context, 'calendarToken', posix.basename(request.path, '.ics'))) ?? {};
  if (!season) return void response.status(410).type('text').send('This calendar is no longer shared.');
  response.type('text/calendar').send(await readCalendarFeed(context, season));
};
