import type { Plan, Season } from '@/types/records';
import { joinFacts } from '@/utils/format';
import { slotOf } from '@/utils/season/entries';
import { formatWhen } from '@/utils/season/wording';

// Ready for a team chat. Each link ends its line, so that no app takes punctuation for a part of it.

export function planInvitation(plan: Plan, place: string, code: string, address: string): string {
  const slot = slotOf(plan);
  const asksForAnswer = plan.rosterGroupIds.length > 0 && !plan.cancelled;
  return [
    plan.cancelled ? `Canceled: ${slot.title}` : slot.title,
    joinFacts(formatWhen(slot), place),
    `See the plan${asksForAnswer ? ' and answer IN or OUT' : ''}: ${address}`,
    `No account needed. The code is ${code}.`,
  ].join('\n');
}

export function teamInvitation(season: Season, address: string): string {
  return [
    `${season.name}: one link for the whole season`,
    `See the schedule${season.rosterGroupIds.length > 0 ? ' and answer IN or OUT' : ''}: ${address}`,
    'No account needed. Please keep it within the team.',
  ].join('\n');
}
