import { existsSync } from 'node:fs';
import { env, loadEnvFile } from 'node:process';
import { createHttpModel } from '@/backend/ai/http-model';
import { EVAL_BRIEFS } from '@/dev/eval/briefs';
import { evaluate, type Outcome, summarize } from '@/dev/eval/evaluate';

const SETTINGS_FILE = '.env.functions';

async function run(): Promise<void> {
  // What the environment sets already wins over the file.
  if (existsSync(SETTINGS_FILE)) loadEnvFile(SETTINGS_FILE);
  const { MODEL_URL, MODEL_NAME, MODEL_KEY } = env;
  if (!MODEL_URL || !MODEL_NAME) {
    console.log(
      `No model is configured, so there are no figures. Set MODEL_URL and MODEL_NAME in the environment or in ${SETTINGS_FILE}.`,
    );
    return;
  }
  const model = createHttpModel({ MODEL_URL, MODEL_NAME, MODEL_KEY });
  const outcomes: Outcome[] = [];
  // One at a time, so that the latency is a coach's and not a queue's.
  for (const brief of EVAL_BRIEFS) {
    const outcome = await evaluate(model, brief);
    outcomes.push(outcome);
    console.log(
      `${outcomes.length}/${EVAL_BRIEFS.length} ${brief.ageGroup} ${brief.sport} ${brief.scope}: ${outcome.failure ?? 'valid'}`,
    );
  }
  console.log(`\n${MODEL_NAME}\n${summarize(outcomes)}`);
}

run().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
