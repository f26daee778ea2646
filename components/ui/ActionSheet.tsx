import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';

interface Action {
  readonly label: string;
  readonly detail?: string;
  readonly icon: IconName;
  readonly danger?: boolean;
  readonly onPress: () => void;
}

interface Props {
  title: string;
  /** `false` leaves an action out. */
  actions: readonly (Action | false)[];
  onClose: () => void;
}

/** A menu. Choosing closes it and then acts. */
export function ActionSheet({ title, actions, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ label, detail, icon, danger, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={detail}
              icon={icon}
              danger={danger}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
