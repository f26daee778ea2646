import type { Contracts } from '@/types/callables/contract';

export const aiCallables = {} satisfies Contracts;
