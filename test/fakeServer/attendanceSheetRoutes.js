import {
  correctionSchema,
  countWorkedMinutes,
  getRecordStatus,
  summariseDays,
} from '@portico/domain/attendance';
import {getMonthRange} from '@portico/domain/leave';
import {validateInput} from '@portico/domain/validation';
import {applyCorrection, listDays, resolveShiftInput} from './attendanceRecords.js';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

export const describeAttendee = ({id, name, employeeNumber}) => ({id, name, employeeNumber});

function getTotals({state, clock}, orgId, {from, to}) {
  const personIds = filterRecords(state.people, {orgId}).map(person => person.id);
  const records = state.attendanceRecords.filter(
    ({personId, date, inAt}) => inAt && personIds.includes(personId) && from <= date && date <= to,
  );
  return {
    recordCount: records.length,
    partialCount: records.filter(record => getRecordStatus(record, clock.now()) === 'partial')
      .length,
    correctedCount: filterRecords(records, {source: 'regularised'}).length,
    anonymisedCount: 0,
    workedMinutes: records.reduce((sum, record) => sum + countWorkedMinutes(record), 0),
  };
}

/** The sheets ignore their site, search and status filters. */
export function registerAttendanceSheetRoutes(fake) {
  function listRows(criteria, range, describeDays) {
    const people = filterRecords(fake.state.people, criteria).sort((first, second) =>
      first.name.localeCompare(second.name),
    );
    return buildSinglePage(
      people.map(person => ({
        person: describeAttendee(person),
        ...describeDays(listDays(fake, person, range)),
      })),
    );
  }
  const listDayRows = (criteria, date) =>
    listRows(criteria, {from: date, to: date}, ([day]) => day);

  fake.addRoute('GET /attendance/team', 'employee', ({actor, query}) =>
    listDayRows({managerId: actor.id}, query.date),
  );

  fake.addRoute('GET /attendance/sheet/days/:date', 'admin', ({actor, params}) =>
    listDayRows({orgId: actor.orgId}, params.date),
  );

  fake.addRoute('GET /attendance/sheet/months/:month', 'admin', ({actor, params}) =>
    listRows({orgId: actor.orgId}, getMonthRange(params.month), days => ({
      summary: summariseDays(days),
      statuses: days.map(day => day.status),
    })),
  );

  fake.addRoute('GET /attendance/totals', 'admin', ({actor, query}) =>
    getTotals(fake, actor.orgId, query),
  );

  fake.addRoute('POST /attendance/corrections', 'admin', ({actor, body}) => {
    const input = validateInput(correctionSchema, body);
    const {orgId} = getRecord(fake.state.people, {id: input.personId, orgId: actor.orgId});
    return applyCorrection(fake, {
      ...input,
      ...resolveShiftInput(fake, orgId, input),
      origin: 'admin',
      authorId: actor.id,
      enteredAt: fake.clock.now(),
    });
  });
}
