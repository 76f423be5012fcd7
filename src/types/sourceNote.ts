export const SOURCE_TOPICS = [
  'rateOfLoss',
  'selfWeighing',
  'protein',
  'fibre',
  'vegetables',
  'sleep',
  'strength',
  'walking',
  'cycleWater',
  'cycleExercise',
  'perimenopause',
  'plateaus',
  'maintenance',
  'habits',
  'ifThenPlans',
  'relaxation',
  'noise',
  'safeGoals',
] as const;
export type SourceTopic = (typeof SOURCE_TOPICS)[number];

export type SourceSubject = 'weight' | 'meals' | 'movement' | 'sleep' | 'cycle' | 'habits';

export type EvidenceStrength = 'good' | 'moderate' | 'limited' | 'weak';

export interface SourceNote {
  id: SourceTopic;
  /** The note's title. */
  topic: string;
  subject: SourceSubject;
  evidenceStrength: EvidenceStrength;
  /** The conclusion, in one plain sentence. */
  takeaway: string;
  /** Markdown with three `##` sections: what was found, how strong it is, and how Evenday uses it. */
  summary: string;
  /** Markdown with one paragraph per source. */
  citation: string;
}
