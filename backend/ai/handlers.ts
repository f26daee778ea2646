import { analysisQuestion } from '@/backend/ai/analysis-question';
import { askModel } from '@/backend/ai/ask-model';
import { feedbackQuestion } from '@/backend/ai/feedback-question';
import { generationQuestion } from '@/backend/ai/generation-question';
import { readDaysToCompetition, readMaterial } from '@/backend/ai/read-material';
import type { Handlers } from '@/backend/context';
import { mayRead } from '@/backend/groups/membership';
import { readRecord, readRecords } from '@/backend/records';
import { refuse } from '@/backend/refuse';
import type { aiCallables } from '@/types/callables/ai';
import { hasSomethingToReview } from '@/utils/ai/drill-content';
import { linkedDrillIds } from '@/utils/plan/blocks';
import { localDate } from '@/utils/wall-clock';

const gone = (subject: string): string => `This ${subject} has been deleted or isn't shared with you.`;

export const aiHandlers: Handlers<typeof aiCallables> = {
  generateContent({ ownerId, groupId, seasonId, date, ...brief }, context) {
    const occasion = {
      ownerId: ownerId ?? context.uid,
      groupId: groupId ?? null,
      seasonId: seasonId ?? null,
      date: date ?? localDate(context.clock()),
    };
    return askModel(context, occasion.ownerId, async () => {
      if (!(await mayRead(context, occasion))) refuse('denied', gone('coach group'));
      return generationQuestion(brief, await readMaterial(context, occasion, brief));
    });
  },

  analyzePlan({ ownerId, planId }, context) {
    return askModel(context, ownerId, async () => {
      const plan = await readRecord(context.db, ownerId, 'plans', planId);
      if (!plan || !(await mayRead(context, plan))) refuse('denied', gone('plan'));
      if (Object.keys(plan.blocks).length === 0) refuse('invalid', 'Add a block before analyzing the plan.');
      const [linked, daysToCompetition] = await Promise.all([
        readRecords(context.db, ownerId, 'drills', linkedDrillIds(plan)),
        readDaysToCompetition(context, plan),
      ]);
      const drills = new Map(linked.map((drill) => [drill.id, drill]));
      return analysisQuestion({ plan, drills, daysToCompetition }, context.clock);
    });
  },

  drillFeedback({ ownerId, drillId }, context) {
    return askModel(context, ownerId, async () => {
      const drill = await readRecord(context.db, ownerId, 'drills', drillId);
      if (!drill || !(await mayRead(context, drill))) refuse('denied', gone('drill'));
      if (!hasSomethingToReview(drill))
        refuse('invalid', 'Describe or draw the drill before asking for feedback.');
      return feedbackQuestion(drill);
    });
  },
};
