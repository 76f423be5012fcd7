import { findProfile } from '@/db/profileRepository';
import type { Profile } from '@/types/profile';

import type { CoreServices } from '../interfaces';

/** Returns null before onboarding. */
export function loadProfile({ database }: CoreServices): Promise<Profile | null> {
  return database.runTransaction(findProfile);
}
