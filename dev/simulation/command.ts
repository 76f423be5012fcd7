import { simulatePlateauDays } from './plateauSimulation';

const USER_COUNT = 2000;
const SEED = 20270104;

console.table(
  [0.4, 0.2, 0].map((weeklyLossKg) => {
    const plateauDays = simulatePlateauDays(weeklyLossKg, USER_COUNT, SEED).sort((first, second) => first - second);
    return {
      weeklyLossKg,
      plateauPct: (100 * plateauDays.length) / USER_COUNT,
      medianDay: plateauDays[Math.floor(plateauDays.length / 2)],
    };
  }),
);
