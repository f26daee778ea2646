import * as z from 'zod';
import { useDeviceValue } from '@/hooks/use-device-value';
import { idSchema } from '@/types/fields';
import type { LessonAddress } from '@/utils/learn/progress';

const addressSchema = z.object({ courseId: idSchema, lessonId: idSchema });

/** The lesson last opened on this device, so that "Continue" returns to one that was left half read. */
export function useLastOpened(): [LessonAddress | undefined, (address: LessonAddress) => void] {
  return useDeviceValue('lastLesson', addressSchema);
}
