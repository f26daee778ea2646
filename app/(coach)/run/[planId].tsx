import type { ReactNode } from 'react';
import { LazyEditor } from '@/screens/shell/LazyEditor';

export default function RunRoute(): ReactNode {
  return <LazyEditor name="run" />;
}
