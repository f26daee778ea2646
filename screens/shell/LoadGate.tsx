import type { ReactNode } from 'react';
import { Spinner } from '@/components/ui/Progress';
import { useWorkspaceState } from '@/hooks/use-workspace';

/** Home, and the tab navigator that contains it, can render from the startup records alone. */
const STARTUP_ROUTE_NAMES = ['(tabs)', 'index'];

/** Defers any other route until the full mirror is in memory. */
export function LoadGate({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const canRender = useWorkspaceState(({ isLoaded }) => isLoaded || STARTUP_ROUTE_NAMES.includes(routeName));
  return canRender ? children : <Spinner label="Opening" />;
}
