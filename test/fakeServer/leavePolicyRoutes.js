import {ApiError} from '@portico/domain/errors';
import {
  getDefaultLeaveTypes,
  getYearRange,
  holidaySchema,
  leaveTypeListQuerySchema,
  leaveTypeSchema,
  workingWeekSchema,
} from '@portico/domain/leave';
import {validateInput} from '@portico/domain/validation';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

const omitOrgId = ({orgId, ...record}) => record;

export function listHolidays({state}, orgId, {from, to}) {
  return filterRecords(state.holidays, {orgId})
    .filter(({date}) => date >= from && date <= to)
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(omitOrgId);
}

function addLeaveType(fake, orgId, fields) {
  const {leaveTypes} = fake.state;
  if (filterRecords(leaveTypes, {orgId, name: fields.name, archivedAt: null}).length > 0) {
    throw new ApiError('LEAVE_TYPE_NAME_TAKEN', `name ${fields.name} is in use`);
  }
  const sequenceNumber = leaveTypes.length + 1;
  const leaveType = {id: fake.createId(), sequenceNumber, orgId, ...fields, archivedAt: null};
  leaveTypes.push(leaveType);
  return omitOrgId(leaveType);
}

function registerLeaveTypeRoutes(fake) {
  const {leaveTypes, leaveRequests} = fake.state;
  const getLeaveType = ({actor, params}) => getRecord(leaveTypes, {orgId: actor.orgId, ...params});
  fake.hooks.onOrganisationCreated.push(({id}) =>
    getDefaultLeaveTypes('en').forEach(fields => addLeaveType(fake, id, fields)),
  );

  fake.addRoute('GET /leave-types', 'employee', ({actor: {orgId}, query}) => {
    const {includeArchived} = validateInput(leaveTypeListQuerySchema, query);
    const criteria = includeArchived ? {orgId} : {orgId, archivedAt: null};
    return buildSinglePage(filterRecords(leaveTypes, criteria).map(omitOrgId));
  });

  fake.addRoute('POST /leave-types', 'admin', ({actor, body}) =>
    addLeaveType(fake, actor.orgId, validateInput(leaveTypeSchema, body)),
  );

  fake.addRoute('PUT /leave-types/:id', 'admin', request =>
    omitOrgId(Object.assign(getLeaveType(request), validateInput(leaveTypeSchema, request.body))),
  );

  fake.addRoute('DELETE /leave-types/:id', 'admin', request => {
    const leaveType = getLeaveType(request);
    const archived = filterRecords(leaveRequests, {typeId: leaveType.id}).length > 0;
    if (archived) leaveType.archivedAt = fake.clock.now();
    else leaveTypes.splice(leaveTypes.indexOf(leaveType), 1);
    return {archived};
  });

  fake.addRoute('POST /leave-types/:id/restore', 'admin', request =>
    omitOrgId(Object.assign(getLeaveType(request), {archivedAt: null})),
  );
}

function registerHolidayRoutes(fake) {
  const {holidays} = fake.state;
  const getHoliday = ({actor, params}) => getRecord(holidays, {orgId: actor.orgId, ...params});

  fake.addRoute('GET /holidays', 'employee', ({actor, query}) =>
    buildSinglePage(listHolidays(fake, actor.orgId, getYearRange(query.year))),
  );

  fake.addRoute('POST /holidays', 'admin', ({actor: {orgId}, body}) => {
    const holiday = {id: fake.createId(), orgId, ...validateInput(holidaySchema, body)};
    if (filterRecords(holidays, {orgId, date: holiday.date}).length > 0) {
      throw new ApiError('HOLIDAY_DATE_TAKEN', `date ${holiday.date} is already a holiday`);
    }
    holidays.push(holiday);
    return omitOrgId(holiday);
  });

  fake.addRoute('PUT /holidays/:id', 'admin', request =>
    omitOrgId(Object.assign(getHoliday(request), validateInput(holidaySchema, request.body))),
  );

  fake.addRoute('DELETE /holidays/:id', 'admin', request => {
    holidays.splice(holidays.indexOf(getHoliday(request)), 1);
  });
}

export function registerLeavePolicyRoutes(fake) {
  registerLeaveTypeRoutes(fake);
  registerHolidayRoutes(fake);

  fake.addRoute('PUT /working-week', 'admin', ({actor, body}) => {
    const workingWeek = validateInput(workingWeekSchema, body);
    Object.assign(getRecord(fake.state.organisations, {id: actor.orgId}), workingWeek);
    return workingWeek;
  });
}
