import { getAnalysisCount, incrementAnalysisCount } from '@/db/analysisCountRepository';
import { countRemainingAnalyses } from '@/domain/access';

import type { CoreServices, Services } from '../interfaces';
import type { MealAnalysisReply } from '../interfaces/mealClient';
import { runWithPlan } from '../plan/advancePlan';
import { completePlannedAction } from '../today/completions';

interface AnalysisRequest {
  photoUri: string;
  signal: AbortSignal;
  /** The action on Today that opened the flow. */
  actionId: string | undefined;
}

/** Returns null when analyses are unlimited. */
export function loadRemainingAnalysisCount(services: CoreServices): Promise<number | null> {
  return runWithPlan(services, async (tx, { plan, access }) =>
    countRemainingAnalyses(await getAnalysisCount(tx, plan.currentDate), access),
  );
}

/** Only a reply with a suggestion counts towards the daily limit and completes the action. */
export async function analyzeMeal(
  services: Services,
  { photoUri, signal, actionId }: AnalysisRequest,
): Promise<MealAnalysisReply> {
  if ((await loadRemainingAnalysisCount(services)) === 0)
    throw new Error('The daily limit of meal analyses is reached');
  const reply = await services.mealClient.analyzePhoto(photoUri, signal);
  if ('noFood' in reply) return reply;

  await runWithPlan(services, async (tx, { plan }) => {
    await incrementAnalysisCount(tx, plan.currentDate);
    if (actionId !== undefined) await completePlannedAction(tx, { date: plan.currentDate, actionId });
  });
  return reply;
}
