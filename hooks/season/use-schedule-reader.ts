import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { pickFile } from '@/hooks/files';
import type { Season } from '@/types/records';
import type { ImportSource, ScheduleOptions, ScheduleResult } from '@/utils/import/types';

interface Request extends Pick<ScheduleOptions, 'dateOrder' | 'sheet'> {
  /** Without one, the coach is asked for a file. */
  readonly source?: ImportSource;
}

interface Reading {
  readonly request: Request;
  readonly result: ScheduleResult;
}

/** Its data is null if the coach picked no file. */
export function useScheduleReader(season: Season): UseMutationResult<Reading | null, Error, Request> {
  return useMutation({
    async mutationFn({ source: given, ...choices }) {
      const source = given ?? (await pickFile());
      if (!source) return null;
      const { readSchedule } = await import('@/utils/file-formats');
      const options = { zone: season.timeZone, from: season.startDate, until: season.endDate, ...choices };
      return { request: { source, ...choices }, result: await readSchedule(source, options) };
    },
  });
}
