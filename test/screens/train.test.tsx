import { act, screen } from '@testing-library/react-native';

import { EXERCISES } from '@/constants/exercises';
import { updateProfile } from '@/services/profile/updateProfile';
import { saveCheckIn } from '@/services/today/saveCheckIn';
import { loadWorkoutLogPage } from '@/services/training/trainOverview';
import { navigateToTab } from '@/utils/navigation';
import { buildCheckIn, buildProfileAnswers, getDate, MONDAY } from '@test/builders';
import { flushUpdates, pressButton, pressControl, relaunchApp, renderApp, setAppState } from '@test/renderApp';
import { createOnboardedServices } from '@test/testServices';

function listVisibleExercises() {
  return EXERCISES.filter((exercise) => screen.queryAllByText(exercise.name).length > 0);
}

async function beginSession(options = {}) {
  const services = await createOnboardedServices({ premium: true, ...options });
  await renderApp(services);
  await pressButton('Start session');
  await pressButton('Begin');
  return services;
}

async function completeSets(setCount) {
  for (let setIndex = 0; setIndex < setCount; setIndex += 1) {
    await pressButton('Finish set');
    await pressButton('Skip rest');
  }
}

it('acceptance check 5: without equipment or floor work, a session and its swaps need neither', async () => {
  await renderApp(await createOnboardedServices({ premium: true, equipment: [], floorWork: false }), '/train');

  await pressButton('Start session');
  const sessionExercises = listVisibleExercises();
  await pressButton('Begin');
  await pressButton('Swap');
  const swapExercises = listVisibleExercises();

  expect(sessionExercises).toHaveLength(5);
  expect(swapExercises.length).toBeGreaterThan(1);
  for (const exercise of [...sessionExercises, ...swapExercises])
    expect(exercise).toMatchObject({ equipment: [], floor: false });
});

it('shows 15 s of a 60 s rest after locking at 10 s and unlocking at 45 s', async () => {
  const services = await beginSession();
  await pressButton('Finish set');
  services.setDateAndTime(MONDAY, '08:00:10');
  await setAppState('background');

  services.setDateAndTime(MONDAY, '08:00:45');
  await setAppState('active');
  await flushUpdates();

  expect(screen.getByText('0:15')).toBeVisible();
});

it('shows the next set when the rest has elapsed', async () => {
  const services = await beginSession();
  await pressButton('Finish set');

  services.setDateAndTime(MONDAY, '08:01');
  await flushUpdates(250);

  expect(screen.getByRole('button', { name: 'Finish set' })).toBeVisible();
});

it('restores two sets and a swap after the app is killed', async () => {
  const services = await beginSession();
  await completeSets(2);
  await pressButton('Swap');
  await pressButton(/^Counter press-up/);

  await relaunchApp(services, '/train');

  expect(screen.getByText(/^2 sets so far/)).toBeVisible();
  await pressButton('Carry on');
  expect(screen.getByRole('heading', { name: 'Counter press-up' })).toBeVisible();
});

it('logs the sets before and after a swap under their own exercises', async () => {
  const services = await beginSession();
  await completeSets(1);
  await pressButton('Swap');
  await pressButton(/^Counter mini squat/);
  await pressButton('Increase reps');
  await completeSets(1);

  await pressButton('Finish early');

  expect(await loadWorkoutLogPage(services, 0)).toMatchObject([
    {
      completed: false,
      exercises: [
        { exerciseId: 'chair-squat', sets: 1, reps: [8], swappedFrom: null },
        { exerciseId: 'counter-mini-squat', sets: 1, reps: [9], swappedFrom: 'chair-squat' },
      ],
    },
  ]);
});

it('completes Today’s priority after the last set', async () => {
  await beginSession();
  await completeSets(9);

  await pressButton('Finish set');
  await pressButton('Done');

  expect(screen.getByRole('checkbox', { name: 'Priority done' })).toBeChecked();
});

it('logs nothing for a session without a set', async () => {
  const services = await beginSession();

  await pressButton('Finish early');

  expect(await loadWorkoutLogPage(services, 0)).toEqual([]);
});

it('drops equipment that was removed during an interrupted session', async () => {
  const services = await beginSession({ equipment: ['dumbbells'] });

  await updateProfile(services, { answers: buildProfileAnswers({ equipment: [] }), isGoalSaved: false });
  await relaunchApp(services, '/workout/player');

  expect(listVisibleExercises()).toMatchObject([{ equipment: [] }]);
});

it('logs a session that was abandoned days ago, and offers the current one', async () => {
  const services = await beginSession();
  await completeSets(1);

  services.setDateAndTime(getDate(9));
  await relaunchApp(services, '/train');

  expect(screen.getByRole('button', { name: 'Start session' })).toBeVisible();
  expect(await loadWorkoutLogPage(services, 0)).toMatchObject([{ date: MONDAY, completed: false }]);
});

it('returns from Today to the session in progress when that is another day’s', async () => {
  await renderApp(await createOnboardedServices({ premium: true, trainingWeekdays: [1, 5] }), '/workout/1');
  await pressButton('Begin');
  act(() => navigateToTab('/'));

  await pressButton('Carry on');

  expect(await screen.findByRole('button', { name: 'Finish set' })).toBeVisible();
});

it('logs an abandoned session on a later open of Today', async () => {
  const services = await beginSession();
  await completeSets(1);
  services.setDateAndTime(getDate(7));

  await relaunchApp(services);

  expect(await loadWorkoutLogPage(services, 0)).toMatchObject([{ date: MONDAY }]);
});

it('keeps the screen awake in the player', async () => {
  const { keepAwake } = await beginSession();

  expect(keepAwake.activate).toHaveBeenCalled();
  expect(keepAwake.deactivate).not.toHaveBeenCalled();
});

it('offers the usual session on a period day', async () => {
  const services = await createOnboardedServices({ cycleEnabled: true });
  await saveCheckIn(services, { ...buildCheckIn({ period: true }), date: MONDAY });
  await renderApp(services, '/workout/today');
  await screen.findByText('90 s rests');

  await pressControl('switch', 'Fitted to today');

  expect(screen.getByText('60 s rests')).toBeVisible();
});

it('says on a recovery day why Today left strength out', async () => {
  const services = await createOnboardedServices();
  await saveCheckIn(services, { ...buildCheckIn({ energy: 1 }), date: MONDAY });

  await renderApp(services, '/train');

  expect(screen.getByText(/Your energy is low, so today’s plan leaves strength out/)).toBeVisible();
});

async function beginSecondSession() {
  const services = await beginSession({ trainingWeekdays: [1, 5] });
  await completeSets(1);
  await relaunchApp(services, '/workout/1');
  await pressButton('Begin');
  return services;
}

it('keeps the session in progress when starting another is not confirmed', async () => {
  const services = await beginSecondSession();

  await pressButton('Not now');

  expect(await loadWorkoutLogPage(services, 0)).toEqual([]);
});

it('logs the session in progress when starting another is confirmed', async () => {
  const services = await beginSecondSession();

  await pressButton('End it and begin');

  expect(await loadWorkoutLogPage(services, 0)).toMatchObject([{ sessionIndex: 0 }]);
});

it('does not log a session with skipped exercises as completed', async () => {
  const services = await beginSession();
  await completeSets(2);

  for (let skipCount = 0; skipCount < 4; skipCount += 1) await pressButton('Skip this exercise');

  expect(await loadWorkoutLogPage(services, 0)).toMatchObject([{ completed: false }]);
});

it('records a hold that is stopped early, and keeps the target of the next set', async () => {
  const services = await beginSession();
  for (let skipCount = 0; skipCount < 4; skipCount += 1) await pressButton('Skip this exercise');
  await pressButton('Swap');
  await pressButton(/^Counter plank/);
  await pressButton('Time it for me');
  services.setDateAndTime(MONDAY, '08:00:12');
  await flushUpdates(500);

  await pressButton(/Stop$/);
  await pressButton('Skip rest');
  await pressButton('Finish set');

  expect(await loadWorkoutLogPage(services, 0)).toMatchObject([{ exercises: [{ reps: [12, 20] }] }]);
});

it('says that the session has ended when the player was left open for days', async () => {
  const services = await beginSession();
  await setAppState('background');
  services.setDateAndTime(getDate(3));

  await setAppState('active');

  expect(await screen.findByText('That session has ended')).toBeVisible();
});
