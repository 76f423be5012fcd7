import { NotOnboardedError } from '@/domain/notOnboardedError';
import type { Plan } from '@/types/plan';

import type { Transaction } from './database';
import { defineSelect, selectFirstRow } from './queryHelpers';
import { plans } from './schema';

const selectPlans = defineSelect((tx) => tx.select().from(plans));

export async function getPlan(tx: Transaction): Promise<Plan> {
  const plan = await selectFirstRow(selectPlans(tx));
  if (!plan) throw new NotOnboardedError('plans');
  return plan;
}

export async function upsertPlan(tx: Transaction, plan: Plan): Promise<void> {
  await tx.insert(plans).values(plan).onConflictDoUpdate({ target: plans.id, set: plan });
}
