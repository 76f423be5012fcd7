import type { components } from '@/types/api.generated';

export type MealSuggestion = components['schemas']['MealSuggestionDto'];
export type MealAnalysisReply = MealSuggestion | components['schemas']['NoFoodDto'];

export interface MealClient {
  /** Rejects on a timeout, an error status, a malformed reply or an abort. */
  analyzePhoto(photoUri: string, signal: AbortSignal): Promise<MealAnalysisReply>;
}
