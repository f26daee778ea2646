import type { GenerationData } from '@/backend/ai/generation-question';
import { standInDrill } from '@/dev/functions/stand-in-drills';
import type { Brief } from '@/types/ai';
import type { GenerationAnswer } from '@/types/ai-answers';
import { buildDraft } from '@/utils/builder/build-draft';

/** Where the shortlist can't fill the time, a shorter plan is built and the server stretches it. */
const SHORTER_TRIES = [120, 90, 60, 30];

function writtenBlock(kind: 'warmup' | 'drill', request: Brief): GenerationAnswer['blocks'][number] {
  return {
    drillId: null,
    newDrill: standInDrill(kind, request),
    minutes: kind === 'warmup' ? 10 : 30,
    reason: `Small groups keep all ${request.playerCount} players moving, with no lines to wait in.`,
  };
}

export function standInGeneration({ request, library, season }: GenerationData): GenerationAnswer {
  const title = `${request.ageGroup} ${request.sport} practice`;
  if (request.scope !== 'plan') return { title, blocks: [writtenBlock(request.scope, request)] };

  const recentDrillIds = library.filter(({ wasUsedRecently }) => wasUsedRecently).map(({ id }) => id);
  for (const minutes of [request.minutes, ...SHORTER_TRIES.filter((shorter) => shorter < request.minutes)]) {
    const built = buildDraft({ ...request, minutes }, { library, season, recentDrillIds }, Math.random);
    if ('lack' in built) continue;
    const blocks = built.draft.blocks.map((block) => ({
      drillId: block.drill.id,
      newDrill: null,
      minutes: block.minutes,
      reason: block.reason,
    }));
    return { title: built.draft.title, blocks };
  }
  return { title, blocks: [writtenBlock('warmup', request), writtenBlock('drill', request)] };
}
