import { type ReactNode, useState } from 'react';
import { AnswerButtons } from '@/components/share/AnswerButtons';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Select } from '@/components/ui/Select';
import { Column } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import type { SharedPlan } from '@/types/share-public';
import { answerView, namePickers, noNamesNotice } from '@/utils/share/answer-view';
import type { Answer, Family } from '@/utils/share/family';

interface Props {
  plan: SharedPlan;
  family: Family;
  onAnswer: (answer: Answer) => void;
}

export function FamilyAnswers({ plan, family, onAnswer }: Props): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const notice = noNamesNotice(plan.athletes);
  if (notice) return <Banner message={notice} />;

  const { pickers, mayAdd } = namePickers(family, plan.athletes ?? [], isAdding);
  return (
    <Section title="Attendance">
      {pickers.map(({ label, athlete, options }) => (
        <Column key={label} gap="snug">
          <Select
            label={label}
            hideLabel
            value={athlete?.id ?? null}
            options={options}
            onChange={(id) => {
              setIsAdding(false);
              family.choose(athlete?.id ?? null, id);
            }}
          />
          <AnswerButtons
            label={athlete?.name ?? 'Answer'}
            view={athlete && answerView(family, plan.id, athlete)}
            onAnswer={(state) => athlete && onAnswer({ planIds: [plan.id], athleteId: athlete.id, state })}
          />
        </Column>
      ))}
      {mayAdd && (
        <Button label="Add a sibling" icon="plus" variant="quiet" onPress={() => setIsAdding(true)} />
      )}
    </Section>
  );
}
