import type { Endpoint, Handlers } from '@/backend/context';
import { calendarEndpoint, viewerEndpoint } from '@/backend/sharing/endpoints';
import { familyHandlers } from '@/backend/sharing/family-handlers';
import { createShareCode, revokeShareCode } from '@/backend/sharing/share-codes';
import { createTeamLink, revokeTeamLink } from '@/backend/sharing/team-links';
import type { sharingCallables } from '@/types/callables/sharing';

export const sharingHandlers: Handlers<typeof sharingCallables> = {
  createShareCode,
  revokeShareCode,
  createTeamLink,
  revokeTeamLink,
  ...familyHandlers,
};

export const sharingEndpoints: Record<string, Endpoint> = {
  viewer: viewerEndpoint,
  teamCalendar: calendarEndpoint,
};
