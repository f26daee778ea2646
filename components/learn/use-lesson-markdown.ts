import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { useLazyModule } from '@/components/ui/use-lazy-module';

export function useLessonMarkdown(): UseQueryResult<{ LessonMarkdown: ComponentType<{ body: string }> }> {
  return useLazyModule('LessonMarkdown', () => import('@/components/learn/LessonMarkdown'));
}
