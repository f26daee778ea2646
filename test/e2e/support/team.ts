import { make } from '@/test/support/records';

/** The group "Varsity" of three athletes, and a fourth who is in no group. */
export const varsity = () => [
  make('athletes', 'maya', { name: 'Maya Chen', jersey: '7', position: 'Guard' }),
  make('athletes', 'zoe', { name: 'Zoe Okafor', jersey: '12' }),
  make('athletes', 'ines', { name: 'Inés Duarte', jersey: '' }),
  make('athletes', 'noor', { name: 'Noor Haddad', jersey: '3' }),
  make('rosterGroups', 'varsity', { athleteIds: ['maya', 'zoe', 'ines'] }),
];

export const checkbox = (scope, name) => scope.getByRole('checkbox', { name });

/** The three large numbers, named as in "1 in, 0 out, 2 unknown". */
export const headcount = (scope, name) => scope.getByRole('status', { name, exact: true });

export const answer = (coach, planId, athleteId, state) =>
  coach.call('correctAttendance', { ownerId: coach.uid, planId, athleteId, state });
