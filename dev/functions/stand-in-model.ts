import type { AnalysisData } from '@/backend/ai/analysis-question';
import type { FeedbackData } from '@/backend/ai/feedback-question';
import type { GenerationData } from '@/backend/ai/generation-question';
import type { Model } from '@/backend/ai/model';
import { standInGeneration } from '@/dev/functions/stand-in-generation';
import { standInAnalysis, standInFeedback } from '@/dev/functions/stand-in-reviews';

/** Answers by rule, from the same data that a model gets, so that the app can be tried without one. */
export const standInModel: Model = {
  async complete({ task, data }) {
    switch (task) {
      case 'generate':
        return standInGeneration(data as GenerationData);
      case 'analyze':
        return standInAnalysis(data as AnalysisData);
      case 'feedback':
        return standInFeedback(data as FeedbackData);
    }
  },
};
