import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';

interface Action {
  readonly label: string;
  readonly detail?: string;
  readonly icon: IconName;
  readonly danger?: boolean;
  /** For an action that opens the share sheet or another system dialog. */
  readonly opensSystemDialog?: boolean;
  readonly onPress: () => void;
}

/** iOS would present the dialog from the closing menu, then dismiss the dialog and leave the menu's empty modal. */
const SYSTEM_DIALOG_DELAY_MS = 250;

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
          .map(({ label, detail, icon, danger, opensSystemDialog, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={detail}
              icon={icon}
              danger={danger}
              trailing={null}
              onPress={() => {
                onClose();
                if (opensSystemDialog) setTimeout(onPress, SYSTEM_DIALOG_DELAY_MS);
                else onPress();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
