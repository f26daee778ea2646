import { GROUND_RULES, type Question } from '@/backend/ai/model';
import { shortened } from '@/backend/ai/shortlist';
import { type FeedbackAnswer, feedbackAnswerSchema } from '@/types/ai-answers';
import type { DrillFields } from '@/types/drill';
import { describeDiagram } from '@/utils/diagram/describe';
import { inOrder } from '@/utils/edits/ordered-items';

const DIAGRAM_CHARACTERS = 16_000;

export type FeedbackData = Omit<DrillFields, 'groupId' | 'starterId' | 'feedback' | 'court' | 'steps'> & {
  readonly diagram: string;
};

const INSTRUCTIONS = `You are a coach educator reviewing one drill, from its text and from its diagram, which is given in words.
Give three to five suggestions that make it more effective: more repetitions and less waiting, a real decision, a clearer cue, a way to score, an easier or harder version, or safety. Say so where the diagram and the text disagree.
Each suggestion is one or two sentences, particular to this drill, and worded so that it can stand as a coaching point. Don't repeat the coaching points that it has. Intensity is 1 for easy, 2 for medium and 3 for hard; an age of 20 means adults.

${GROUND_RULES}`;

export function feedbackQuestion(drill: DrillFields): Question<FeedbackAnswer, string[]> {
  const { sport, name, description, minutes, equipment, tags, kind, intensity, ages, players } = drill;
  const data: FeedbackData = {
    ...{ sport, name, description, minutes, equipment, tags, kind, intensity, ages, players },
    coachingPoints: drill.coachingPoints.map((point) => shortened(point)),
    diagram: shortened(describeDiagram(drill.court, inOrder(drill.steps)), DIAGRAM_CHARACTERS),
  };
  return {
    task: 'feedback',
    instructions: INSTRUCTIONS,
    data,
    schema: feedbackAnswerSchema,
    read: ({ suggestions }) => [...new Set(suggestions)],
  };
}
