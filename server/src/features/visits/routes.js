import {
  bookVisitSchema,
  hostSearchQuerySchema,
  organisationCodeSchema,
  organisationVisitQuerySchema,
  rescheduleVisitSchema,
  slotQuerySchema,
  visitListQuerySchema,
} from '@portico/domain/visits';
import {Router} from 'express';
import {
  requireAdmin,
  requireEmployee,
  requirePerson,
  requireVisitor,
} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {bookVisit, rescheduleVisit} from './booking.js';
import {getBookingOptions, listHosts, listSlots} from './bookingOptions.js';
import {cancelVisit} from './cancellation.js';
import {checkOutVisit, closeVisit} from './presence.js';
import {getVisit, listHostedVisits, listOrganisationVisits, listOwnVisits} from './service.js';

export const routes = Router();

routes.get('/booking/organisation', requireVisitor, async (request, response) => {
  const query = readQuery(request, organisationCodeSchema);
  response.json(await getBookingOptions(request.context, query));
});

routes.get('/booking/hosts', requireVisitor, async (request, response) => {
  const query = readQuery(request, hostSearchQuerySchema);
  response.json(await listHosts(request.context, query));
});

routes.get('/booking/slots', requireVisitor, async (request, response) => {
  const query = readQuery(request, slotQuerySchema);
  response.json(await listSlots(request.context, query));
});

routes.get('/visits', requireVisitor, async (request, response) => {
  response.json(await listOwnVisits(request.context, readQuery(request, visitListQuerySchema)));
});

routes.get('/hosted-visits', requireEmployee, async (request, response) => {
  response.json(await listHostedVisits(request.context, readQuery(request, visitListQuerySchema)));
});

routes.get('/organisation/visits', requireAdmin, async (request, response) => {
  const query = readQuery(request, organisationVisitQuerySchema);
  response.json(await listOrganisationVisits(request.context, query));
});

routes.post('/visits', requireVisitor, async (request, response) => {
  response.json(await bookVisit(request.context, readBody(request, bookVisitSchema)));
});

routes.get('/visits/:id', requirePerson, async (request, response) => {
  response.json(await getVisit(request.context, readId(request)));
});

routes.post('/visits/:id/reschedule', requireVisitor, async (request, response) => {
  const input = readBody(request, rescheduleVisitSchema);
  response.json(await rescheduleVisit(request.context, readId(request), input));
});

routes.post('/visits/:id/cancel', requirePerson, async (request, response) => {
  response.json(await cancelVisit(request.context, readId(request)));
});

routes.post('/visits/:id/check-out', requirePerson, async (request, response) => {
  response.json(await checkOutVisit(request.context, readId(request)));
});

routes.post('/visits/:id/close', requireEmployee, async (request, response) => {
  response.json(await closeVisit(request.context, readId(request)));
});
