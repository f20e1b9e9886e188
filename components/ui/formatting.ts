import dayjs from 'dayjs';

const DAYS_PER_WEEK = 7;

/** Formats a count with a noun whose plural ends in "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('MMM D, YYYY');
}

/** Has a resolution of one day, so that a memoized card does not go stale within minutes. */
export function formatRelativeDate(timestamp: string, now = dayjs()): string {
  const date = dayjs(timestamp);
  const dayCount = now.startOf('day').diff(date.startOf('day'), 'day');

  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < DAYS_PER_WEEK) return `${dayCount} days ago`;
  return date.isSame(now, 'year') ? date.format('MMM D') : formatDate(timestamp);
}
