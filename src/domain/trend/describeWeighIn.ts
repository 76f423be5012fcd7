import type { Stage } from '@/types/plan';
import type { WeightUnit } from '@/types/profile';
import type { DatedWeight, TrendPoint } from '@/types/weight';
import { formatWeight } from '@/utils/units';

import { computeFourWeekTrend, findCurrentPoint, LEVEL_BAND_KG } from './trendDirection';

const ORDINARY_FLUCTUATION_KG = 1.5;

interface WeighInContext {
  entry: DatedWeight;
  /** The trend including entry. */
  points: readonly TrendPoint[];
  stage: Stage;
  units: WeightUnit;
  isWaterRetentionLikely: boolean;
}

/** Returns one sentence that puts a saved weight in context. */
export function describeWeighIn({ entry, points, stage, units, isWaterRetentionLikely }: WeighInContext): string {
  if (points.at(-1)?.date !== entry.date) return 'Saved, and your trend now includes that day.';

  const previousPoint = findCurrentPoint(points.slice(0, -1), entry.date);
  if (!previousPoint) return 'Saved as a fresh starting point, and your trend builds from here.';

  const riseKg = entry.weightKg - previousPoint.weightKg;
  const hasRisen = riseKg >= LEVEL_BAND_KG;
  if (hasRisen && isWaterRetentionLikely) return 'A rise around your period is likely water, and it usually passes.';

  const fourWeekTrend = computeFourWeekTrend(points, entry.date);
  if (fourWeekTrend && fourWeekTrend.changeKg <= -LEVEL_BAND_KG && stage !== 'maintenance') {
    const direction = `trend is down ${formatWeight(-fourWeekTrend.changeKg, units)} over four weeks.`;
    return hasRisen ? `Single days move up and down, and your ${direction}` : `Saved, and your ${direction}`;
  }
  if (Math.abs(riseKg) > ORDINARY_FLUCTUATION_KG) return 'One reading moves your trend only part of the way.';
  if (hasRisen) return 'A change of this size is an ordinary fluctuation, so the trend is the one to watch.';
  if (fourWeekTrend?.direction === 'level') return 'Saved, and your trend has held steady over four weeks.';
  return 'Saved, and each entry makes your trend a little clearer.';
}
