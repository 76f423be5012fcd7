import type { IsoWeekday, LocalDate } from '@/types/calendar';
import type { WorkoutLog } from '@/types/workout';
import { getCyclicElement } from '@/utils/collections';
import { getWeekRange, listDates, shiftDate } from '@/utils/localDate';

const DEFAULT_TRAINING_WEEKDAYS: readonly IsoWeekday[][] = [[3], [2, 5], [1, 3, 5], [1, 2, 4, 6], [1, 2, 4, 5, 6]];

export interface ScheduledSession {
  sessionIndex: number;
  date: LocalDate;
  /** The recovery days that displaced it, oldest first. It includes `date` when no later day was free. */
  displacedDates: LocalDate[];
  completedDate: LocalDate | null;
}

export interface WeekScheduleInputs {
  weekStart: LocalDate;
  trainingWeekdays: readonly IsoWeekday[];
  sessionCount: number;
  recoveryDates: readonly LocalDate[];
  /** The logs of this week. */
  logs: readonly WorkoutLog[];
  /** The days of this week on which the workout was marked done, with or without a log. */
  completionDates: readonly LocalDate[];
}

export function getDefaultTrainingWeekdays(trainingDaysPerWeek: number): IsoWeekday[] {
  return getCyclicElement(DEFAULT_TRAINING_WEEKDAYS, trainingDaysPerWeek - 1);
}

/** Returns the week's sessions in date order. A recovery day moves its session to the next free day of the week. */
export function scheduleWeekSessions(inputs: WeekScheduleInputs): ScheduledSession[] {
  const { weekStart, trainingWeekdays, sessionCount, recoveryDates, logs, completionDates } = inputs;
  const weekDates = listDates(getWeekRange(weekStart));
  const plannedDates = trainingWeekdays.slice(0, sessionCount).map((weekday) => shiftDate(weekStart, weekday - 1));
  const trainedDates = [...completionDates, ...logs.map((log) => log.date)];
  // Training on a planned day completes that day's session, also after the training days have changed.
  const unplannedLogs = logs.filter((log) => !plannedDates.includes(log.date));
  const sessions = plannedDates.map((date, sessionIndex): ScheduledSession => {
    const otherDate = unplannedLogs.findLast((log) => log.sessionIndex === sessionIndex)?.date ?? null;
    return { sessionIndex, date, displacedDates: [], completedDate: trainedDates.includes(date) ? date : otherDate };
  });
  const isFreeDate = (date: LocalDate): boolean => !sessions.some((session) => session.date === date);

  for (const recoveryDate of weekDates.filter((date) => recoveryDates.includes(date))) {
    const session = findPendingSession(sessions, recoveryDate);
    if (!session || session.completedDate === recoveryDate) continue;
    session.displacedDates.push(recoveryDate);
    session.date = weekDates.find((date) => date > recoveryDate && isFreeDate(date)) ?? recoveryDate;
    if (trainedDates.includes(session.date)) session.completedDate ??= session.date;
  }
  return sessions.sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Returns the session scheduled on date, unless the user did it on an earlier day. */
export function findPendingSession(
  sessions: readonly ScheduledSession[],
  date: LocalDate,
): ScheduledSession | undefined {
  return sessions.find((session) => session.date === date && (session.completedDate ?? date) >= date);
}

/** Returns the first session on or after date that is neither done nor dropped. */
export function findNextSession<T extends ScheduledSession>(sessions: readonly T[], date: LocalDate): T | undefined {
  return sessions.find(
    (session) =>
      session.date >= date && session.completedDate === null && !session.displacedDates.includes(session.date),
  );
}
