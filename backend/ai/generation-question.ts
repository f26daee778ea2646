import { GROUND_RULES, type Question } from '@/backend/ai/model';
import { diagramInstructions, readNewDrill } from '@/backend/ai/new-drill';
import { shortlist, shortlistEntry, type ShortlistEntry } from '@/backend/ai/shortlist';
import type { Brief, Draft, DraftBlock, LibraryDrill, Material, Scope, SeasonContext } from '@/types/ai';
import { type GenerationAnswer, generationAnswerSchema } from '@/types/ai-answers';
import { fittedTo, minutesToFill } from '@/utils/ai/draft-edits';
import { ageAdvice } from '@/utils/analysis/age-guideline';
import { newId } from '@/utils/ids';

export interface GenerationData {
  readonly request: Brief;
  readonly ageAdvice: string[];
  readonly season: SeasonContext | null;
  readonly recentDrills: string[];
  readonly library: ShortlistEntry[];
}

const single = (what: string): string =>
  `Write ${what} for the team in "request", as exactly one block with a newDrill. The coach already has the drills in "library", so make it unlike them.`;

const TASKS: Record<Scope, string> = {
  plan: `Plan one practice for the team in "request", with minutes that add up to request.minutes.
Start with a warmup, build each skill from unopposed to opposed, test it in a game, and end with a cooldown when there are 30 minutes or more. Never put three blocks of intensity 3 in a row.
Reuse drills from "library" by their id, each once and near its usual minutes, preferring the coach's own and those not used recently. Write a newDrill only where the library has nothing for a need, and at most two: the coach is waiting.`,
  warmup: single('one warmup that rises from easy movement to the pace of the sport'),
  drill: single('one drill with many repetitions and little waiting'),
};

const instructionsFor = ({ scope, sport }: Brief): string => `You are an experienced youth sports coach.
${TASKS[scope]}
Cover request.tags first. Then serve "season", if given: the focus of the day, the lowest-rated skills (rated 1 to 5), the open objectives and the phase. Keep it light when daysToCompetition is 1.
Suit the age group and "ageAdvice", and keep all of request.playerCount players active. Intensity is 1 for easy, 2 for medium and 3 for hard. Tag a new drill with the request's tags that it trains.

${diagramInstructions(sport)}

${GROUND_RULES}`;

function readDraft(answer: GenerationAnswer, brief: Brief, offered: Map<string, LibraryDrill>): Draft {
  if (brief.scope !== 'plan' && answer.blocks.length > 1)
    throw new Error('The model gave several blocks for one drill.');
  const fitted = fittedTo(answer.blocks, minutesToFill(brief));
  if (!fitted) throw new Error(`${answer.blocks.length} blocks can't be fitted to ${brief.minutes} minutes.`);
  const blocks = fitted.map(({ drillId, newDrill, minutes, reason }): DraftBlock => {
    const drill = newDrill ? readNewDrill(newDrill, minutes, brief) : offered.get(drillId ?? '');
    if (!drill) throw new Error('The model named a drill that it was not offered.');
    return { id: newId(), drill, isNew: newDrill !== null, minutes, reason };
  });
  return { title: answer.title, blocks };
}

export function generationQuestion(brief: Brief, material: Material): Question<GenerationAnswer, Draft> {
  const offered = shortlist(brief, material);
  const data: GenerationData = {
    request: { ...brief, minutes: minutesToFill(brief) },
    ageAdvice: ageAdvice(brief),
    season: material.season,
    recentDrills: material.library
      .filter(({ id }) => material.recentDrillIds.includes(id))
      .map(({ name }) => name),
    library: Array.from(offered, ([id, drill]) => shortlistEntry(id, drill, material)),
  };
  return {
    task: 'generate',
    instructions: instructionsFor(brief),
    data,
    schema: generationAnswerSchema,
    read: (answer) => readDraft(answer, brief, offered),
  };
}
