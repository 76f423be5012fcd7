import { getAnalysisCount, incrementAnalysisCount } from '@/db/analysisCountRepository';
import { countRemainingAnalyses } from '@/domain/access';

import type { CoreServices, Services } from '../interfaces';
import type { MealAnalysisReply } from '../interfaces/mealClient';
import { runWithPlan } from '../plan/advancePlan';

interface AnalysisRequest {
  photoUri: string;
  signal: AbortSignal;
}

/** Returns null when analyses are unlimited. */
export function loadRemainingAnalysisCount(services: CoreServices): Promise<number | null> {
  return runWithPlan(services, async (tx, { plan, access }) =>
    countRemainingAnalyses(await getAnalysisCount(tx, plan.currentDate), access),
  );
}

/** Only a reply with a suggestion counts towards the daily limit. */
export async function analyzeMeal(
  services: Services,
  { photoUri, signal }: AnalysisRequest,
): Promise<MealAnalysisReply> {
  if ((await loadRemainingAnalysisCount(services)) === 0)
    throw new Error('The daily limit of meal analyses is reached');
  const reply = await services.mealClient.analyzePhoto(photoUri, signal);
  if ('suggestion' in reply)
    await runWithPlan(services, (tx, { plan }) => incrementAnalysisCount(tx, plan.currentDate));
  return reply;
}
