import {invitationSchema, searchQuerySchema} from '@portico/domain/organisations';
import {Router} from 'express';
import {requireAdmin, requirePerson} from '../../platform/http/guards.js';
import {readBody, readId, readQuery} from '../../platform/http/requestInput.js';
import {
  acceptInvitation,
  declineInvitation,
  inviteEmployee,
  listInvitations,
  resendInvitation,
  revokeInvitation,
} from './service.js';

export const routes = Router();

routes.get('/invitations', requireAdmin, async (request, response) => {
  response.json(await listInvitations(request.context, readQuery(request, searchQuerySchema)));
});

routes.post('/invitations', requireAdmin, async (request, response) => {
  response.json(await inviteEmployee(request.context, readBody(request, invitationSchema)));
});

routes.post('/invitations/:id/resend', requireAdmin, async (request, response) => {
  response.json(await resendInvitation(request.context, readId(request)));
});

routes.delete('/invitations/:id', requireAdmin, async (request, response) => {
  await revokeInvitation(request.context, readId(request));
  response.sendStatus(204);
});

routes.post('/invitations/:id/accept', requirePerson, async (request, response) => {
  response.json(await acceptInvitation(request.context, readId(request)));
});

routes.post('/invitations/:id/decline', requirePerson, async (request, response) => {
  response.json(await declineInvitation(request.context, readId(request)));
});
