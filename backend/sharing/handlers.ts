import type { Endpoint, Handlers } from '@/backend/context';
import type { sharingCallables } from '@/types/callables/sharing';

export const sharingHandlers: Handlers<typeof sharingCallables> = {};

export const sharingEndpoints: Record<string, Endpoint> = {};
