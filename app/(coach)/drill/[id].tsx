import type { ReactNode } from 'react';
import { LazyEditor } from '@/screens/shell/LazyEditor';

export default function DrillRoute(): ReactNode {
  return <LazyEditor name="drill" />;
}
