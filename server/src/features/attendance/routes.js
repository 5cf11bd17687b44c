import {
  correctionSchema,
  dateParamsSchema,
  daySheetQuerySchema,
  markSchema,
  monthParamsSchema,
  monthSheetQuerySchema,
  personQuerySchema,
  teamQuerySchema,
  totalsQuerySchema,
} from '@portico/domain/attendance';
import {Router} from 'express';
import {requireAdmin, requireEmployee} from '../../platform/http/guards.js';
import {readBody, readParams, readQuery} from '../../platform/http/requestInput.js';
import {acceptFrames} from '../faces/acceptFrames.js';
import {correctAttendance} from './correctionService.js';
import {getDay, getMonth, getTodayAttendance} from './historyService.js';
import {markAttendance, precheckMark} from './markService.js';
import {getTotals, listDaySheet, listMonthSheet, listTeamDay} from './sheetService.js';

export const routes = Router();

const readDate = request => readParams(request, dateParamsSchema).date;
const readMonth = request => readParams(request, monthParamsSchema).month;
const readPersonId = request => readQuery(request, personQuerySchema).personId;

// A POST, because coordinates in a URL would reach the logs of proxies.
routes.post('/attendance/precheck', requireEmployee, async (request, response) => {
  response.json(await precheckMark(request.context, readBody(request, markSchema)));
});

routes.post('/attendance/mark', requireEmployee, acceptFrames, async (request, response) => {
  const input = readBody(request, markSchema);
  response.json(await markAttendance(request.context, {...input, frames: request.uploads}));
});

routes.get('/attendance/today', requireEmployee, async (request, response) => {
  response.json(await getTodayAttendance(request.context));
});

routes.get('/attendance/months/:month', requireEmployee, async (request, response) => {
  response.json(await getMonth(request.context, readMonth(request), readPersonId(request)));
});

routes.get('/attendance/days/:date', requireEmployee, async (request, response) => {
  response.json(await getDay(request.context, readDate(request), readPersonId(request)));
});

routes.get('/attendance/team', requireEmployee, async (request, response) => {
  response.json(await listTeamDay(request.context, readQuery(request, teamQuerySchema)));
});

routes.get('/attendance/sheet/days/:date', requireAdmin, async (request, response) => {
  const query = readQuery(request, daySheetQuerySchema);
  response.json(await listDaySheet(request.context, readDate(request), query));
});

routes.get('/attendance/sheet/months/:month', requireAdmin, async (request, response) => {
  const query = readQuery(request, monthSheetQuerySchema);
  response.json(await listMonthSheet(request.context, readMonth(request), query));
});

routes.get('/attendance/totals', requireAdmin, async (request, response) => {
  response.json(await getTotals(request.context, readQuery(request, totalsQuerySchema)));
});

routes.post('/attendance/corrections', requireAdmin, async (request, response) => {
  const input = readBody(request, correctionSchema);
  response.json(await correctAttendance(request.context, input));
});
