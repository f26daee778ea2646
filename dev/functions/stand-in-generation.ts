import type { GenerationData } from '@/backend/ai/generation-question';
import { standInDrill } from '@/dev/functions/stand-in-drills';
import type { Brief } from '@/types/ai';
import type { GenerationAnswer } from '@/types/ai-answers';
import { buildDraft } from '@/utils/builder/build-draft';
import { surfaceOf } from '@/utils/sport';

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

/** Its own drills are about getting past a defender, which suits neither every sport nor every focus. */
function isBetterReused({ request, library }: GenerationData): boolean {
  const coversFocus = library.some(({ tags }) => tags.some((tag) => request.tags.includes(tag)));
  return coversFocus || ['volleyball', 'tennis', 'baseball'].includes(surfaceOf(request.sport));
}

export function standInGeneration(data: GenerationData): GenerationAnswer {
  const { request, library, season } = data;
  const title = `${request.ageGroup} ${request.sport} practice`;
  const kinds = request.scope === 'plan' ? (['warmup', 'drill'] as const) : [request.scope];
  const written = { title, blocks: kinds.map((kind) => writtenBlock(kind, request)) };
  if (request.scope !== 'plan' && !isBetterReused(data)) return written;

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
  return written;
}
