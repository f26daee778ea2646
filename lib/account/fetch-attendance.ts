import type { Server } from '@/lib/sync/ports';
import { type Attendance, attendanceSchema } from '@/types/attendance';
import { collectionPath } from '@/utils/edits/records';
import { parseEach } from '@/utils/validation';

const CHECK_EVERY_MS = 2000;

/** Ten seasons hold tens of thousands of answers, so a working connection is given plenty of time. */
const LONGEST_WAIT_MS = 180_000;

/** Every answer for the coach's practices, or null without a connection. The mirror has only the boards that were opened. */
export function fetchAttendance(
  server: Server,
  uid: string,
  isOnline: () => boolean,
): Promise<Attendance[] | null> {
  const deadline = Date.now() + LONGEST_WAIT_MS;
  return new Promise((resolve) => {
    const stop = server.listen({ path: collectionPath(uid, 'attendance') }, ({ changed }) =>
      finish(parseEach(attendanceSchema, changed)),
    );
    const checks = setInterval(() => (!isOnline() || Date.now() > deadline) && finish(null), CHECK_EVERY_MS);

    function finish(answers: Attendance[] | null): void {
      stop();
      clearInterval(checks);
      resolve(answers);
    }
  });
}
