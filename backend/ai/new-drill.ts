import { COURT_SPOTS } from '@/constants/courts/spots';
import type { Brief } from '@/types/ai';
import type { NewDrillAnswer } from '@/types/ai-answers';
import { CONTENT_SCHEMAS, type StarterDrill } from '@/types/content';
import type { Court, Step } from '@/types/drill';
import { notationGuide } from '@/utils/diagram/notation/guide';
import { parseDiagram } from '@/utils/diagram/notation/parse';
import { NotationError } from '@/utils/diagram/notation/words';
import { separateObjects } from '@/utils/diagram/separate-objects';
import { spotsOf } from '@/utils/diagram/spots';
import { keyedInOrder } from '@/utils/edits/ordered-items';
import { newId } from '@/utils/ids';
import { sportName, surfaceOf } from '@/utils/sport';

function courtOf(area: NewDrillAnswer['area'], sport: string): Court {
  return area === 'grid' ? { surface: 'grid', view: 'half' } : { surface: surfaceOf(sport), view: area };
}

export function diagramInstructions(sport: string): string {
  const spots = (area: NewDrillAnswer['area']): string =>
    [...spotsOf(courtOf(area, sport)).keys()].join(', ');
  return `A new drill's diagram shows one group running it, in two or three steps. This is the notation for the area "half":
${notationGuide(courtOf('half', sport))}

The area "full" is the whole surface, with these spots: ${spots('full')}.
The area "grid" is a space marked out with cones, where the verbs are run, dribble, pass and shoot. ${COURT_SPOTS.grid.layout} Its spots: ${spots('grid')}.`;
}

/** A slip in the notation costs the drill its picture, not the coach the whole practice. */
function stepsOf(court: Court, diagram: string): Omit<Step, 'order'>[] {
  try {
    return parseDiagram(court, diagram).map((step) => separateObjects(court, step));
  } catch (error) {
    if (!(error instanceof NotationError)) throw error;
    return [{ id: newId(), caption: '', objects: [], lines: [] }];
  }
}

export function readNewDrill(
  { area, diagram, ...written }: NewDrillAnswer,
  minutes: number,
  { scope, sport }: Brief,
): StarterDrill {
  const court = courtOf(area, sport);
  return CONTENT_SCHEMAS.starterDrills.parse({
    ...written,
    id: newId(),
    minutes,
    kind: scope === 'warmup' ? scope : written.kind,
    tags: [...new Set(written.tags.map((tag) => tag.toLowerCase()))],
    sport: sportName(sport),
    court,
    steps: keyedInOrder(stepsOf(court, diagram)),
    ages: null,
    players: null,
    feedback: [],
    groupId: null,
    starterId: null,
  } satisfies StarterDrill);
}
