import { addYears } from 'date-fns/addYears';

import { getPlanDate } from '@/domain/planDate';
import { eraseAllData } from '@/services/data/eraseAllData';

import { devServices } from '../devServices';
import { useDevSettings } from '../devSettings';
import { replayScenario } from '../replay/replayScenario';
import { buildSampleScenario, SAMPLE_SLEEP_SCHEDULE, type SampleHistory } from '../replay/sampleHistories';

const MS_PER_HOUR = 3_600_000;

export function advanceClock(hourCount: number): void {
  useDevSettings.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + hourCount * MS_PER_HOUR }));
}

export function setSubscription(isActive: boolean): void {
  const subscriptionExpiresAt = isActive ? addYears(devServices.clock.getNow(), 1).toISOString() : null;
  useDevSettings.setState({ subscriptionExpiresAt });
}

export async function loadSampleHistory(sample: SampleHistory): Promise<void> {
  const planDate = getPlanDate(devServices.clock.getNow(), SAMPLE_SLEEP_SCHEDULE);
  const isPremium = useDevSettings.getState().subscriptionExpiresAt !== null;
  await eraseAllData(devServices);
  await replayScenario(buildSampleScenario(sample, planDate, isPremium), devServices);
}
