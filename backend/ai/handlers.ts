import type { Handlers } from '@/backend/context';
import type { aiCallables } from '@/types/callables/ai';

export const aiHandlers: Handlers<typeof aiCallables> = {};
