import {
  leaveCalendarQuerySchema,
  leaveRequestSchema,
  leaveYearQuerySchema,
} from '@portico/domain/leave';
import {pageQuerySchema} from '@portico/domain/validation';
import {Router} from 'express';
import {requireEmployee} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {getLeaveBalances, getLeaveCalendar} from './balanceService.js';
import {applyForLeave, cancelLeave, getLeaveRequest, listLeaveRequests} from './service.js';

export const routes = Router();

routes.get('/leave-balances', requireEmployee, async (request, response) => {
  response.json(await getLeaveBalances(request.context, readQuery(request, leaveYearQuerySchema)));
});

routes.get('/leave-calendar', requireEmployee, async (request, response) => {
  const query = readQuery(request, leaveCalendarQuerySchema);
  response.json(await getLeaveCalendar(request.context, query));
});

routes.get('/leave-requests', requireEmployee, async (request, response) => {
  response.json(await listLeaveRequests(request.context, readQuery(request, pageQuerySchema)));
});

routes.post('/leave-requests', requireEmployee, async (request, response) => {
  response.json(await applyForLeave(request.context, readBody(request, leaveRequestSchema)));
});

routes.get('/leave-requests/:id', requireEmployee, async (request, response) => {
  response.json(await getLeaveRequest(request.context, readId(request)));
});

routes.post('/leave-requests/:id/cancel', requireEmployee, async (request, response) => {
  response.json(await cancelLeave(request.context, readId(request)));
});
