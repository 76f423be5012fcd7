import { insertRows } from '@/db/queryHelpers';
import { weightEntries } from '@/db/schema';
import { computeAxisBounds } from '@/domain/trend/weightChart';
import { buildCheckIn, getDate, MONDAY } from '@test/builders';
import { createOnboardedServices } from '@test/testServices';

import { saveCheckIn } from '../today/saveCheckIn';

import { loadWeightChart, loadWeightEntryPage } from './progressOverview';
import { refreshTrend } from './refreshTrend';

const TEN_YEARS_OF_ENTRIES = Array.from({ length: 3650 }, (_, index) => [-1 - index, 71 + index / 400]);

async function createServicesWithEntries(entries) {
  const services = await createOnboardedServices({ startWeightKg: 71 });
  const rows = entries.map(([dayIndex, weightKg]) => ({ date: getDate(dayIndex), weightKg, createdAt: '' }));
  await services.database.runTransaction(async (tx) => {
    await insertRows(tx, weightEntries, rows);
    await refreshTrend(tx, getDate(-4000));
  });
  return services;
}

it('fits the month’s axis to the month’s values after 110 kg two years ago', async () => {
  const services = await createServicesWithEntries([
    [-730, 110],
    [-10, 70],
    [-5, 70.5],
  ]);

  const { rows } = await loadWeightChart(services, 'fourWeeks');

  const values = rows.flatMap((row) => [row.weightKg, row.trendKg]).filter((value) => value !== null);
  expect(computeAxisBounds(values)).toEqual([69, 72]);
});

it('bounds the chart’s point count for ten years of daily entries', async () => {
  const { rows } = await loadWeightChart(await createServicesWithEntries(TEN_YEARS_OF_ENTRIES), 'all');

  expect(rows.length).toBeLessThan(100);
  expect(rows.at(-1)).toMatchObject({ date: MONDAY, weightKg: 71 });
});

it('loads ten years of entries one page at a time', async () => {
  const entries = await loadWeightEntryPage(await createServicesWithEntries(TEN_YEARS_OF_ENTRIES), 30);

  expect([entries.length, entries[0].date]).toEqual([30, getDate(-30)]);
});

it('marks flagged period days when cycle context is on', async () => {
  const services = await createOnboardedServices({ cycleEnabled: true });

  await saveCheckIn(services, { ...buildCheckIn({ period: true }), date: MONDAY });

  expect((await loadWeightChart(services, 'fourWeeks')).periods).toEqual([{ startDate: MONDAY, endDate: MONDAY }]);
});
