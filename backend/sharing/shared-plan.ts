import type { Firestore } from 'firebase-admin/firestore';
import { readRecord, readRecords } from '@/backend/records';
import { readRosters } from '@/backend/sharing/rosters';
import type { Plan } from '@/types/records';
import type { SharedPlan } from '@/types/share-public';
import { linkedDrillIds } from '@/utils/plan/blocks';
import { publicPlan } from '@/utils/share/public-plan';

/** Links are followed only among the records of the plan's owner. */
export async function readSharedPlan(db: Firestore, plan: Plan): Promise<SharedPlan> {
  const [location, drills, rosters] = await Promise.all([
    readRecord(db, plan.ownerId, 'locations', plan.locationId),
    readRecords(db, plan.ownerId, 'drills', linkedDrillIds(plan)),
    readRosters(db, plan.ownerId, [plan]),
  ]);
  return publicPlan(plan, { location, drills, athletes: rosters.of(plan) });
}
