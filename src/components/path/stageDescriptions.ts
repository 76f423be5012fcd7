import { getMaintenanceRange } from '@/domain/stages/maintenance';
import type { Plan } from '@/types/plan';
import type { Profile } from '@/types/profile';
import { formatWeight, formatWeightValue } from '@/utils/units';

export function describeMaintenanceRange({ goalWeightKg, heightCm, units }: Profile): string {
  const { lowerKg, upperKg } = getMaintenanceRange(goalWeightKg, heightCm);
  return `${formatWeightValue(lowerKg, units)} to ${formatWeight(upperKg, units)}`;
}

export function describeTarget(plan: Plan, profile: Profile): { title: string; caption: string } {
  if (plan.stage === 'maintenance') {
    return { title: describeMaintenanceRange(profile), caption: 'A range to live in, with room to move' };
  }
  return {
    title: `About ${formatWeight(plan.weeklyTargetKg, profile.units)} a week`,
    caption: 'A guide, not a deadline',
  };
}
