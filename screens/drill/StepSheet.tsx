import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { LiveTextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { type Action, type Design, type Dispatch, shownStep, stepsOf } from '@/utils/designer/editor';
import { inOrder } from '@/utils/edits/ordered-items';

interface Props {
  design: Design;
  dispatch: Dispatch;
  onClose: () => void;
}

export function StepSheet({ design, dispatch, onClose }: Props): ReactNode {
  const steps = inOrder(stepsOf(design.drill));
  const step = shownStep(design);
  const index = steps.indexOf(step);
  const moveTo = (toIndex: number) => (): void => dispatch({ type: 'moveStep', id: step.id, toIndex });
  const closeWith = (action: Action) => (): void => {
    onClose();
    dispatch(action);
  };

  return (
    <Sheet title={`Step ${index + 1} of ${steps.length}`} onClose={onClose}>
      <LiveTextField
        key={step.id}
        label="Caption"
        placeholder="What happens in this step"
        enterKeyHint="done"
        maxLength={LIMITS.titleLength}
        value={step.caption}
        onChange={(caption) => dispatch({ type: 'caption', caption })}
        onSubmit={onClose}
      />
      {steps.length > 1 && (
        <Row>
          <Button
            fill
            label="Move earlier"
            icon="arrow-left"
            disabled={index === 0}
            onPress={moveTo(index - 1)}
          />
          <Button
            fill
            label="Move later"
            icon="arrow-right"
            disabled={index === steps.length - 1}
            onPress={moveTo(index + 1)}
          />
        </Row>
      )}
      <ListGroup>
        <ListRow
          icon="plus-square"
          title="Add a blank step"
          trailing={null}
          onPress={closeWith({ type: 'addStep', from: 'blank' })}
        />
        <ListRow
          danger
          icon="trash-2"
          title={steps.length > 1 ? 'Delete step' : 'Clear step'}
          trailing={null}
          onPress={closeWith({ type: 'deleteStep' })}
        />
      </ListGroup>
    </Sheet>
  );
}
