import type { Coach } from '@/types/records';

/** A coach who gave no name goes by the first part of their address. */
export function coachName({ displayName, email }: Pick<Coach, 'displayName' | 'email'>): string {
  return displayName.trim() || email.split('@')[0] || 'Coach';
}
