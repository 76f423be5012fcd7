import { computeWeeklyTargetKg, lowerWeeklyLossRate } from './weeklyTarget';

it('caps the target at 1 kg', () => {
  expect(computeWeeklyTargetKg(0.0075, 160)).toBe(1);
});

it.each([
  [0.005, 0.004],
  [0.003, 0.0025],
  [0.0025, 0.0025],
])('lowers a rate of %d to %d', (weeklyLossRate, expectedRate) => {
  expect(lowerWeeklyLossRate(weeklyLossRate)).toBe(expectedRate);
});
