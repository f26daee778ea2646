import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckDisc } from '@/components/season/CheckDisc';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/Progress';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_TARGET } from '@/constants/theme';
import type { Objective } from '@/types/records';
import { capitalize, countOf, joinFacts } from '@/utils/format';
import type { ObjectiveWork } from '@/utils/season/objectives';

interface Props {
  objective: Objective;
  work: ObjectiveWork;
  canEdit: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

export function ObjectiveRow({
  objective: { title, category, target, status },
  work,
  canEdit,
  onToggle,
  onEdit,
}: Props): ReactNode {
  const isAchieved = status === 'achieved';
  const days = `${work.daysDone} of ${countOf(work.days, 'focus day')}`;
  return (
    <Card style={canEdit && styles.withButtons}>
      <Row top gap="xs">
        {canEdit && (
          <Tappable
            role="checkbox"
            aria-label={`Achieved: ${title}`}
            aria-checked={isAchieved}
            onPress={onToggle}
            style={styles.check}
          >
            <CheckDisc isChecked={isAchieved} />
          </Tappable>
        )}
        <Column fill gap="xs">
          <Text variant="caption" color={isAchieved ? 'good' : 'textSoft'}>
            {joinFacts(capitalize(category), capitalize(status))}
          </Text>
          <Text variant="title" color={status === 'dropped' ? 'textFaint' : 'text'} numberOfLines={3}>
            {title}
          </Text>
          {target ? <Text variant="small">Target: {target}</Text> : null}
          {work.days > 0 && (
            <Column gap="xs" style={styles.work}>
              <ProgressBar progress={work.daysDone / work.days} label={days} />
              <Text variant="small">{joinFacts(days, work.minutes > 0 && `${work.minutes} min`)}</Text>
            </Column>
          )}
        </Column>
        {canEdit && <IconButton label={`Edit ${title}`} icon="edit-2" variant="quiet" onPress={onEdit} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  withButtons: { paddingHorizontal: space.xs },
  check: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  work: { marginTop: space.xs },
});
