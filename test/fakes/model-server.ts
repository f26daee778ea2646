import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** The body of a chat-completions answer. */
export const completion = (message, finishReason = 'stop') =>
  JSON.stringify({
    choices: [{ index: 0, message: { role: 'assistant', ...message }, finish_reason: finishReason }],
  });

/** A chat-completions server on the loopback. `respond` gets Node's response and the request's JSON. */
export async function startModelServer(respond) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ url: request.url, headers: request.headers, body });
    respond(response.setHeader('content-type', 'application/json'), body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    settings: {
      MODEL_URL: `http://127.0.0.1:${server.address().port}/v1`,
      MODEL_NAME: 'test-model',
      MODEL_KEY: 'test-key',
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
