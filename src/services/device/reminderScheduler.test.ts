import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  AndroidImportance: { HIGH: 6 },
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const REMINDER = { title: 'Evenday', body: 'Time to wind down', destination: 'windDown', kind: 'bedtime' };

beforeEach(() => jest.clearAllMocks());

it('passes a daily trigger at 22:00 for an every-day reminder', async () => {
  await createReminderScheduler().schedule({
    ...REMINDER,
    triggers: [{ notificationId: 'id:daily', time: '22:00', weekday: null }],
  });

  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: 'id:daily',
        content: { title: 'Evenday', body: 'Time to wind down', sound: true, data: { destination: 'windDown' } },
        trigger: { type: 'daily', hour: 22, minute: 0, channelId: 'bedtime' },
      },
    ],
  ]);
});

it.each([
  ['Sunday', 1, 7],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])('passes %s as a weekly trigger with weekday %d', async (_name, expectedWeekday, weekday) => {
  await createReminderScheduler().schedule({
    ...REMINDER,
    triggers: [{ notificationId: 'id', time: '07:05', weekday }],
  });

  expect(Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.trigger)).toEqual([
    { type: 'weekly', weekday: expectedWeekday, hour: 7, minute: 5, channelId: 'bedtime' },
  ]);
});

it('creates the channels for the permission prompt on Android only', async () => {
  await createReminderScheduler().requestPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['daily', 'bedtime'] : []);
});

it('shows a notification that fires in the foreground', async () => {
  createReminderScheduler();

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('delivers and clears the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { destination: 'checkIn' } } } },
  });

  createReminderScheduler().addTapListener(listener);

  expect(listener).toHaveBeenCalledWith('checkIn');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
