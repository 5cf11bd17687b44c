import {DATE_FORMAT} from '@portico/domain/validation';
import moment from 'moment-timezone';

/** Dates and times around now, in this machine's time zone. Today is always a working day. */
export function createDemoCalendar() {
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  const now = moment.tz(timeZone);
  const workingDays = [...new Set([1, 2, 3, 4, 5, now.isoWeekday()])];

  /** The date that is `offset` working days from today. */
  function getDate(offset) {
    const date = now.clone();
    for (let remainingCount = Math.abs(offset); remainingCount > 0;) {
      date.add(Math.sign(offset), 'days');
      if (workingDays.includes(date.isoWeekday())) remainingCount -= 1;
    }
    return date.format(DATE_FORMAT);
  }

  function getInstant(offset, hours, minutes = 0) {
    return moment.tz(getDate(offset), timeZone).hours(hours).add(minutes, 'minutes').toISOString();
  }

  function getInstantFromNow(minutes) {
    return now.clone().add(minutes, 'minutes').toISOString();
  }

  /** The start of the current half hour, shifted by `minutes`. */
  function getSlotFromNow(minutes) {
    return now
      .clone()
      .startOf('minute')
      .add(minutes - (now.minutes() % 30), 'minutes')
      .toISOString();
  }

  return {timeZone, workingDays, getDate, getInstant, getInstantFromNow, getSlotFromNow};
}
