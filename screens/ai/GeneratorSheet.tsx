import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { AllowanceNote } from '@/components/ai/AllowanceNote';
import { BriefFields } from '@/components/ai/BriefFields';
import { RequestFailure } from '@/components/ai/RequestFailure';
import { Waiting } from '@/components/ai/Waiting';
import { Button, IconButton } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { haptics } from '@/components/ui/haptics';
import { linkOptions, type Option } from '@/components/ui/options';
import { Select } from '@/components/ui/Select';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Banner } from '@/components/ui/Status';
import { MESSAGES } from '@/constants/messages';
import { useAiAllowance } from '@/hooks/ai/use-ai-allowance';
import { useDestination } from '@/hooks/ai/use-destination';
import { useDrafting } from '@/hooks/ai/use-drafting';
import { useTable } from '@/hooks/use-records';
import { useIsOnline } from '@/hooks/use-workspace';
import { DraftPreview } from '@/screens/ai/DraftPreview';
import type { Brief, DraftSource, Scope } from '@/types/ai';
import { prefilledBrief } from '@/utils/ai/prefill';
import type { PlanSeed } from '@/utils/plan/new-plan';

const SCOPES: Option<Scope>[] = [
  { value: 'plan', label: 'Practice plan' },
  { value: 'warmup', label: 'Warmup' },
  { value: 'drill', label: 'Drill' },
];
const OFFLINE = { reason: 'offline', message: MESSAGES.offline } as const;

interface Props {
  source: DraftSource;
  seed?: PlanSeed;
  scope?: Scope;
  /** A warmup or drill joins this plan, instead of only the library. */
  intoPlanId?: string;
  onClose: () => void;
}

export function GeneratorSheet({ seed, intoPlanId, onClose, ...initial }: Props): ReactNode {
  const destination = useDestination(seed, intoPlanId);
  const allowance = useAiAllowance();
  const isOnline = useIsOnline();
  const roster = { rosterGroups: useTable('rosterGroups'), athletes: useTable('athletes') };
  const [source, setSource] = useState(initial.source);
  const [scope, setScope] = useState(initial.scope ?? (intoPlanId ? 'drill' : 'plan'));
  // Only what the coach has changed, so that the rest follows the chosen season.
  const [changed, setChanged] = useState<Partial<Brief>>({});
  const [isInvalid, setIsInvalid] = useState(false);
  const brief = { ...prefilledBrief(scope, destination.known, roster), ...changed };
  const { draft, ...drafting } = useDrafting(brief, destination.occasion);

  const subject = scope === 'plan' ? 'practice' : scope;
  const frame = { title: source === 'ai' ? `Generate ${subject}` : 'Build from library', onClose };

  function changeBrief(values: Partial<Brief>): void {
    // Another sport is another team.
    const leavesSeason = values.sport !== undefined && values.sport !== destination.known.sport;
    if (leavesSeason) destination.chooseSeason(null);
    setChanged({ ...changed, ...(leavesSeason && { ageGroup: brief.ageGroup }), ...values });
    drafting.reset();
  }

  function changeScope(next: Scope): void {
    setScope(next);
    changeBrief({ minutes: prefilledBrief(next, destination.known, roster).minutes });
  }

  function make(from: DraftSource): void {
    setSource(from);
    drafting.make(from);
  }

  function accept(): void {
    const saved = draft && destination.accept(draft, brief);
    if (!saved) return;
    haptics.success();
    onClose();
    if (saved.path) router.push(saved.path);
  }

  if (drafting.isWaiting) {
    return (
      <Sheet {...frame} page="waiting">
        <Waiting
          label={`Drafting a ${subject} for ${brief.ageGroup} ${brief.sport}…`}
          onCancel={drafting.reset}
        />
      </Sheet>
    );
  }

  if (draft) {
    const decision = (
      <Row wrap gap="snug">
        <Button label="Discard" onPress={drafting.reset} />
        {source === 'library' && (
          <IconButton label="Build again" icon="shuffle" onPress={() => make(source)} />
        )}
        <Button fill label="Accept" icon="check" variant="primary" onPress={accept} />
      </Row>
    );
    return (
      <Sheet {...frame} page="preview" hasUnsavedInput={source === 'ai'} footer={decision}>
        <DraftPreview
          source={source}
          brief={brief}
          draft={draft}
          readMaterial={drafting.readMaterial}
          onChange={drafting.change}
        />
      </Sheet>
    );
  }

  const failure = drafting.error ?? (isOnline ? null : OFFLINE);
  const footer =
    source === 'ai' ? (
      <>
        {failure ? (
          <RequestFailure error={failure} allowance={allowance} />
        ) : (
          <AllowanceNote {...allowance} />
        )}
        <Row wrap gap="snug">
          {failure && (
            <Button fill label="Build from library" disabled={isInvalid} onPress={() => make('library')} />
          )}
          <Button
            fill
            label="Generate"
            icon="zap"
            variant="primary"
            disabled={isInvalid}
            onPress={() => make('ai')}
          />
        </Row>
      </>
    ) : (
      <>
        {drafting.lack ? <Banner tone="caution" message={drafting.lack} /> : null}
        <Button
          label="Build"
          icon="book-open"
          variant="primary"
          disabled={isInvalid}
          onPress={() => make('library')}
        />
      </>
    );
  return (
    <Sheet {...frame} page="brief" footer={footer}>
      <Segmented
        label="Scope"
        hideLabel
        options={SCOPES.filter(({ value }) => !intoPlanId || value !== 'plan')}
        value={scope}
        onChange={changeScope}
      />
      <BriefFields brief={brief} onChange={changeBrief} onInvalid={setIsInvalid} />
      {destination.seasons.length > 0 && (
        <Select
          label="Season"
          hint="Its objectives and ratings shape the result."
          options={linkOptions('No season', destination.seasons)}
          value={destination.occasion.seasonId}
          onChange={destination.chooseSeason}
        />
      )}
    </Sheet>
  );
}
