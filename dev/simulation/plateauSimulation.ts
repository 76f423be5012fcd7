import { isPlateau } from '@/domain/stages/plateau';
import { ADAPTATION_DAYS } from '@/domain/stages/transitions';
import { computeWeightTrend } from '@/domain/trend/weightTrend';
import { listDates, shiftDate } from '@/utils/localDate';

const START_DATE = '2027-01-04';
const START_WEIGHT_KG = 80;
const SCALE_NOISE_KG = 0.5;
const ACTIVE_LOSS_DAYS = 16 * 7;
const RANDOM_MODULUS = 2_147_483_647;
const RANDOM_MULTIPLIER = 48_271;

/** Returns a generator of standard normal values: the Box-Muller transform of a Park-Miller sequence. */
function createNormalGenerator(seed: number): () => number {
  let state = seed;
  function generateUniform(): number {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return state / RANDOM_MODULUS;
  }
  return () => Math.sqrt(-2 * Math.log(generateUniform())) * Math.cos(2 * Math.PI * generateUniform());
}

/** Simulates userCount daily weighers. Returns, for each who enters plateau review, that day of active loss. */
export function simulatePlateauDays(weeklyLossKg: number, userCount: number, seed: number): number[] {
  const generateNormal = createNormalGenerator(seed);
  const activeLossStart = shiftDate(START_DATE, ADAPTATION_DAYS);
  const dates = listDates({ startDate: START_DATE, endDate: shiftDate(activeLossStart, ACTIVE_LOSS_DAYS) });

  function findPlateauIndex(): number {
    const points = computeWeightTrend(
      dates.map((date, dayIndex) => ({
        date,
        weightKg: START_WEIGHT_KG - (weeklyLossKg * dayIndex) / 7 + SCALE_NOISE_KG * generateNormal(),
      })),
    );
    return points.findIndex((_point, dayIndex) => isPlateau(points.slice(0, dayIndex + 1), activeLossStart));
  }

  return Array.from({ length: userCount }, findPlateauIndex)
    .filter((dayIndex) => dayIndex !== -1)
    .map((dayIndex) => dayIndex - ADAPTATION_DAYS);
}
