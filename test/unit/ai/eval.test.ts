import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { evaluate, summarize } from '@/dev/eval/evaluate';
import { standInModel } from '@/dev/functions/stand-in-model';
import { completion, startModelServer } from '@/test/fakes/model-server';
import { briefOf, writtenBlock } from '@/test/unit/ai/fixtures';

async function runEval(settings) {
  const options = { env: { ...process.env, ...settings } };
  return (await promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/eval/run.ts'], options))
    .stdout;
}

it('reports no figures without a model', async () => {
  expect(await runEval({ MODEL_URL: '' })).toMatch(/^No model is configured\D+$/);
});

it("sends 40 different requests, and finds the stand-in's answers valid and well drawn", async () => {
  const server = await startModelServer(async (response, { messages }) => {
    const answer = await standInModel.complete({ task: 'generate', data: JSON.parse(messages[1].content) });
    response.end(completion({ content: JSON.stringify(answer) }));
  });
  onTestFinished(server.stop);
  const report = await runEval(server.settings);
  expect(new Set(server.requests.map(({ body }) => body.messages[1].content)).size).toBe(40);
  expect(report).toMatch(
    /Valid +100% \(40 of 40\)\nFits the age +100%.*\nCovers the focus +\d+%.*\nSound diagram +100%.*\nLatency/,
  );
});

it('marks each fault of an answer', async () => {
  const brief = briefOf({ scope: 'drill', sport: 'Soccer', ageGroup: 'U8', tags: ['passing'] });
  const good = writtenBlock({ diagram: 'step One\nA1 at 50,50' });
  const bad = writtenBlock({ name: 'Headers', tags: [], diagram: 'A picture' });
  const answers = [{ title: 'Good', blocks: [good] }, { title: 'Bad', blocks: [bad] }, { title: 'Empty' }];
  const outcomes = await Promise.all(
    answers.map((answer) => evaluate({ complete: async () => answer }, brief)),
  );
  expect(summarize(outcomes).match(/\d of \d/g)).toEqual(['2 of 3', '1 of 2', '1 of 2', '1 of 2']);
});
