import { vi } from 'vitest';
import { joinTabs } from '@/lib/sync/tabs';
import { openWorkspace } from '@/lib/sync/workspace';
import { memoryServer } from '@/test/fakes/memory-server';
import { memoryStore } from '@/test/fakes/memory-store';
import { blocksOf, make } from '@/test/support/records';

export const pass = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);

export const STAFF = {
  id: 'staff',
  name: 'Staff',
  ownerId: 'head',
  memberIds: ['head', 'assistant'],
  memberNames: {},
};

/** A head coach who shares the plan `plan`, of three blocks, with an assistant. */
export async function newClub() {
  const server = memoryServer();
  server.put('coachGroups/staff', STAFF);
  const changes = [
    make('coaches', 'head'),
    make('plans', 'plan', { groupId: 'staff', blocks: blocksOf({}, {}, {}) }),
  ];
  await server.commit('head', [{ id: 'first', ownerId: 'head', changes }]);
  return server;
}

export async function newDevice(server, uid) {
  const device = {
    store: memoryStore(),
    network: { mode: 'up', reads: 0 },
    state: () => device.workspace.state.getState(),
    plan: () => device.state().tables.plans.get('plan'),
    save: (change, ownerId) => device.workspace.save([change].flat(), ownerId),
    setNetwork(mode) {
      device.network.mode = mode;
      server.notify();
    },
    async restart() {
      device.workspace?.close();
      await pass(0);
      device.workspace = await openWorkspace(
        uid,
        device.store,
        server.connect(uid, device.network),
        joinTabs(uid),
      );
      await device.workspace.loaded;
    },
  };
  await device.restart();
  await pass(1000);
  return device;
}
