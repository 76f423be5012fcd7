import { findAction } from '@/domain/dayPlan/actionSelection';
import { createActiveWorkout } from '@/domain/training/activeWorkout';
import { buildCheckIn, getDate, MONDAY } from '@test/builders';
import { createOnboardedServices } from '@test/testServices';

import { loadSessionOverview } from '../training/trainOverview';
import { startWorkout } from '../training/workout';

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

it('answers late hunger with a snack every evening for a week', async () => {
  const services = await createOnboardedServices();

  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    services.setDateAndTime(getDate(dayIndex), '21:30');
    await saveCheckIn(services, { ...HUNGRY_CHECK_IN, date: getDate(dayIndex) });

    expect(findAction(await loadPriorityId(services)).occasion).toBe('snack');
  }
});

it('answers late hunger with a snack after another priority was completed', async () => {
  const services = await createOnboardedServices();
  await setCompletion(services, { date: MONDAY, actionId: await loadPriorityId(services), isDone: true });
  services.setDateAndTime(MONDAY, '21:30');

  await saveCheckIn(services, HUNGRY_CHECK_IN);

  expect(findAction(await loadPriorityId(services)).occasion).toBe('snack');
});

it('keeps a workout in progress as the priority after a check-in at bedtime', async () => {
  const services = await createOnboardedServices();
  const { usualSession } = await loadSessionOverview(services);
  await startWorkout(services, createActiveWorkout(usualSession, { date: MONDAY, sessionIndex: 0, isTravel: false }));
  services.setDateAndTime(MONDAY, '22:05');

  await saveCheckIn(services, { ...buildCheckIn(), date: MONDAY });

  expect(await loadPriorityId(services)).toBe('workout');
});

it('keeps the planningTime when the clock has moved back into the previous plan day', async () => {
  const services = await createOnboardedServices();
  services.setDateAndTime(getDate(-1), '23:00');

  await saveCheckIn(services, { ...buildCheckIn(), date: MONDAY });

  expect((await loadTodayOverview(services)).dayPlan.planningTime).toBe('08:00');
});
