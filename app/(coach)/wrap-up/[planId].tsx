import type { ReactNode } from 'react';
import { LazyEditor } from '@/screens/shell/LazyEditor';

export default function WrapUpRoute(): ReactNode {
  return <LazyEditor name="wrapUp" />;
}
