import {getMonthRange, getYear, getYearRange, listYearlyCharges} from '@portico/domain/leave';
import {getLocalDate} from '../../platform/time.js';
import {findOrganisation} from '../organisations/queries.js';
import {listBalances, listOverlappingRequests, listTeamLeave} from './queries.js';
import {loadWorkCalendar} from './workCalendar.js';

/** Today's date in the time zone of the caller's organisation. */
export async function getOrganisationDate({clock, actor}, db) {
  const {timeZone} = await findOrganisation(db, actor.orgId);
  return getLocalDate(clock.now(), timeZone);
}

/** Returns `[{year, days, remainingDays, yearlyDays}]`: what a request takes from each balance. */
export async function listCharges(db, {orgId, personId, typeId, halfDay}, workingDates) {
  const charges = [];
  for (const charge of listYearlyCharges(workingDates, halfDay)) {
    const balances = await listBalances(db, {orgId, personId}, getYearRange(charge.year));
    const {remainingDays, yearlyDays} = balances.find(balance => balance.typeId === typeId);
    charges.push({...charge, remainingDays, yearlyDays});
  }
  return charges;
}

/** The reply holds the year's calendar too, so that a client can count days without a connection. */
export async function getLeaveBalances(context, query) {
  const {database, actor} = context;
  const year = query.year ?? getYear(await getOrganisationDate(context, database));
  const range = getYearRange(year);
  const [workCalendar, balances] = await Promise.all([
    loadWorkCalendar(database, actor.orgId, range),
    listBalances(database, {orgId: actor.orgId, personId: actor.id}, range),
  ]);
  const items = balances.filter(
    ({isArchived, approvedDays, pendingDays}) => !isArchived || approvedDays + pendingDays > 0,
  );
  return {year, items, ...workCalendar};
}

export async function getLeaveCalendar({database, actor}, {month}) {
  const range = getMonthRange(month);
  const [workCalendar, ownLeave, teamLeave] = await Promise.all([
    loadWorkCalendar(database, actor.orgId, range),
    listOverlappingRequests(database, actor.id, range),
    listTeamLeave(database, actor, range),
  ]);
  return {month, ...workCalendar, ownLeave, teamLeave};
}
