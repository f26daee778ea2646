import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { publishContent } from '@/content/publish-content';

const USAGE = 'Name one Firebase project: npm run publish-content -- <project-id>';
const PROJECT_ID = /^[a-z][a-z\d-]{4,28}[a-z\d]$/;

const outcome = (isChanged: boolean): string => (isChanged ? 'published' : 'already up to date');

/** There is no default project, so that nothing reaches production by accident. */
async function publishToNamedProject(): Promise<void> {
  const [projectId = '', ...extra] = parseArgs({ allowPositionals: true }).positionals;
  if (!PROJECT_ID.test(projectId) || extra.length > 0) throw new Error(USAGE);

  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  console.log(`Publishing to ${projectId}${emulator ? ` on the emulator at ${emulator}` : ''}`);
  const { courses, starterDrills } = await publishContent(getFirestore(initializeApp({ projectId })));
  console.log(`Courses: ${outcome(courses)}\nStarter drills: ${outcome(starterDrills)}`);
}

publishToNamedProject().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
