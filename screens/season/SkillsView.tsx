import { type ReactNode, useMemo, useState } from 'react';
import { FirstFew } from '@/components/season/FirstFew';
import { Invitation } from '@/components/season/Invitation';
import { Panes } from '@/components/season/Panes';
import { RatingDiscs } from '@/components/season/RatingDiscs';
import { SkillCard } from '@/components/season/SkillCard';
import { Chip } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateTimeFields';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import type { SeasonViewProps } from '@/screens/season/season-view';
import { SkillHistorySheet } from '@/screens/season/SkillHistorySheet';
import { SkillSheet } from '@/screens/season/SkillSheet';
import { SKILL_CATEGORIES, type SkillCategory } from '@/types/season';
import { groupBy } from '@/utils/lists';
import { rateSkill, ratingOn, type Skill, suggestedSkills, trackedSkills } from '@/utils/season/skills';

const HEADINGS: Record<SkillCategory, string> = {
  skill: 'Skills',
  tactic: 'Tactics',
  athletic: 'Athletic abilities',
};

export function SkillsView({ season, isOwner }: SeasonViewProps): ReactNode {
  const today = useToday();
  const save = useSave();
  const ratings = useSeasonRecords('ratings', season.id);
  const skills = useMemo(() => trackedSkills(ratings), [ratings]);
  const byCategory = groupBy(skills, ({ category }) => category);
  const [pickedDate, setDate] = useState<string | null>(null);
  const date = pickedDate ?? today;

  const [adding, setAdding] = useState<{ skill?: Skill } | null>(null);
  const [open, setOpen] = useState<{ name: string; isEditing?: boolean } | null>(null);
  const openSkill = skills.find(({ name }) => name === open?.name);
  const sheetProps = { seasonId: season.id, date, tracked: skills };

  return (
    <>
      <Panes>
        <>
          {skills.length === 0 && (
            <Invitation message="Nothing rated yet. A quick 1 to 5 after practice shows what's getting better." />
          )}
          {skills.length > 0 && isOwner && <DateField label="Rate for" value={date} onChange={setDate} />}
          {SKILL_CATEGORIES.filter((category) => byCategory.has(category)).map((category) => (
            <Section key={category} title={HEADINGS[category]}>
              <FirstFew items={byCategory.get(category)!} count={10}>
                {(skill) => (
                  <SkillCard key={skill.name} skill={skill} onOpen={() => setOpen({ name: skill.name })}>
                    {isOwner && (
                      <RatingDiscs
                        label={`Rate ${skill.name}`}
                        value={ratingOn(skill, date)?.rating}
                        onChange={(rating) => save(rateSkill(season.id, skill, date, rating))}
                      />
                    )}
                  </SkillCard>
                )}
              </FirstFew>
            </Section>
          ))}
        </>
        {isOwner && (
          <Section title={skills.length > 0 ? 'Track more' : 'Start tracking'}>
            <Row wrap>
              {suggestedSkills(season.sport, skills).map((skill) => (
                <Chip key={skill.name} label={skill.name} onPress={() => setAdding({ skill })} />
              ))}
              <Chip label="Your own" icon="plus" onPress={() => setAdding({})} />
            </Row>
          </Section>
        )}
      </Panes>
      {adding && <SkillSheet {...sheetProps} {...adding} onClose={() => setAdding(null)} />}
      {openSkill &&
        (open?.isEditing ? (
          <SkillSheet {...sheetProps} skill={openSkill} onClose={() => setOpen(null)} />
        ) : (
          <SkillHistorySheet
            skill={openSkill}
            isOwner={isOwner}
            onEdit={() => setOpen({ name: openSkill.name, isEditing: true })}
            onClose={() => setOpen(null)}
          />
        ))}
    </>
  );
}
