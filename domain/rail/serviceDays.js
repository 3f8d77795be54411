import { addDays, localDate, localInstant, weekdayOf } from '../calendar.js';

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** The railroad's first service date on or after `date`, or null when the yard has none set. */
export function nextServiceDate(yard, date) {
  const week = WEEKDAYS.map((weekday, ahead) => addDays(date, ahead));
  return week.find((candidate) => yard.serviceDays.includes(weekdayOf(candidate))) ?? null;
}

/** The next pull that a release can still make: the cut-off falls on the day before. Null until both are set. */
export function nextPull(yard, zone, now) {
  if (!yard.serviceDays.length || !yard.cutoffTime) return null;
  const pullFrom = (date) => {
    const serviceDate = nextServiceDate(yard, addDays(date, 1));
    return { serviceDate, releaseBy: localInstant(addDays(serviceDate, -1), yard.cutoffTime, zone) };
  };
  const pull = pullFrom(localDate(now, zone));
  return pull.releaseBy >= now ? pull : pullFrom(pull.serviceDate);
}
