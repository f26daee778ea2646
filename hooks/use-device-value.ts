import { useCallback, useMemo } from 'react';
import type * as z from 'zod';
import { useWorkspace, useWorkspaceState } from '@/hooks/use-workspace';

/** A value that outlasts a restart but stays on this device. Setting undefined removes it. */
export function useDeviceValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): [Value | undefined, (value: Value | undefined) => void] {
  const { setDeviceValue } = useWorkspace();
  const stored = useWorkspaceState((state) => state.deviceValues[key]);
  return [
    useMemo(() => schema.safeParse(stored).data, [schema, stored]),
    useCallback((value) => setDeviceValue(key, value), [setDeviceValue, key]),
  ];
}
