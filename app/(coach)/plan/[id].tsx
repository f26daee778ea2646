import type { ReactNode } from 'react';
import { LazyEditor } from '@/screens/shell/LazyEditor';

export default function PlanRoute(): ReactNode {
  return <LazyEditor name="plan" />;
}
