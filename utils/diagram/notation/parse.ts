import { LIMITS } from '@/constants/limits';
import type { Court, Step } from '@/types/drill';
import { nextStep } from '@/utils/diagram/next-step';
import { playOut } from '@/utils/diagram/moves';
import { kindOfVerb, readAction, verbOf } from '@/utils/diagram/notation/actions';
import type { Draft } from '@/utils/diagram/notation/draft';
import { readPlacing, readQueue, readRemoval, tidyHeldBalls } from '@/utils/diagram/notation/placing';
import { NotationError, Words } from '@/utils/diagram/notation/words';
import { spotsOf } from '@/utils/diagram/spots';
import { lineKindsOf } from '@/utils/diagram/vocabulary';
import { keyedInOrder } from '@/utils/edits/ordered-items';

const MAX_CHARACTERS = 50_000;
const STEP_HEADING = /^(step|next)\b(?: \d+[:.](?!\d)|:)?(.*)$/i;

function startDraft(court: Court, caption: string, previous?: Draft): Draft {
  if (caption.length > LIMITS.titleLength)
    throw new NotationError(`a caption can be at most ${LIMITS.titleLength} characters`);
  return {
    court,
    caption,
    spots: spotsOf(court),
    objects: previous ? nextStep(court, previous).objects : [],
    holders: previous ? playOut(court, previous).holders : new Map(),
    lines: [],
    reached: new Map(),
  };
}

function readStatement(draft: Draft, words: Words): void {
  const { surface } = draft.court;
  const first = words.take('a statement');
  const kind = kindOfVerb(surface, words.next);
  if (kind) return readAction(draft, first, kind, words);

  const isPlacing = first === 'queue' || first === 'remove' || /^(at$|with$|")/.test(words.next ?? '');
  if (!isPlacing)
    words.fail(
      `"at" or a verb (${lineKindsOf(surface)
        .map((each) => verbOf(surface, each))
        .join(', ')})`,
    );
  if (draft.lines.length > 0)
    throw new NotationError("place and remove objects before the step's first action");
  if (first === 'queue') return readQueue(draft, words);
  if (first === 'remove') return readRemoval(draft, words);
  readPlacing(draft, first, words);
}

function readLine(court: Court, drafts: Draft[], line: string): void {
  const draft = drafts.at(-1);
  const [, heading, caption = ''] = STEP_HEADING.exec(line) ?? [];
  if (heading) {
    if (drafts.length === LIMITS.stepsPerDrill)
      throw new NotationError(`a drill has at most ${LIMITS.stepsPerDrill} steps`);
    if (draft) tidyHeldBalls(draft);
    drafts.push(startDraft(court, caption.trim(), heading.toLowerCase() === 'next' ? draft : undefined));
    return;
  }
  if (!draft) throw new NotationError('a diagram begins with "step" and a caption');
  const words = new Words(line);
  readStatement(draft, words);
  if (words.next) words.fail('the end of the line');
}

/** Valid steps in order, with the same ids for the same text. Throws a NotationError that names the line. */
export function parseDiagram(court: Court, text: string): Step[] {
  if (text.length > MAX_CHARACTERS)
    throw new NotationError(`A diagram can be at most ${MAX_CHARACTERS} characters.`);
  const drafts: Draft[] = [];
  for (const [index, written] of text.trim().split('\n').entries()) {
    const line = written.trim();
    try {
      if (line && !line.startsWith('#')) readLine(court, drafts, line);
    } catch (error) {
      if (!(error instanceof NotationError)) throw error;
      throw new NotationError(`Line ${index + 1} (${line.slice(0, LIMITS.titleLength)}): ${error.message}.`);
    }
  }
  const last = drafts.at(-1);
  if (!last) throw new NotationError('The diagram has no steps.');
  tidyHeldBalls(last);
  const steps = drafts.map(({ objects, lines, caption }, index) => ({
    id: `step${index + 1}`,
    objects,
    lines,
    caption,
  }));
  return Object.values(keyedInOrder(steps));
}
