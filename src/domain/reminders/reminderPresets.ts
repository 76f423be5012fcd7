import { ISO_WEEKDAYS, type IsoWeekday, type LocalTime } from '@/types/calendar';
import type { Profile, ProfileAnswers, SleepSchedule } from '@/types/profile';
import type { Reminder, ReminderDraft, ReminderKind } from '@/types/reminder';
import { shiftTime } from '@/utils/localTime';

const BEDTIME_LEAD_MINUTES = 30;
const AFTER_LUNCH_OFFSET_MINUTES = 6 * 60;
const EVERY_DAY: IsoWeekday[] = [...ISO_WEEKDAYS];

export interface ReminderPreset {
  name: string;
  draft: ReminderDraft;
}

function getDefaultBedtimeReminderTime({ bedTime }: SleepSchedule): LocalTime {
  return shiftTime(bedTime, -BEDTIME_LEAD_MINUTES);
}

/** Returns true for a bedtime reminder at its default time, which follows changes of bedTime. */
export function isFollowingBedTime({ kind, time }: ReminderDraft, sleepSchedule: SleepSchedule): boolean {
  return kind === 'bedtime' && time === getDefaultBedtimeReminderTime(sleepSchedule);
}

/** Returns reminder adjusted to a changed profile, where its time or weekdays matched previousProfile. */
export function applyProfileChange(
  reminder: Reminder,
  previousProfile: ProfileAnswers,
  profile: ProfileAnswers,
): Reminder {
  const followsTrainingDays =
    reminder.destination === 'train' && reminder.weekdays.join() === previousProfile.trainingWeekdays.join();
  return {
    ...reminder,
    time: isFollowingBedTime(reminder, previousProfile) ? getDefaultBedtimeReminderTime(profile) : reminder.time,
    weekdays: followsTrainingDays ? profile.trainingWeekdays : reminder.weekdays,
    notificationIds: [],
  };
}

export function createReminderDraft(id: string, kind: ReminderKind, sleepSchedule: SleepSchedule): ReminderDraft {
  const draft = { id, kind, weekdays: EVERY_DAY, label: '' };
  return kind === 'bedtime'
    ? { ...draft, time: getDefaultBedtimeReminderTime(sleepSchedule), destination: 'windDown' }
    : { ...draft, time: shiftTime(sleepSchedule.wakeTime, 60), destination: 'today' };
}

export function createBedtimePresetDraft(sleepSchedule: SleepSchedule): ReminderDraft {
  return createReminderDraft('preset-bedtime', 'bedtime', sleepSchedule);
}

/** Each preset has a fixed id, so adding it twice stores one reminder. */
export function listReminderPresets(profile: Profile): ReminderPreset[] {
  function createDailyDraft(id: string, minutesAfterWaking: number, fields: Partial<ReminderDraft>): ReminderDraft {
    return {
      ...createReminderDraft(id, 'daily', profile),
      time: shiftTime(profile.wakeTime, minutesAfterWaking),
      ...fields,
    };
  }

  return [
    { name: 'Morning check-in', draft: createDailyDraft('preset-check-in', 30, { destination: 'checkIn' }) },
    { name: 'Weigh-in', draft: createDailyDraft('preset-weigh-in', 10, { destination: 'weighIn', weekdays: [1, 4] }) },
    {
      name: 'Walk after lunch',
      draft: createDailyDraft('preset-walk', AFTER_LUNCH_OFFSET_MINUTES, { label: 'A good moment for a short walk' }),
    },
    {
      name: 'Training days',
      draft: createDailyDraft('preset-training', 90, { destination: 'train', weekdays: profile.trainingWeekdays }),
    },
    { name: 'Bedtime', draft: createBedtimePresetDraft(profile) },
  ];
}
