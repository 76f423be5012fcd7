import { findAction } from '@/domain/dayPlan/actionSelection';
import { buildCheckIn, getDate, MONDAY } from '@test/builders';
import { createOnboardedServices } from '@test/testServices';

import { setCompletion } from './completions';
import { replacePriorityAction } from './priorityChoices';
import { saveCheckIn } from './saveCheckIn';
import { loadTodayOverview } from './todayOverview';

const HUNGRY_CHECK_IN = { ...buildCheckIn({ hunger: 5 }), date: MONDAY };
const EVENING_OCCASION_PATTERN = /^(dinner|anyMeal|snack|beforeBed|anyTime)$/;

async function loadPriorityId(services) {
  return (await loadTodayOverview(services)).dayPlan.priorityId;
}

it('plans no morning or lunch priority on days that are first opened in the evening', async () => {
  const services = await createOnboardedServices({ trainingWeekdays: [1] });
  const priorityIds = [];

  for (let dayIndex = 1; dayIndex <= 12; dayIndex += 1) {
    services.setDateAndTime(getDate(dayIndex), '18:00');
    priorityIds.push(await loadPriorityId(services));
  }

  const occasions = priorityIds.flatMap((id) => findAction(id)?.occasion ?? []);
  expect(occasions.filter((occasion) => !EVENING_OCCASION_PATTERN.test(occasion))).toEqual([]);
});

it('replaces a priority in the evening with actions that are still possible', async () => {
  const services = await createOnboardedServices();
  await saveCheckIn(services, HUNGRY_CHECK_IN);
  services.setDateAndTime(MONDAY, '18:00');

  for (let pressCount = 0; pressCount < 4; pressCount += 1) {
    await replacePriorityAction(services, { date: MONDAY, actionId: await loadPriorityId(services) });

    expect(findAction(await loadPriorityId(services)).occasion).toMatch(EVENING_OCCASION_PATTERN);
  }
});

it('answers hunger in a late check-in with a snack', async () => {
  const services = await createOnboardedServices();
  services.setDateAndTime(MONDAY, '21:30');

  await saveCheckIn(services, HUNGRY_CHECK_IN);

  expect(findAction(await loadPriorityId(services)).occasion).toBe('snack');
});

it('keeps a completed priority when the check-in is saved again later', async () => {
  const services = await createOnboardedServices();
  await saveCheckIn(services, HUNGRY_CHECK_IN);
  const priorityId = await loadPriorityId(services);
  await setCompletion(services, { date: MONDAY, actionId: priorityId, isDone: true });
  services.setDateAndTime(MONDAY, '21:30');

  await saveCheckIn(services, HUNGRY_CHECK_IN);

  expect(await loadPriorityId(services)).toBe(priorityId);
});
