import type { Plan } from '@/types/plan';

import type { Transaction } from './database';
import { selectFirstRow } from './queryHelpers';
import { plans } from './schema';

export async function getPlan(tx: Transaction): Promise<Plan> {
  const plan = await selectFirstRow(tx.select().from(plans));
  if (!plan) throw new Error('The plans table is empty; onboarding has not been completed');
  return plan;
}

export async function upsertPlan(tx: Transaction, plan: Plan): Promise<void> {
  await tx.insert(plans).values(plan).onConflictDoUpdate({ target: plans.id, set: plan });
}
