import { createHash } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { loadCourses } from '@/content/courses';
import { STARTER_DRILLS } from '@/content/drills';
import { CONTENT_SCHEMAS, type ContentKind } from '@/types/content';

/** One batch, so that no app downloads half a release. False if that version is there already. */
async function publish(db: Firestore, kind: ContentKind, items: readonly { id: string }[]): Promise<boolean> {
  const version = createHash('sha256').update(JSON.stringify(items)).digest('hex');
  const marker = db.doc(`contentVersions/${kind}`);
  if ((await marker.get()).get('version') === version) return false;

  const batch = db.batch();
  const withdrawn = (await db.collection(kind).listDocuments()).filter(
    ({ id }) => !items.some((item) => item.id === id),
  );
  withdrawn.forEach((reference) => batch.delete(reference));
  items.forEach((item) => batch.set(db.doc(`${kind}/${item.id}`), CONTENT_SCHEMAS[kind].parse(item)));
  await batch.set(marker, { version }).commit();
  return true;
}

/** Makes Firestore hold exactly the courses and starter drills in this folder. Resolves to what changed. */
export async function publishContent(db: Firestore): Promise<Record<ContentKind, boolean>> {
  return {
    courses: await publish(db, 'courses', loadCourses()),
    starterDrills: await publish(db, 'starterDrills', STARTER_DRILLS),
  };
}
