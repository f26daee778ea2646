import { type ReactNode, useState } from 'react';
import { SPORT_GLYPHS } from '@/components/account/sport-glyphs';
import { WizardOptions } from '@/components/account/WizardOptions';
import { WizardPage } from '@/components/account/WizardPage';
import { Button, IconButton } from '@/components/ui/Button';
import { optionsOf } from '@/components/ui/options';
import { TextField } from '@/components/ui/TextField';
import { AGE_GROUPS, type AgeGroup, SPORTS } from '@/constants/sports';
import { useSignOut } from '@/hooks/account/use-account-actions';
import { useHardwareBack } from '@/hooks/account/use-hardware-back';
import { useLogin } from '@/hooks/account/use-login';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { sportSchema, titleSchema } from '@/types/fields';
import { createRecord } from '@/utils/edits/changes';
import { sportName } from '@/utils/sport';

/** Null stands for a sport that the coach types. */
const SPORT_OPTIONS = [
  ...SPORTS.map(({ name, surface }) => ({ value: name, label: name, glyph: SPORT_GLYPHS[surface] })),
  { value: null, label: 'Another sport', glyph: SPORT_GLYPHS.grid },
];

const STEPS = [
  { topic: 'sport', question: 'Your sport?', reason: 'It sets your court and your starter drills.' },
  {
    topic: 'age',
    question: 'Which age group?',
    reason: 'Practices are matched to it. Coach several? Pick the main one; any plan can have its own.',
  },
  {
    topic: 'name',
    question: 'What should we call you?',
    reason: 'Only coaches in your groups see your name. You can leave it for later.',
  },
] as const;

export function OnboardingScreen(): ReactNode {
  const { uid } = useWorkspace();
  const { email } = useLogin();
  const save = useSave();
  const signOut = useSignOut();
  const [index, setIndex] = useState(0);
  const [listedSport, setListedSport] = useState<string | null>();
  const [typedSport, setTypedSport] = useState('');
  const [defaultAgeGroup, setAgeGroup] = useState<AgeGroup>();
  const [name, setName] = useState('');
  const goBack = index > 0 ? () => setIndex(index - 1) : undefined;
  useHardwareBack(goBack);

  const { topic, ...wording } = STEPS[index]!;
  const sport = listedSport ?? sportName(typedSport);
  const sportError = sportSchema.safeParse(sport).error?.issues[0]?.message;
  const nameError = titleSchema.safeParse(name).error?.issues[0]?.message;
  const isAnswered = { sport: !sportError, age: Boolean(defaultAgeGroup), name: !nameError }[topic];

  function goOn(): void {
    if (!isAnswered) return;
    if (topic !== 'name' || !defaultAgeGroup) return setIndex(index + 1);
    save(
      createRecord('coaches', uid, {
        email,
        displayName: name.trim(),
        sport,
        defaultAgeGroup,
        createdAt: Date.now(),
      }),
    );
  }

  const back = goBack ? (
    <IconButton label="Back" icon="arrow-left" onPress={goBack} />
  ) : (
    <IconButton label="Sign out" icon="x" onPress={signOut.mutate} />
  );
  const footer = (
    <>
      {topic === 'sport' && listedSport === null && (
        <TextField
          label="Sport name"
          autoFocus
          value={typedSport}
          onChange={setTypedSport}
          error={typedSport ? sportError : undefined}
          onSubmit={goOn}
        />
      )}
      <Button
        label={topic === 'name' ? 'Start coaching' : 'Continue'}
        variant="primary"
        disabled={!isAnswered}
        onPress={goOn}
      />
    </>
  );
  return (
    <WizardPage step={index + 1} stepCount={STEPS.length} {...wording} back={back} footer={footer}>
      {topic === 'sport' && (
        <WizardOptions<string | null>
          label="Sport"
          options={SPORT_OPTIONS}
          columns={2}
          value={listedSport}
          onChange={setListedSport}
        />
      )}
      {topic === 'age' && (
        <WizardOptions
          label="Age group"
          options={optionsOf(AGE_GROUPS)}
          columns={3}
          value={defaultAgeGroup}
          onChange={setAgeGroup}
        />
      )}
      {topic === 'name' && (
        <TextField
          label="Your name"
          placeholder="Optional"
          autoComplete="name"
          autoCapitalize="words"
          value={name}
          onChange={setName}
          error={nameError}
          onSubmit={goOn}
        />
      )}
    </WizardPage>
  );
}
