import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ComponentType } from 'react';

/** Loads the Markdown renderer once. Unlike `lazy`, a load that failed is tried again by the next screen. */
export function useLessonMarkdown(): UseQueryResult<{ LessonMarkdown: ComponentType<{ body: string }> }> {
  return useQuery({
    queryKey: ['lessonMarkdown'],
    queryFn: () => import('@/components/learn/LessonMarkdown'),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
