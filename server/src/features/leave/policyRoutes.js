import {
  holidaySchema,
  leaveTypeListQuerySchema,
  leaveTypeSchema,
  leaveYearQuerySchema,
  workingWeekSchema,
} from '@portico/domain/leave';
import {Router} from 'express';
import {requireAdmin, requireEmployee} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {
  createLeaveType,
  editLeaveType,
  listLeaveTypes,
  removeLeaveType,
  restoreLeaveType,
} from './leaveTypeService.js';
import {
  createHoliday,
  editHoliday,
  editWorkingWeek,
  listYearHolidays,
  removeHoliday,
} from './workCalendarService.js';

export const policyRoutes = Router();

policyRoutes.get('/leave-types', requireEmployee, async (request, response) => {
  const query = readQuery(request, leaveTypeListQuerySchema);
  response.json(await listLeaveTypes(request.context, query));
});

policyRoutes.post('/leave-types', requireAdmin, async (request, response) => {
  response.json(await createLeaveType(request.context, readBody(request, leaveTypeSchema)));
});

policyRoutes.put('/leave-types/:id', requireAdmin, async (request, response) => {
  const typeId = readId(request);
  response.json(await editLeaveType(request.context, typeId, readBody(request, leaveTypeSchema)));
});

policyRoutes.delete('/leave-types/:id', requireAdmin, async (request, response) => {
  response.json(await removeLeaveType(request.context, readId(request)));
});

policyRoutes.post('/leave-types/:id/restore', requireAdmin, async (request, response) => {
  response.json(await restoreLeaveType(request.context, readId(request)));
});

policyRoutes.get('/holidays', requireEmployee, async (request, response) => {
  response.json(await listYearHolidays(request.context, readQuery(request, leaveYearQuerySchema)));
});

policyRoutes.post('/holidays', requireAdmin, async (request, response) => {
  response.json(await createHoliday(request.context, readBody(request, holidaySchema)));
});

policyRoutes.put('/holidays/:id', requireAdmin, async (request, response) => {
  const holidayId = readId(request);
  response.json(await editHoliday(request.context, holidayId, readBody(request, holidaySchema)));
});

policyRoutes.delete('/holidays/:id', requireAdmin, async (request, response) => {
  await removeHoliday(request.context, readId(request));
  response.sendStatus(204);
});

policyRoutes.put('/working-week', requireAdmin, async (request, response) => {
  response.json(await editWorkingWeek(request.context, readBody(request, workingWeekSchema)));
});
