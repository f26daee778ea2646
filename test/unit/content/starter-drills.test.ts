import { beforeAll, describe, expect, it } from 'vitest';
import { GENERAL_FOCUS_TAGS } from '@/constants/sports';
import { DRILL_FOLDERS } from '@/dev/drill-folders';
import { CONTENT_SCHEMAS, type StarterDrill } from '@/types/content';
import { playOut } from '@/utils/diagram/moves';
import { diagramProblems } from '@/utils/diagram/problems';
import { inOrder } from '@/utils/edits/ordered-items';
import { focusTagsOf, surfaceOf } from '@/utils/sport';
import { describeIssue } from '@/utils/validation';

const pictureOf = ({ court, steps }: StarterDrill) =>
  JSON.stringify([
    court.surface,
    court.view,
    inOrder(steps).map(({ objects, lines }) => [
      objects.map(({ type, x, y }) => [type, x, y]).sort(),
      lines.map(({ kind, points }) => [kind, points]),
    ]),
  ]);

function repeatsIn(drills: readonly StarterDrill[]) {
  const keys = {
    id: ({ id }: StarterDrill) => id,
    name: ({ name }: StarterDrill) => name.toLowerCase(),
    diagram: pictureOf,
  };
  return Object.entries(keys).flatMap(([what, keyOf]) =>
    drills.map(keyOf).flatMap((key, index, all) => {
      const first = all.indexOf(key);
      return first < index ? `${drills[index]!.id} has the same ${what} as ${drills[first]!.id}` : [];
    }),
  );
}

describe.each(Object.entries(DRILL_FOLDERS))('%s drills', (folder, load) => {
  let drills: StarterDrill[];
  beforeAll(async () => {
    drills = await load();
  }, 60_000);

  const faults = (check: (drill: StarterDrill) => string[]) =>
    drills.flatMap((drill) => check(drill).map((fault) => `${drill.id}: ${fault}`));

  it('have the expected count', () => {
    expect(drills).toHaveLength(folder === 'any-sport' ? 20 : 30);
  });

  it('meet the schema and its limits', () => {
    expect(
      faults(
        (drill) => CONTENT_SCHEMAS.starterDrills.safeParse(drill).error?.issues.map(describeIssue) ?? [],
      ),
    ).toEqual([]);
  });

  it('have ids that start with their folder', () => {
    expect(drills.map(({ id }) => id).filter((id) => !id.startsWith(`${folder}-`))).toEqual([]);
  });

  it('are drawn on their own surface or the grid', () => {
    expect(
      faults(({ sport, court: { surface } }) =>
        [surfaceOf(sport), 'grid'].includes(surface) ? [] : [surface],
      ),
    ).toEqual([]);
  });

  it('have tags that a coach can choose', () => {
    const unknownTags = ({ sport, tags }: StarterDrill) =>
      tags.filter((tag) => ![...focusTagsOf(sport), ...GENERAL_FOCUS_TAGS].includes(tag));
    expect(faults((drill) => (drill.tags.length ? unknownTags(drill) : ['no tags']))).toEqual([]);
  });

  it('have a caption and objects in every step', () => {
    expect(
      faults(({ steps }) =>
        inOrder(steps)
          .filter(({ caption, objects }) => !caption || !objects.length)
          .map(({ id }) => id),
      ),
    ).toEqual([]);
  });

  it('have nothing overlapping, off the surface or starting at no object', () => {
    expect(
      faults(({ court, steps }) =>
        inOrder(steps).flatMap((step) =>
          diagramProblems(court, step).map((problem) => `${step.id}: ${problem}`),
        ),
      ),
    ).toEqual([]);
  });

  it('pass and shoot only with a ball at hand', () => {
    const unplayed = ({ court, steps }: StarterDrill) =>
      inOrder(steps).flatMap((step) => {
        const played = playOut(court, step).moves.map(({ line }) => line);
        return step.lines
          .filter((line) => !played.includes(line))
          .map((line) => `${step.id}: ${line.id} (${line.kind}) has no ball`);
      });
    expect(faults(unplayed)).toEqual([]);
  });

  it('are all different', () => {
    expect(repeatsIn(drills)).toEqual([]);
  });
});

describe('the whole library', () => {
  it('holds every folder, and repeats no id, name or diagram', async () => {
    const { STARTER_DRILLS } = await import('@/content/drills');
    const folders = await Promise.all(Object.values(DRILL_FOLDERS).map((load) => load()));
    expect(STARTER_DRILLS.map(({ id }) => id)).toEqual(folders.flat().map(({ id }) => id));
    expect(repeatsIn(STARTER_DRILLS)).toEqual([]);
  });
});
