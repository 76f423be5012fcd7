import * as fc from 'fast-check';

import { SCHEDULES } from '@/types/checkIn';
import { shiftTime } from '@/utils/localTime';

export const PROPERTY_SEED = 20270104;

const ratingArbitrary = fc.integer({ min: 1, max: 5 });

export const timeArbitrary = fc.integer({ min: 0, max: 95 }).map((quarterHour) => shiftTime('00:00', quarterHour * 15));

export const checkInArbitrary = fc.record({
  hunger: ratingArbitrary,
  energy: ratingArbitrary,
  sleepQuality: ratingArbitrary,
  sleepHours: fc.integer({ min: 0, max: 32 }).map((halfHours) => halfHours / 2),
  schedule: fc.constantFrom(...SCHEDULES),
  period: fc.boolean(),
});
