import { act, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { readUserData } from '@/db/userDataRepository';
import { createAudioService } from '@/services/device/audioService';
import { replacePriorityAction } from '@/services/today/priorityChoices';
import { saveCheckIn } from '@/services/today/saveCheckIn';
import { loadTodayOverview } from '@/services/today/todayOverview';
import { buildCheckIn, getDate, MONDAY } from '@test/builders';
import {
  flushUpdates,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderApp,
  selectTab,
  setAppState,
} from '@test/renderApp';
import { createOnboardedServices } from '@test/testServices';
import { replacePriorityUntil } from '@test/userFlows';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    currentStatus: { playing: true },
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

const PLAYING_STATUS = { isLoaded: true, playing: true };
const PAUSED_STATUS = { isLoaded: true, playing: false };

/** Starts rain at 08:00 with a 15-minute timer, on the real audio service. */
async function startRain() {
  const services = { ...(await createOnboardedServices()), audio: createAudioService() };
  await renderApp(services, '/rest');
  await pressControl('radio', '15 min');
  await pressButton('Play Rain');
  const player = createAudioPlayer.mock.results.at(-1).value;

  // No fake timer advances here, which is how a locked Android phone behaves.
  function emitStatusAt(time, status = PLAYING_STATUS) {
    services.setDateAndTime(MONDAY, time);
    Object.assign(player, { currentStatus: status, paused: !status.playing });
    act(() => player.addListener.mock.lastCall[1](status));
  }
  return { services, player, emitStatusAt };
}

it('acceptance check 11: rain continues on a locked phone and stops at 15 minutes, on status events alone', async () => {
  const { player, emitStatusAt } = await startRain();
  await setAppState('background');

  emitStatusAt('08:14:59.500');
  expect(player.pause).not.toHaveBeenCalled();

  emitStatusAt('08:15:00.500');
  expect(player.pause).toHaveBeenCalled();
});

it('loops in the background with lock-screen controls', async () => {
  const { player } = await startRain();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Rain', artist: 'Evenday' },
    expect.anything(),
  );
  expect(player.loop).toBe(true);
});

it('fades before the deadline', async () => {
  const { player, emitStatusAt } = await startRain();

  emitStatusAt('08:14:50');

  expect(player.volume).toBe(0.25);
});

it('shows a pause from the lock screen or a call', async () => {
  const { emitStatusAt } = await startRain();

  emitStatusAt('08:01', PAUSED_STATUS);

  expect(screen.getByText('Paused')).toBeVisible();
});

it('ends paused playback whose deadline passed in the background', async () => {
  const { services, emitStatusAt } = await startRain();
  emitStatusAt('08:01', PAUSED_STATUS);

  services.setDateAndTime(MONDAY, '09:00');
  await setAppState('active');

  expect(screen.getByText('Sleep sounds')).toBeVisible();
});

it('reports a playback error', async () => {
  const { emitStatusAt } = await startRain();

  emitStatusAt('08:01', { error: 'Source error' });

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t play/);
});

it('keeps the running timer when the track changes', async () => {
  const { services } = await startRain();
  services.setDateAndTime(MONDAY, '08:05');

  await pressButton('Play Fan');

  expect(screen.getByText('Fades out in 10:00')).toBeVisible();
});

it('stops from the now-playing bar on another tab', async () => {
  const { player } = await startRain();
  await selectTab('Today');

  await pressButton('Stop sound');

  expect(player.release).toHaveBeenCalled();
});

it('completes Monday’s wind-down when it runs from 23:57 to past midnight', async () => {
  const services = await createOnboardedServices();
  await saveCheckIn(services, { ...buildCheckIn({ energy: 1 }), date: MONDAY });
  services.setDateAndTime(MONDAY, '23:57');
  await renderApp(services);
  await replacePriorityUntil('Start wind-down');
  await pressButton('Start wind-down');

  services.setDateAndTime(getDate(1), '00:06');
  await flushUpdates(200);
  await pressButton('Finish in silence');

  expect(screen.getByText('Monday, 4 January')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Priority done' })).toBeChecked();
});

it('stays on its step while a wind-down is paused', async () => {
  const services = await createOnboardedServices();
  await renderApp(services, '/wind-down/headToToe');
  await pressButton('Next step');
  await pressButton('Pause');

  services.setDateAndTime(MONDAY, '09:00');
  await flushUpdates(200);

  expect(screen.getByText(/^2 of/)).toBeVisible();
});

it('plays the tone only once it is switched on', async () => {
  const services = await createOnboardedServices();
  await renderApp(services, '/wind-down/headToToe');
  await pressButton('Next step');

  await pressButton('Add a soft tone to each step');
  await pressButton('Next step');

  expect(services.audio.playTone).toHaveBeenCalledTimes(2);
});

it('opens a wind-down from a bedtime notification that launches the app', async () => {
  const services = await createOnboardedServices();
  services.reminderScheduler.tapNotification('windDown');

  await renderApp(services);

  expect(await screen.findByRole('heading', { name: 'Slow breathing' })).toBeVisible();
});

it('starts a new wind-down from a bedtime notification when the previous night’s is still open', async () => {
  const services = await createOnboardedServices();
  await renderApp(services, '/wind-down/today');
  services.setDateAndTime(getDate(1), '22:00');
  await screen.findByText('Rest well');

  act(() => services.reminderScheduler.tapNotification('windDown'));

  expect(await screen.findByRole('button', { name: 'Next step' })).toBeVisible();
});

async function planGuidedWindDown(services, date) {
  await saveCheckIn(services, { ...buildCheckIn({ energy: 1 }), date });
  for (;;) {
    const { priorityId, priorityDetails } = (await loadTodayOverview(services)).dayPlan;
    if (priorityDetails.windDownId) return;
    await replacePriorityAction(services, { date, actionId: priorityId });
  }
}

it('completes the new day’s wind-down from a notification when the previous night’s is still open', async () => {
  const services = await createOnboardedServices();
  await renderApp(services, '/wind-down/today');
  services.setDateAndTime(getDate(1), '21:00');
  await screen.findByText('Rest well');
  await planGuidedWindDown(services, getDate(1));
  act(() => services.reminderScheduler.tapNotification('windDown'));
  await screen.findByRole('button', { name: 'Next step' });

  services.setDateAndTime(getDate(1), '21:30');
  await screen.findByText('Rest well');
  await flushUpdates();

  const { completions } = await services.database.runTransaction(readUserData);
  expect(completions).toMatchObject([{ date: getDate(1) }]);
});

it('opens one wind-down on a double tap', async () => {
  await renderApp(await createOnboardedServices(), '/rest');

  await pressButtonTwice(/^Slow breathing/);

  expect(screen.getAllByLabelText('Next step', { includeHiddenElements: true })).toHaveLength(1);
});
