import { useEffect, useState } from 'react';
import { AI_LIMITS } from '@/constants/ai';
import { useServerDocuments } from '@/hooks/use-server-documents';
import { useWorkspace } from '@/hooks/use-workspace';
import { aiUsageSchema, type Allowance } from '@/types/ai';
import { allowanceDay, allowanceReset } from '@/utils/ai/allowance-day';
import { recordPath } from '@/utils/edits/records';
import { formatTime } from '@/utils/format';
import { localDateTime, timePart } from '@/utils/wall-clock';

const CHECK_EVERY_MS = 30_000;

/** For display only: the server decides. */
export function useAiAllowance(): Allowance {
  const { uid } = useWorkspace();
  const [day, setDay] = useState(() => allowanceDay(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setDay(allowanceDay(Date.now())), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  const { documents } = useServerDocuments({ path: recordPath(uid, 'aiUsage', day) }, aiUsageSchema);
  return {
    left: documents && Math.max(0, AI_LIMITS.requestsPerDay - (documents[0]?.count ?? 0)),
    resetTime: formatTime(timePart(localDateTime(allowanceReset(day)))),
  };
}
