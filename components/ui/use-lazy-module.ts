import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Imports a module once. Unlike `React.lazy`, it retries a failed import on the next mount and never suspends. */
export function useLazyModule<Module>(
  moduleName: string,
  importModule: () => Promise<Module>,
): UseQueryResult<Module> {
  return useQuery({
    queryKey: ['module', moduleName],
    queryFn: importModule,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
