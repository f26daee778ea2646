import type { Model } from '@/backend/ai/model';

export const standInModel: Model = { complete: async () => null };
