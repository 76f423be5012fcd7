import type { LocalDate } from '@/types/calendar';
import type { SleepSchedule } from '@/types/profile';
import { getCyclicElement } from '@/utils/collections';
import { shiftDate } from '@/utils/localDate';

import type { Scenario, ScenarioDay } from './scenario';

const CYCLE_LENGTH_DAYS = 28;
const SCALE_NOISE_KG = [0, 0.3, -0.2, 0.1, -0.4, 0.2, 0.4, -0.1, -0.3, 0.2, 0, -0.2, 0.3];

export const SAMPLE_SLEEP_SCHEDULE: SleepSchedule = { wakeTime: '07:00', bedTime: '22:30' };

export interface SampleHistory {
  label: string;
  dayCount: number;
  goalWeightKg: number;
  /** Days without an open before the end date. */
  inactiveDayCount?: number;
  getWeightKg: (dayIndex: number) => number;
}

function isPeriodDay(dayIndex: number): boolean {
  const cycleDayIndex = dayIndex % CYCLE_LENGTH_DAYS;
  return cycleDayIndex >= 11 && cycleDayIndex < 15;
}

function createNoisyLoss(dailyLossKg: number): SampleHistory['getWeightKg'] {
  return (dayIndex) =>
    82 - dailyLossKg * dayIndex + getCyclicElement(SCALE_NOISE_KG, dayIndex) + (isPeriodDay(dayIndex) ? 0.5 : 0);
}

export const SAMPLE_HISTORIES = {
  adaptation: { label: 'Adaptation', dayCount: 9, goalWeightKg: 70, getWeightKg: createNoisyLoss(0.03) },
  activeLoss: { label: 'Active loss', dayCount: 50, goalWeightKg: 70, getWeightKg: createNoisyLoss(0.06) },
  plateauReview: {
    label: 'Plateau review',
    dayCount: 36,
    goalWeightKg: 70,
    getWeightKg: (dayIndex) => 82 + getCyclicElement(SCALE_NOISE_KG, dayIndex) / 2,
  },
  maintenance: { label: 'Maintenance', dayCount: 50, goalWeightKg: 79, getWeightKg: createNoisyLoss(0.06) },
  rapidLoss: { label: 'Rapid loss', dayCount: 40, goalWeightKg: 60, getWeightKg: createNoisyLoss(0.26) },
  restart: {
    label: 'Ten days away',
    dayCount: 20,
    goalWeightKg: 70,
    inactiveDayCount: 10,
    getWeightKg: createNoisyLoss(0.05),
  },
  oneMonth: { label: 'One month', dayCount: 30, goalWeightKg: 60, getWeightKg: createNoisyLoss(0.05) },
  tenYears: {
    label: 'Ten years (slow)',
    dayCount: 3650,
    goalWeightKg: 55,
    getWeightKg: (dayIndex) => createNoisyLoss(0.004)(dayIndex) - 2 * Math.sin(dayIndex / 90),
  },
} satisfies Record<string, SampleHistory>;

function buildSampleDay(sample: SampleHistory, startDate: LocalDate, dayIndex: number): ScenarioDay {
  return {
    date: shiftDate(startDate, dayIndex),
    weightKg: Number(sample.getWeightKg(dayIndex).toFixed(1)),
    checkIn: {
      hunger: getCyclicElement([3, 2, 4, 3, 3, 4, 2, 3], dayIndex),
      energy: getCyclicElement([3, 4, 3, 4, 2, 3, 5, 3, 4], dayIndex),
      sleepQuality: getCyclicElement([4, 3, 3, 2, 4], dayIndex),
      sleepHours: getCyclicElement([7.5, 7, 8, 6.5, 7, 5.5, 7.5, 8, 7, 7.5, 6.5], dayIndex),
      schedule: dayIndex % 10 === 6 ? 'busy' : 'normal',
      period: isPeriodDay(dayIndex),
    },
    completePriority: dayIndex % 6 !== 4,
  };
}

/** Builds a history that leads up to endDate, on which the check-in and the priority are still to do. */
export function buildSampleScenario(sample: SampleHistory, endDate: LocalDate, premium: boolean): Scenario {
  const lastOpenOffset = sample.inactiveDayCount === undefined ? 0 : sample.inactiveDayCount + 1;
  const startDate = shiftDate(endDate, 1 - sample.dayCount - lastOpenOffset);
  const days = Array.from({ length: sample.dayCount }, (_, dayIndex) => buildSampleDay(sample, startDate, dayIndex));
  return {
    premium,
    profile: {
      units: 'kg',
      heightCm: 166,
      startWeightKg: 82,
      goalWeightKg: sample.goalWeightKg,
      ...SAMPLE_SLEEP_SCHEDULE,
      trainingDaysPerWeek: 3,
      equipment: ['dumbbells'],
      floorWork: false,
      cycleEnabled: true,
      lastPeriodStart: null,
      cycleLengthDays: CYCLE_LENGTH_DAYS,
      bodyPatterns: ['eveningHunger'],
    },
    days: days.map((day) => (day.date === endDate ? { date: day.date, weightKg: day.weightKg } : day)),
  };
}
