import type { SharedPlan, TeamSchedule } from '@/types/share-public';
import type { CallError } from '@/utils/call-error';
import type { SendAnswer } from '@/utils/share/family';
import { call } from '@/viewer/call';

export interface Outcome<Data> {
  readonly data?: Data;
  readonly error?: CallError;
}

export interface Source<Data> {
  /** Already under way. */
  readonly first: Promise<Outcome<Data>>;
  load(): Promise<Outcome<Data>>;
  readonly send: SendAnswer;
}

export type Route =
  | { readonly page: 'code' }
  | { readonly page: 'plan'; readonly source: Source<SharedPlan>; readonly token?: string }
  | { readonly page: 'team'; readonly source: Source<TeamSchedule>; readonly token: string };

function start<Data>(request: () => Promise<Data>, send: SendAnswer): Source<Data> {
  const load = (): Promise<Outcome<Data>> =>
    request().then(
      (data) => ({ data }),
      (error: CallError) => ({ error }),
    );
  return { first: load(), load, send };
}

/** Reads `/s`, `/s/CODE`, `/t/TOKEN` or `/t/TOKEN/PLAN`, and starts to load what it names. */
export function openRoute(path: string): Route {
  const [section, secret, planId] = path.split('/').filter(Boolean);
  if (!secret) return { page: 'code' };
  if (section === 's') {
    const code = secret;
    const send: SendAnswer = ({ athleteId, state }) => call('setAttendance', { code, athleteId, state });
    return { page: 'plan', source: start(() => call('getSharedPlan', { code }), send) };
  }
  const token = secret;
  const send: SendAnswer = (answer) => call('setTeamAttendance', { token, ...answer });
  return planId
    ? { page: 'plan', token, source: start(() => call('getTeamPlan', { token, planId }), send) }
    : { page: 'team', token, source: start(() => call('getTeamSchedule', { token }), send) };
}
