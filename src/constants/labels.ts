import type { Stage } from '@/types/plan';
import type { BodyPattern, Equipment } from '@/types/profile';

export const STAGE_LABELS: Record<Stage, string> = {
  adaptation: 'Adaptation',
  activeLoss: 'Active loss',
  plateauReview: 'Plateau review',
  maintenance: 'Maintenance',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  dumbbells: 'Dumbbells',
  bands: 'Resistance bands',
  gym: 'A gym',
};

export const BODY_PATTERN_LABELS: Record<BodyPattern, { name: string; effect: string }> = {
  eveningHunger: { name: 'Evening hunger', effect: 'More ideas for the hours before bed' },
  stressEating: { name: 'Stress eating', effect: 'More pauses and ways to unwind' },
  differentWeekends: { name: 'Different weekends', effect: 'Weekend ideas from Friday to Sunday' },
  cycleBloating: { name: 'Cycle bloating', effect: 'More comfort and gentle movement' },
  nightWaking: { name: 'Night waking', effect: 'More help with settling again' },
  perimenopause: { name: 'Perimenopause', effect: 'More protein and cooler bedtimes' },
  sensitiveKnees: { name: 'Sensitive knees', effect: 'Level walks and knee-friendly exercises' },
};
