import { afterEach, expect, test, vi } from 'vitest';
import { newClub, newDevice, pass } from '@/test/unit/sync/devices';
import {
  completeLesson,
  lessonAfter,
  lessonToContinue,
  reopenLesson,
  standingIn,
} from '@/utils/learn/progress';

afterEach(() => vi.useRealTimers());

const standing = (id, completedLessonIds = [], updatedAt = 0) =>
  standingIn({ id, lessons: [{ id: 'a' }, { id: 'b' }, { id: 'c' }] }, { completedLessonIds, updatedAt });

function continued(standings, lastOpened) {
  const next = lessonToContinue(standings, lastOpened);
  return next && `${next.standing.course.id}/${next.lesson.id}`;
}

test('a withdrawn lesson does not count towards completion', () => {
  expect(standing('one', ['a', 'withdrawn', 'c'])).toMatchObject({ share: 2 / 3, nextLesson: { id: 'b' } });
  expect(standing('one', ['c', 'b', 'a'])).toMatchObject({ share: 1, nextLesson: undefined });
});

test('Continue goes to the half-read lesson, then the course studied last, then the next course', () => {
  const done = standing('one', ['a', 'b', 'c'], 9);
  const begun = [done, standing('two', ['a'], 1), standing('three', ['a', 'b'], 2)];
  expect(continued(begun, { courseId: 'two', lessonId: 'c' })).toBe('two/c');
  expect(continued(begun, { courseId: 'one', lessonId: 'c' })).toBe('three/c');
  expect(continued([done, standing('two'), standing('three')], { courseId: 'gone', lessonId: 'a' })).toBe(
    'two/a',
  );
  expect(continued([done])).toBeUndefined();
});

test('completing a lesson leads past those that are done, and round to any that were skipped', () => {
  expect(lessonAfter(standing('one', ['b']), 'a')).toEqual({ id: 'c' });
  expect(lessonAfter(standing('one', ['b']), 'c')).toEqual({ id: 'a' });
  expect(lessonAfter(standing('one', ['a', 'c']), 'b')).toBeUndefined();
});

test('lessons completed offline on two devices merge', async () => {
  vi.useFakeTimers();
  const server = await newClub();
  const devices = [await newDevice(server, 'head'), await newDevice(server, 'head')];
  const lesson = (lessonId) => ({ courseId: 'one', lessonId });
  devices.forEach((device) => device.setNetwork('down'));
  devices[0].save(completeLesson('head', lesson('a')));
  devices[1].save(completeLesson('head', lesson('b')));
  devices[1].save(completeLesson('head', lesson('c')));
  devices[1].save(reopenLesson(lesson('b')));
  devices.forEach((device) => device.setNetwork('up'));
  await pass(30_000);

  for (const device of devices) {
    expect([...device.state().tables.courseProgress.get('one').completedLessonIds].sort()).toEqual([
      'a',
      'c',
    ]);
  }
});
