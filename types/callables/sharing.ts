import type { Contracts } from '@/types/callables/contract';

export const sharingCallables = {} satisfies Contracts;
