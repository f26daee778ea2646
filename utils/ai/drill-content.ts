import type { DrillFields } from '@/types/drill';

export function isDrawn({ steps }: Pick<DrillFields, 'steps'>): boolean {
  return Object.values(steps).some(({ objects, lines }) => objects.length + lines.length > 0);
}

/** Feedback on a blank drill would spend a request on nothing. */
export function hasSomethingToReview(drill: DrillFields): boolean {
  return (
    isDrawn(drill) || [drill.name, drill.description, ...drill.coachingPoints].some((text) => text.trim())
  );
}
