import {expect, test} from 'vitest';
import {
  approveRequest,
  rejectRequest,
  setApprovalChain,
} from '../../../../test/factories/approvals.js';
import {createWebhook} from '../../../../test/factories/integrations.js';
import {cancelLeave, createLeaveRequest, createTeam} from '../../../../test/factories/leave.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const EVENT_TYPES = ['leave.approved', 'leave.rejected', 'leave.cancelled'];

/** No job runs in this file, so deliveries are recorded but never sent. */
async function createTeamWithWebhook() {
  server.config.allowPrivateWebhooks = true;
  const team = await createTeam(server);
  const webhook = await createWebhook(team.organisation, server.url, EVENT_TYPES);

  async function listEventTypes() {
    const {body} = await team.admin.api.get(`/webhooks/${webhook.id}/deliveries`);
    return body.items.map(delivery => delivery.eventType);
  }
  return {...team, listEventTypes};
}

test('emits leave.approved only for the last level', async () => {
  const {organisation, admin, manager, employee, listEventTypes} = await createTeamWithWebhook();
  await setApprovalChain(organisation, 'leave', ['manager', [admin]]);
  const request = await createLeaveRequest(employee);
  await approveRequest(manager, 'leave', request.id);

  await approveRequest(admin, 'leave', request.id);

  expect(await listEventTypes()).toEqual(['leave.approved']);
});

test('emits leave.rejected', async () => {
  const {manager, employee, listEventTypes} = await createTeamWithWebhook();
  const request = await createLeaveRequest(employee);

  await rejectRequest(manager, 'leave', request.id);

  expect(await listEventTypes()).toEqual(['leave.rejected']);
});

test('emits leave.cancelled', async () => {
  const {employee, listEventTypes} = await createTeamWithWebhook();
  const request = await createLeaveRequest(employee);

  await cancelLeave(employee, request.id);

  expect(await listEventTypes()).toEqual(['leave.cancelled']);
});
