import type { Stage } from '@/types/plan';

export const POST_ADAPTATION_STAGES: readonly Stage[] = ['activeLoss', 'plateauReview', 'maintenance'];

export const ACTIVE_LOSS_STAGES: readonly Stage[] = ['activeLoss', 'plateauReview'];
