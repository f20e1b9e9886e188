import { DateTime } from 'luxon';

export interface UsageWeek {
  /** The local date of the week's Monday, as YYYY-MM-DD. */
  startDate: string;
  /** The instant of the next Monday 00:00. */
  resetsAt: Date;
}

export function getUsageWeek(instant: Date, timeZone: string): UsageWeek {
  const localTime = DateTime.fromJSDate(instant, { zone: timeZone });
  return {
    startDate: localTime.startOf('week').toFormat('yyyy-MM-dd'),
    resetsAt: localTime.plus({ weeks: 1 }).startOf('week').toJSDate(),
  };
}
