import { type ReactNode, useEffect, useState } from 'react';
import { AgeGroupField, SportField } from '@/components/ui/SportFields';
import { Pair } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { TagsField } from '@/components/ui/TagsField';
import { Text } from '@/components/ui/Text';
import { AI_LIMITS } from '@/constants/ai';
import { LIMITS } from '@/constants/limits';
import type { Brief } from '@/types/ai';
import { minutesToFill } from '@/utils/ai/draft-edits';
import { ageGuideline } from '@/utils/analysis/age-guideline';
import { focusTagsOf } from '@/utils/sport';

interface Props {
  brief: Brief;
  onChange: (values: Partial<Brief>) => void;
  onInvalid: (isInvalid: boolean) => void;
}

export function BriefFields({ brief, onChange, onInvalid }: Props): ReactNode {
  const [hasBadMinutes, setHasBadMinutes] = useState(false);
  const [hasBadCount, setHasBadCount] = useState(false);
  useEffect(() => onInvalid(hasBadMinutes || hasBadCount), [onInvalid, hasBadMinutes, hasBadCount]);
  const guideline = ageGuideline(brief);
  return (
    <>
      <Pair>
        <SportField value={brief.sport} onChange={(sport) => onChange({ sport })} />
        <AgeGroupField value={brief.ageGroup} onChange={(ageGroup) => onChange({ ageGroup })} />
      </Pair>
      <Pair>
        <Stepper
          key={brief.scope}
          label="Minutes"
          min={AI_LIMITS.minMinutes}
          max={minutesToFill({ scope: brief.scope, minutes: AI_LIMITS.maxMinutes })}
          step={5}
          onInvalid={setHasBadMinutes}
          value={brief.minutes}
          onChange={(minutes) => onChange({ minutes })}
        />
        <Stepper
          label="Players"
          min={1}
          max={LIMITS.players}
          value={brief.playerCount}
          onInvalid={setHasBadCount}
          onChange={(playerCount) => onChange({ playerCount })}
        />
      </Pair>
      {guideline && brief.minutes > guideline.maxMinutes && (
        <Text
          variant="small"
          color="caution"
          role="status"
        >{`That is long for ${brief.ageGroup}. ${guideline.advice}`}</Text>
      )}
      <TagsField
        label="Focus"
        suggestions={focusTagsOf(brief.sport)}
        value={brief.tags}
        onChange={(tags) => onChange({ tags })}
      />
    </>
  );
}
