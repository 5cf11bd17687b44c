import moment from 'moment';
import {ENTRY_LEAD_MINUTES} from './limits.js';

export const VISIT_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'cancelled',
  'checked_in',
  'completed',
  'expired',
];

/** upcoming: open and not ended. present: checked in and not out. past: not upcoming. */
export const VISIT_PERIODS = ['upcoming', 'present', 'past'];

const STATUSES_AFTER_END = {pending: 'expired', approved: 'expired', checked_in: 'completed'};

/** The status at currentTime, which the stored status trails until the next scheduled job. */
export function getVisitStatus({status, end}, currentTime) {
  const hasEnded = moment(currentTime).isAfter(end);
  return hasEnded ? (STATUSES_AFTER_END[status] ?? status) : status;
}

export function isVisitOpen(status) {
  return status in STATUSES_AFTER_END;
}

export function getEntryStart({start}) {
  return moment(start).subtract(ENTRY_LEAD_MINUTES, 'minutes').toDate();
}
