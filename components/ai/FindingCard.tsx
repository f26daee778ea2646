import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Choices';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Badge, type Tone } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import type { Block, Finding } from '@/types/plan';
import { blockTitle } from '@/utils/plan/blocks';

const SEVERITIES: Record<Finding['severity'], { label: string; tone: Tone; icon: IconName }> = {
  issue: { label: 'Issue', tone: 'bad', icon: 'alert-circle' },
  warn: { label: 'Warning', tone: 'caution', icon: 'alert-triangle' },
  info: { label: 'Tip', tone: 'neutral', icon: 'info' },
};

interface Props {
  finding: Finding;
  /** The block that it is about, while the plan still has it. */
  block: Block | undefined;
  cure: { label: string; apply: () => void } | undefined;
  onJump: (blockId: string) => void;
}

export function FindingCard({ finding, block, cure, onJump }: Props): ReactNode {
  return (
    <Card testID="finding">
      <Row>
        <Badge {...SEVERITIES[finding.severity]} />
        <Column fill>
          <Text variant="small" numberOfLines={1}>
            {block ? blockTitle(block) : finding.blockId === null && 'Whole plan'}
          </Text>
        </Column>
      </Row>
      <Text>{finding.message}</Text>
      {(cure || block) && (
        <Row wrap>
          {cure && <Chip label={cure.label} icon="tool" onPress={cure.apply} />}
          {block && <Chip label="Go to block" icon="arrow-right" onPress={() => onJump(block.id)} />}
        </Row>
      )}
    </Card>
  );
}
