import fc from 'fast-check';
import { SURFACES } from '@/constants/sports';
import { type Court, drillFieldsSchema, type Point } from '@/types/drill';
import { toCanvas, toStored } from '@/utils/diagram/canvas';
import { parseDiagram } from '@/utils/diagram/notation/parse';
import { type Scene, withObjectsAt } from '@/utils/diagram/scene';
import { spotsOf } from '@/utils/diagram/spots';
import { distance } from '@/utils/diagram/vectors';
import { LINE_KINDS, OBJECT_TYPES } from '@/utils/diagram/vocabulary';
import { keyedInOrder } from '@/utils/edits/ordered-items';

export const SEEDED = { seed: 7, numRuns: 150 };
export const HALF_COURT: Court = { surface: 'basketball', view: 'half' };
export const FULL_COURT: Court = { surface: 'basketball', view: 'full' };
export const COURTS = SURFACES.flatMap((surface): Court[] => [
  { surface, view: 'full' },
  { surface, view: 'half' },
]);

/** Statements may be separated by a bar. */
export const sceneOf = (statements: string, court = HALF_COURT) =>
  parseDiagram(court, `step\n${statements.replaceAll('|', '\n')}`).at(-1)!;

export const objectIn = (scene: Scene, id: string) => scene.objects.find((object) => object.id === id)!;
export const spot = (name: string, court = HALF_COURT) => toStored(court, spotsOf(court).get(name)!);
export const gap = (from: Point, to: Point, court = HALF_COURT) =>
  distance(toCanvas(court, from), toCanvas(court, to));

export const schemaIssues = (scenes: Scene[]) =>
  drillFieldsSchema.shape.steps.safeParse(
    keyedInOrder(scenes.map((scene, index) => ({ id: `s${index}`, caption: '', ...scene }))),
  ).error?.issues ?? [];

export const detachedLines = (scene: Scene) =>
  scene.lines.filter(
    ({ fromId, toId, points }) =>
      (fromId && distance(objectIn(scene, fromId), points[0]!) > 0) ||
      (toId && distance(objectIn(scene, toId), points.at(-1)!) > 0),
  );

const unit = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
const link = fc.option(fc.nat(11), { freq: 3 });
const anyObject = fc.record({
  type: fc.constantFrom(...OBJECT_TYPES),
  x: unit,
  y: unit,
  rotation: fc.nat(359),
  label: fc.string({ maxLength: 10 }),
});
const anyLine = fc.record({
  kind: fc.constantFrom(...LINE_KINDS),
  points: fc.array(fc.record({ x: unit, y: unit }), { minLength: 2, maxLength: 5 }),
  from: link,
  to: link,
});

export const anyCourt = fc.constantFrom(...COURTS);
export const anyScene = fc
  .tuple(fc.array(anyObject, { maxLength: 12 }), fc.array(anyLine, { maxLength: 8 }))
  .map(([things, strokes]): Scene => {
    const objects = things.map((thing, index) => ({ ...thing, id: `o${index}` }));
    const idAt = (index: number | null) =>
      index === null ? null : (objects[index % objects.length]?.id ?? null);
    const lines = strokes.map(({ from, to, ...line }, index) => ({
      ...line,
      id: `l${index}`,
      fromId: idAt(from),
      toId: idAt(to),
    }));
    return withObjectsAt({ objects, lines }, new Map(objects.map(({ id, x, y }) => [id, { x, y }])));
  });
