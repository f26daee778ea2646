import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TrendLine } from '@/components/season/TrendLine';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { space } from '@/constants/theme';
import { joinFacts } from '@/utils/format';
import type { TrackedSkill } from '@/utils/season/skills';
import { formatShortDate } from '@/utils/season/wording';

const TREND_SIZE = { width: 88, height: 40 };

interface Props {
  skill: TrackedSkill;
  onOpen: () => void;
  children?: ReactNode;
}

export function SkillCard({ skill: { name, latest, history }, onOpen, children }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const trendLine = <TrendLine history={history} {...TREND_SIZE} />;
  return (
    <Card>
      <Row style={styles.header}>
        <Column fill gap="xs">
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small">{joinFacts(`${latest.rating} of 5`, formatShortDate(latest.date))}</Text>
        </Column>
        {!isLargeText && trendLine}
        <IconButton label={`History of ${name}`} icon="chevron-right" variant="quiet" onPress={onOpen} />
      </Row>
      {isLargeText && trendLine}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { marginRight: -space.sm } });
