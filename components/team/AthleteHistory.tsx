import { type ReactNode, useState } from 'react';
import { HeadcountFigures } from '@/components/team/Headcount';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Badge } from '@/components/ui/Status';
import { formatDay, joinFacts } from '@/utils/format';
import { headcount } from '@/utils/team/attendance';
import type { historyOf } from '@/utils/team/season-attendance';

const RECENT = 5;

const BADGES = {
  in: { label: 'In', tone: 'good' },
  out: { label: 'Out', tone: 'bad' },
  unknown: { label: 'Unknown', tone: 'neutral' },
} as const;

interface Props {
  seasonName?: string;
  history: ReturnType<typeof historyOf>;
}

export function AthleteHistory({ seasonName, history }: Props): ReactNode {
  const [shown, setShown] = useState(RECENT);
  if (history.length === 0) return null;
  return (
    <Section title={joinFacts('Attendance', seasonName)}>
      <ListGroup>
        <Card>
          <HeadcountFigures counts={headcount(history)} />
        </Card>
        {history.slice(0, shown).map(({ id, title, date, state }) => (
          <ListRow
            key={id}
            title={formatDay(date)}
            subtitle={title}
            trailing={<Badge {...BADGES[state ?? 'unknown']} />}
          />
        ))}
      </ListGroup>
      {history.length > shown && (
        <Button
          label={`Show all ${history.length} practices`}
          variant="quiet"
          onPress={() => setShown(Infinity)}
        />
      )}
    </Section>
  );
}
