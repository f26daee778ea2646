import { useState } from 'react';
import { useAiRequest } from '@/hooks/ai/use-ai-request';
import { useReadMaterial } from '@/hooks/ai/use-read-material';
import { useWorkspaceState } from '@/hooks/use-workspace';
import type { Brief, Draft, DraftSource, Material, Occasion } from '@/types/ai';
import { buildDraft } from '@/utils/builder/build-draft';
import type { CallError } from '@/utils/call-error';

const NO_STARTERS =
  "The starter drills haven't been downloaded yet. Connect once, and they stay on this device.";

interface Drafting {
  readonly draft: Draft | null;
  readonly isWaiting: boolean;
  readonly error: CallError | null;
  /** What the library is short of. */
  readonly lack: string | null;
  make(source: DraftSource): void;
  change(draft: Draft): void;
  /** Drops the draft, the wait or the failure. */
  reset(): void;
  readMaterial(): Material;
}

export function useDrafting(brief: Brief, occasion: Occasion): Drafting {
  const request = useAiRequest('generateContent');
  const readMaterial = useReadMaterial();
  const hasStarters = useWorkspaceState((state) => state.starterDrills !== undefined);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [lack, setLack] = useState<string | null>(null);

  function reset(): void {
    request.cancel();
    setDraft(null);
    setLack(null);
  }

  function make(source: DraftSource): void {
    reset();
    if (source === 'ai') return request.send({ ...brief, ...occasion }, setDraft);
    const turnedDown = draft?.blocks.map(({ drill }) => drill.id);
    const built = buildDraft(brief, { ...readMaterial(occasion, brief), turnedDown }, Math.random);
    if ('draft' in built) setDraft(built.draft);
    else setLack(hasStarters ? built.lack : NO_STARTERS);
  }

  return {
    draft,
    lack,
    isWaiting: request.isPending,
    error: request.error,
    make,
    change: setDraft,
    reset,
    readMaterial: () => readMaterial(occasion, brief),
  };
}
