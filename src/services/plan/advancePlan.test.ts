import { buildDays, buildProfileAnswers, buildScenario, getDate } from '@test/builders';
import { createServicesWithHistory } from '@test/testServices';

import { replayInMemory } from '../../../dev/replay/replayInMemory';
import { updateProfile } from '../profile/updateProfile';
import { loadTodayOverview } from '../today/todayOverview';

const GOAL_REACHED_WEIGHTS_KG = [63.6, 63.3, 63, 62.8, 62.7, 62.6, 63.8, 64.2];

function buildWeightScenario(weightsKg) {
  const days = buildDays(weightsKg.length, (dayIndex) => ({ weightKg: weightsKg[dayIndex] }));
  return buildScenario(days, { startWeightKg: weightsKg[0] });
}

function listStageStarts(replayedDays) {
  return replayedDays
    .filter((day, index) => day.stage !== replayedDays[index - 1]?.stage)
    .map((day) => [day.date, day.stage]);
}

it('moves a level weight through adaptation, active loss and repeated plateau reviews', async () => {
  const replayedDays = await replayInMemory(buildWeightScenario(Array(64).fill(80)));

  expect(listStageStarts(replayedDays)).toEqual([
    ['2027-01-04', 'adaptation'],
    ['2027-01-18', 'activeLoss'],
    ['2027-02-08', 'plateauReview'],
    ['2027-02-15', 'activeLoss'],
    ['2027-03-08', 'plateauReview'],
  ]);
});

it.each([
  [0.32, true],
  [0.4, false],
])('sets a target of %d kg after the first plateau review when premium is %s', async (expectedTargetKg, premium) => {
  const replayedDays = await replayInMemory({ ...buildWeightScenario(Array(43).fill(80)), premium });

  expect(replayedDays.at(-1).weeklyTargetKg).toBe(expectedTargetKg);
});

it('defers the target of active loss to the day after a restart', async () => {
  const replayedDays = await replayInMemory(
    buildScenario([...buildDays(13), { date: getDate(16) }, { date: getDate(17) }]),
  );

  expect(replayedDays.slice(-2)).toMatchObject([
    { stage: 'activeLoss', isRestart: true, weeklyTargetKg: 0.2 },
    { stage: 'activeLoss', isRestart: false, weeklyTargetKg: 0.4 },
  ]);
});

it('does not start maintenance after one mistyped entry near the goal', async () => {
  const replayedDays = await replayInMemory(buildWeightScenario([65, 65, 55, 65]));

  expect(listStageStarts(replayedDays)).toEqual([['2027-01-04', 'adaptation']]);
});

it('starts maintenance within 1 kg of the goal and stays in it after a regain', async () => {
  const replayedDays = await replayInMemory(buildWeightScenario(GOAL_REACHED_WEIGHTS_KG));

  expect(listStageStarts(replayedDays)).toEqual([
    ['2027-01-04', 'adaptation'],
    ['2027-01-09', 'maintenance'],
  ]);
});

it.each([
  ['activeLoss', 62, true],
  ['maintenance', 63, true],
  ['maintenance', 62, false],
])(
  'from maintenance at 63.4 kg, gives %s for a goal of %d kg when isGoalSaved is %s',
  async (expectedStage, goalWeightKg, isGoalSaved) => {
    const services = await createServicesWithHistory(buildWeightScenario(GOAL_REACHED_WEIGHTS_KG));

    await updateProfile(services, { answers: buildProfileAnswers({ goalWeightKg }), isGoalSaved });

    expect((await loadTodayOverview(services)).plan.stage).toBe(expectedStage);
  },
);
