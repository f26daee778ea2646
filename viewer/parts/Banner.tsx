/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { Icon, type IconName } from '@/viewer/parts/Icon';

interface Props {
  message: string;
  detail?: string;
  tone?: 'neutral' | 'caution' | 'bad';
  icon?: IconName;
}

export function Banner({ message, detail, tone = 'neutral', icon = 'alert-circle' }: Props): VNode {
  return (
    <div className={`banner ${tone}`} role={tone === 'bad' ? 'alert' : 'status'}>
      <Icon name={icon} />
      <div>
        <strong>{message}</strong>
        {detail && <p className="small">{detail}</p>}
      </div>
    </div>
  );
}
