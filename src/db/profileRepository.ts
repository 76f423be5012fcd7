import type { Profile } from '@/types/profile';

import type { Transaction } from './database';
import { selectFirstRow } from './queryHelpers';
import { profiles } from './schema';

export function findProfile(tx: Transaction): Promise<Profile | null> {
  return selectFirstRow(tx.select().from(profiles));
}

export async function getProfile(tx: Transaction): Promise<Profile> {
  const profile = await findProfile(tx);
  if (!profile) throw new Error('The profiles table is empty; onboarding has not been completed');
  return profile;
}

export async function upsertProfile(tx: Transaction, profile: Profile): Promise<void> {
  await tx.insert(profiles).values(profile).onConflictDoUpdate({ target: profiles.id, set: profile });
}
