import type { Contracts } from '@/types/callables/contract';

export const accountCallables = {} satisfies Contracts;
