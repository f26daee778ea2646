import { memo, type ReactNode, useMemo, useState } from 'react';
import { RatingDiscs } from '@/components/season/RatingDiscs';
import { Card } from '@/components/ui/Card';
import { Chip, ChipStrip } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/use-is-wide';
import { useSeasonRecords } from '@/hooks/season/use-season-records';
import { useTable } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Plan, Season } from '@/types/records';
import { focusSkills, seasonToRateIn } from '@/utils/practice/wrap-up';
import { focusOn } from '@/utils/season/outlook';
import { rateSkill, ratingOn, skillKey, suggestedSkills, trackedSkills } from '@/utils/season/skills';

function SeasonRatings({ plan, season }: { plan: Plan; season: Season }): ReactNode {
  const save = useSave();
  const isWide = useIsWide();
  const today = useToday();
  // A plan that is run ahead of its date must not leave a rating in the future.
  const date = plan.date < today ? plan.date : today;
  const ratings = useSeasonRecords('ratings', season.id);
  const tracked = useMemo(() => trackedSkills(ratings), [ratings]);
  const dayFocus = focusOn(
    useSeasonRecords('focusAreas', season.id),
    useSeasonRecords('phases', season.id),
    plan.date,
  );
  const focus = focusSkills(plan, dayFocus?.text ?? '', tracked, useTable('drills'));
  const [added, setAdded] = useState(() =>
    tracked.filter((skill) => ratingOn(skill, date)).map(({ name }) => name),
  );

  const skills = new Map(
    [...focus, ...tracked, ...suggestedSkills(plan.sport, tracked)].map((skill) => [
      skillKey(skill.name),
      skill,
    ]),
  );
  const shown = new Set([...focus.map(({ name }) => name), ...added].map(skillKey));
  const others = [...skills]
    .filter(([key]) => !shown.has(key))
    .map(([key, { name }]) => (
      <Chip key={key} icon="plus" label={name} onPress={() => setAdded([...added, name])} />
    ));
  return (
    <>
      <Text variant="small">
        1 is just starting. 5 holds up in a game. Ratings go to {season.name} and steer your next generated
        plan.
      </Text>
      {[...shown]
        .flatMap((key) => skills.get(key) ?? [])
        .map((skill) => {
          const history = tracked.find(({ name }) => name === skill.name);
          const earlier = history?.history.findLast((rating) => rating.date < date);
          return (
            <Card key={skill.name}>
              <Row>
                <Column fill>
                  <Text variant="title" numberOfLines={2}>
                    {skill.name}
                  </Text>
                </Column>
                {earlier && <Text variant="small">Last time {earlier.rating}</Text>}
              </Row>
              <RatingDiscs
                label={skill.name}
                value={history && ratingOn(history, date)?.rating}
                onChange={(rating) => save(rateSkill(season.id, skill, date, rating))}
              />
            </Card>
          );
        })}
      {isWide ? <Row wrap>{others}</Row> : <ChipStrip>{others}</ChipStrip>}
    </>
  );
}

export const FocusRatings = memo(function FocusRatings({ plan }: { plan: Plan }): ReactNode {
  const { uid } = useWorkspace();
  const season = seasonToRateIn(plan, useTable('seasons'));
  const whyNot =
    plan.ownerId === uid
      ? 'Ratings are kept by season. Put this plan in one to rate its skills.'
      : "Only the season's owner can rate its skills.";
  return (
    <Section title="Focus skills">
      {season?.ownerId === uid ? <SeasonRatings plan={plan} season={season} /> : <Banner message={whyNot} />}
    </Section>
  );
});
