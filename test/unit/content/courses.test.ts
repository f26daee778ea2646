import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { loadCourses } from '@/content/courses';
import { countWords } from '@/content/courses/word-count';
import { CONTENT_SCHEMAS, COURSE_LEVELS } from '@/types/content';

const courses = loadCourses();
const lessons = courses.flatMap((course) => course.lessons);

const UNSUPPORTED_MARKDOWN = {
  'a heading other than ## or ###': /^(#|#{4,}) /m,
  'a table': /\|/,
  'a link or image': /\[|https?:/,
  'code or HTML': /[`<]/,
  'a rule': /^---/m,
  italics: /_|(?<!\*)\*(?!\*)/,
};

const repeated = (values: string[]) => values.filter((value, index) => values.indexOf(value) !== index);

describe('countWords', () => {
  it('counts words and numbers but not Markdown marks', () => {
    expect(countWords("## Try this\n\n- **Rest** 5 minutes\n\n> Don't rush.\n")).toBe(7);
  });
});

describe('the catalogue', () => {
  it('has three courses at each level, in order', () => {
    expect(courses.map(({ level }) => level)).toEqual(
      COURSE_LEVELS.flatMap((level) => [level, level, level]),
    );
    expect(courses.map(({ position }) => position)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  it('repeats no id or title', () => {
    const entries = [...courses, ...lessons];
    expect(repeated(entries.map(({ id }) => id))).toEqual([]);
    expect(repeated(entries.map(({ title }) => title))).toEqual([]);
  });

  it('lists every lesson file', () => {
    const files = readdirSync('content/courses', { recursive: true, encoding: 'utf8' });
    const listed = courses.flatMap((course) => course.lessons.map(({ id }) => join(course.id, `${id}.md`)));
    expect(files.filter((file) => file.endsWith('.md')).sort()).toEqual(listed.sort());
  });

  it.each(courses)('$id fits the schema and has four to six lessons', (course) => {
    expect(CONTENT_SCHEMAS.courses.parse(course)).toEqual(course);
    expect(course.lessons.length).toBeGreaterThanOrEqual(4);
    expect(course.lessons.length).toBeLessThanOrEqual(6);
  });
});

describe.each(lessons)('lesson $id', ({ body, minutes }) => {
  it('is 400 to 700 words, read in three or four minutes', () => {
    expect(countWords(body)).toBeGreaterThanOrEqual(400);
    expect(countWords(body)).toBeLessThanOrEqual(700);
    expect([3, 4]).toContain(minutes);
  });

  it('has a worked example and closes with one thing to try', () => {
    expect(body).toMatch(/^## Worked example\n\n[^#\n]/m);
    expect(body).toMatch(/\n## Try this\n\n.+\n$/);
  });

  it('uses only Markdown that reads well on a phone', () => {
    const found = Object.entries(UNSUPPORTED_MARKDOWN).filter(([, pattern]) => pattern.test(body));
    expect(found.map(([name]) => name)).toEqual([]);
  });
});
