import type { Handlers } from '@/backend/context';
import type { accountCallables } from '@/types/callables/account';

export const accountHandlers: Handlers<typeof accountCallables> = {};
