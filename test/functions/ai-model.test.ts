import * as logger from 'firebase-functions/logger';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { aiHandlers } from '@/backend/ai/handlers';
import { createHttpModel } from '@/backend/ai/http-model';
import { standInModel } from '@/dev/functions/stand-in-model';
import { completion, startModelServer } from '@/test/fakes/model-server';
import { contextFor, requestsUsed } from '@/test/functions/ai-context';
import { newCoach } from '@/test/support/coaches';
import { blocksOf, make } from '@/test/support/records';
import { briefOf, writtenBlock } from '@/test/unit/ai/fixtures';

vi.mock('firebase-functions/logger');
afterEach(() => vi.restoreAllMocks());

const FAILED = { details: { reason: 'failed', message: "Couldn't generate — try again" } };
const ANSWER = JSON.stringify({ title: 'Wing entry', blocks: [writtenBlock()] });

async function setUp(respond) {
  const server = await startModelServer(respond);
  onTestFinished(server.stop);
  const coach = await newCoach();
  return { server, coach, context: await contextFor(coach, { model: createHttpModel(server.settings) }) };
}

const generate = (context) => aiHandlers.generateContent(briefOf({ scope: 'drill' }), context);

function expectStrict(schema) {
  if (schema.type === 'object')
    expect(schema).toMatchObject({ additionalProperties: false, required: Object.keys(schema.properties) });
  expect(Array.isArray(schema.items)).toBe(false);
  [
    ...Object.values(schema.properties ?? {}),
    ...(schema.anyOf ?? []),
    ...[schema.items ?? []].flat(),
  ].forEach(expectStrict);
}

it('asks all three questions with the key, the model and a strict schema', async () => {
  const { server, coach, context } = await setUp(async (response, { messages, response_format }) => {
    const answer = await standInModel.complete({
      task: response_format.json_schema.name,
      data: JSON.parse(messages[1].content),
    });
    response.end(completion({ content: JSON.stringify(answer) }));
  });
  await coach.seed(make('plans', 'p', { blocks: blocksOf({}) }), make('drills', 'd'));

  expect((await generate(context)).blocks).toMatchObject([{ isNew: true, minutes: 60 }]);
  expect(await aiHandlers.analyzePlan({ ownerId: coach.uid, planId: 'p' }, context)).toMatchObject({
    source: 'ai',
  });
  expect(await aiHandlers.drillFeedback({ ownerId: coach.uid, drillId: 'd' }, context)).toHaveLength(4);
  expect(server.requests).toHaveLength(3);
  for (const request of server.requests) {
    expect(request).toMatchObject({
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'test-model',
        messages: [{ role: 'system' }, { role: 'user' }],
        response_format: { type: 'json_schema', json_schema: { strict: true, schema: { type: 'object' } } },
      },
    });
    expectStrict(request.body.response_format.json_schema.schema);
  }
});

it.each([
  ['refuses', (response) => response.end(completion({ content: null, refusal: "I can't help with that." }))],
  ['is filtered', (response) => response.end(completion({ content: ANSWER }, 'content_filter'))],
  ['truncates', (response) => response.end(completion({ content: ANSWER.slice(0, 80) }, 'length'))],
  [
    'runs out of tokens on JSON that parses',
    (response) => response.end(completion({ content: ANSWER }, 'length')),
  ],
  ['writes prose', (response) => response.end(completion({ content: 'Here is your drill!' }))],
  [
    'breaks the schema',
    (response) => response.end(completion({ content: ANSWER.replace('"intensity":2', '"intensity":9') })),
  ],
  ['sends a body that is not JSON', (response) => response.end('<html>Bad gateway</html>')],
  ['answers 429', (response) => response.writeHead(429).end('{"error":{"message":"Slow down"}}')],
  ['answers 500', (response) => response.writeHead(500).end()],
  ['hangs up', (response) => response.destroy()],
  ['stalls before answering', (_, runOutOfTime) => runOutOfTime()],
  [
    'stalls halfway',
    (response, runOutOfTime) => response.write('{"choices":[', () => setTimeout(runOutOfTime, 100)),
  ],
])('fails once, saves nothing and counts the request when the server %s', async (_, misbehave) => {
  const deadline = new AbortController();
  const { server, coach, context } = await setUp((response) => misbehave(response, () => deadline.abort()));
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);

  await expect(generate(context)).rejects.toMatchObject(FAILED);
  expect(timeout).toHaveBeenCalledWith(29_000);
  expect(server.requests).toHaveLength(1);
  expect([await coach.list('drills'), await coach.list('plans'), await requestsUsed(coach)]).toEqual([
    [],
    [],
    1,
  ]);
});

it.each([
  ['MODEL_URL is not set', { MODEL_URL: undefined }],
  ['MODEL_NAME is not set', { MODEL_NAME: undefined }],
  ['Nothing answers at MODEL_URL', {}],
])('logs "%s" and counts nothing', async (logLine, settings) => {
  const stopped = await startModelServer(() => {});
  await stopped.stop();
  const coach = await newCoach();
  const context = await contextFor(coach, {
    model: createHttpModel({ ...stopped.settings, ...settings }),
    cap: 1,
  });

  await expect(generate(context)).rejects.toMatchObject(FAILED);
  await expect(generate(context)).rejects.toMatchObject(FAILED);
  expect(logger.error).toHaveBeenLastCalledWith(expect.stringContaining(logLine));
  expect(await requestsUsed(coach)).toBe(0);
});
