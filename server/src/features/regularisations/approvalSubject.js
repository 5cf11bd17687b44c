import {applyCorrection, assertShiftFitsRecords} from '../attendance/correctionService.js';
import {describeTimes} from '../attendance/describeRecord.js';
import {findPerson} from '../people/queries.js';
import {describeRegularisationDetail} from './describeRegularisation.js';
import * as queries from './queries.js';

async function applyRegularisation(context, db, requestId) {
  const request = await queries.findRegularisation(db, requestId);
  const {personId, date, siteId, inAt, outAt, reason} = request;
  // An adjacent day can have changed since the submission.
  await assertShiftFitsRecords(db, personId, request);
  await applyCorrection(context, db, await findPerson(db, personId), {
    date,
    siteId,
    inAt,
    outAt,
    reason,
    origin: 'regularisation',
    regularisationId: requestId,
    authorId: personId,
    enteredAt: request.createdAt,
  });
}

export const approvalSubject = {
  name: 'regularisation',

  async applyDecision(context, db, {subjectId, status, level}) {
    await queries.updateRegularisationStatus(db, subjectId, {status, level});
    if (status === 'approved') await applyRegularisation(context, db, subjectId);
  },

  async listSummaries(_context, db, subjectIds) {
    const rows = await queries.listRegularisationsById(db, subjectIds);
    return rows.map(row => ({id: row.id, date: row.date, ...describeTimes(row, row.timeZone)}));
  },

  async getDetail(_context, db, subjectId) {
    return describeRegularisationDetail(db, await queries.findRegularisation(db, subjectId));
  },
};
