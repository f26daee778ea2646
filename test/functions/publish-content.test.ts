import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { beforeAll, expect, test } from 'vitest';
import { loadCourses } from '@/content/courses';
import { admin } from '@/test/support/coaches';
import { newId } from '@/utils/ids';

// Points this process, and so the command, at the emulator.
beforeAll(async () => void (await admin()));

const publish = (...args) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'content/publish.ts', ...args]);

test('the command publishes once, withdraws what is no longer in the folder, and then has nothing to do', async () => {
  const projectId = `demo-${newId().toLowerCase()}`;
  const db = getFirestore(initializeApp({ projectId }, projectId));
  await db.doc('courses/withdrawn').set({ title: 'An old course' });

  expect((await publish(projectId)).stdout).toContain('Courses: published\nStarter drills: published');
  const stored = await db.collection('courses').orderBy('position').get();
  expect(stored.docs.map((course) => course.data())).toEqual(loadCourses());
  expect((await publish(projectId)).stdout).toContain(
    'Courses: already up to date\nStarter drills: already up to date',
  );
});

test('the command refuses to guess the project', async () => {
  await expect(publish()).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Name one Firebase project'),
  });
});
