/** A calendar day in the device's time zone, as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;

/** An instant, as an ISO 8601 string in UTC. */
export type Timestamp = string;

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** 1 is Monday and 7 is Sunday. */
export type IsoWeekday = (typeof ISO_WEEKDAYS)[number];

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}
