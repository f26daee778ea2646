/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { Icon, type IconName } from '@/viewer/parts/Icon';

interface Props {
  icon: IconName;
  title: string;
  children: ComponentChildren;
}

export function Fold({ icon, title, children }: Props): VNode {
  return (
    <details className="fold">
      <summary className="fact">
        <Icon name={icon} />
        <span>{title}</span>
        <Icon name="chevron-down" />
      </summary>
      <div className="stack">{children}</div>
    </details>
  );
}
