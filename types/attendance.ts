import * as z from 'zod';
import { idSchema, instantSchema, linkSchema } from '@/types/fields';

export const attendanceStateSchema = z.enum(['in', 'out'], 'must be in or out');
export type AttendanceState = z.infer<typeof attendanceStateSchema>;

/** One athlete's answer for one practice. Only the server writes it. */
export const attendanceSchema = z.object({
  ownerId: idSchema,
  seasonId: linkSchema,
  planId: idSchema,
  athleteId: idSchema,
  state: attendanceStateSchema,
  changedAt: instantSchema,
});
export type Attendance = z.infer<typeof attendanceSchema>;
