import {
  ACTIVE_LEAVE_STATUSES,
  countLeaveDays,
  doRangesOverlap,
  getYear,
  listWorkingDates,
  listYearlyCharges,
} from '@portico/domain/leave';
import {listHolidays} from './leavePolicyRoutes.js';
import {filterRecords, getRecord} from './records.js';

export function getWorkCalendar(fake, orgId, range) {
  const {workingDays} = getRecord(fake.state.organisations, {id: orgId});
  return {workingDays, pastWorkingWeeks: [], holidays: listHolidays(fake, orgId, range)};
}

export function getWorkingDates(fake, request) {
  const {workingDays, holidays} = getWorkCalendar(fake, request.orgId, request);
  return listWorkingDates(request, {workingDays, holidayDates: holidays.map(({date}) => date)});
}

export function describeLeaveRequest(fake, request) {
  const {name, category} = getRecord(fake.state.leaveTypes, {id: request.typeId});
  const days = countLeaveDays(getWorkingDates(fake, request), request.halfDay);
  return {...request, typeName: name, category, days};
}

export function listOverlappingRequests({state}, personId, range) {
  return filterRecords(state.leaveRequests, {personId}).filter(
    request => ACTIVE_LEAVE_STATUSES.includes(request.status) && doRangesOverlap(request, range),
  );
}

function sumDays(fake, year, criteria) {
  let total = 0;
  for (const request of filterRecords(fake.state.leaveRequests, criteria)) {
    const dates = getWorkingDates(fake, request).filter(date => getYear(date) === year);
    total += countLeaveDays(dates, request.halfDay);
  }
  return total;
}

export function getBalance(fake, {personId, typeId}, year) {
  const {name, category, yearlyDays, archivedAt} = getRecord(fake.state.leaveTypes, {id: typeId});
  const approvedDays = sumDays(fake, year, {personId, typeId, status: 'approved'});
  return {
    typeId,
    name,
    category,
    yearlyDays,
    isArchived: archivedAt !== null,
    approvedDays,
    pendingDays: sumDays(fake, year, {personId, typeId, status: 'pending'}),
    remainingDays: yearlyDays - approvedDays,
  };
}

export function listCharges(fake, request) {
  if (!ACTIVE_LEAVE_STATUSES.includes(request.status)) return [];
  return listYearlyCharges(getWorkingDates(fake, request), request.halfDay).map(charge => {
    const {remainingDays, yearlyDays} = getBalance(fake, request, charge.year);
    return {...charge, remainingDays, yearlyDays};
  });
}

export function listTeamLeave(fake, personId, range) {
  const {managerId} = getRecord(fake.state.people, {id: personId});
  const leaderIds = [personId, managerId].filter(Boolean);
  return fake.state.people
    .filter(person => person.id === managerId || leaderIds.includes(person.managerId))
    .filter(person => person.id !== personId)
    .flatMap(person =>
      listOverlappingRequests(fake, person.id, range)
        .filter(({status}) => status === 'approved')
        .map(({id, from, to, halfDay}) => ({id, personName: person.name, from, to, halfDay})),
    );
}
