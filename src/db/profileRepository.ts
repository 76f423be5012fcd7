import { NotOnboardedError } from '@/domain/notOnboardedError';
import type { Profile } from '@/types/profile';

import type { Transaction } from './database';
import { defineSelect, selectFirstRow } from './queryHelpers';
import { profiles } from './schema';

const selectProfiles = defineSelect((tx) => tx.select().from(profiles));

export function findProfile(tx: Transaction): Promise<Profile | null> {
  return selectFirstRow(selectProfiles(tx));
}

export async function getProfile(tx: Transaction): Promise<Profile> {
  const profile = await findProfile(tx);
  if (!profile) throw new NotOnboardedError('profiles');
  return profile;
}

export async function upsertProfile(tx: Transaction, profile: Profile): Promise<void> {
  await tx.insert(profiles).values(profile).onConflictDoUpdate({ target: profiles.id, set: profile });
}
