import {describe, expect, test} from 'vitest';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {setApprovalChain} from '../../../../test/factories/approvals.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const MANAGER_LEVEL = {kind: 'manager'};

describe('GET /approval-chains', () => {
  test('lists a one-level chain per subject for a new organisation', async () => {
    const {admin} = await createOrganisation(server);

    const {body} = await admin.api.get('/approval-chains');

    expect(body.items).toMatchObject([
      {subject: 'leave', levels: [{kind: 'manager'}]},
      {subject: 'regularisation', levels: [{kind: 'manager'}]},
      {subject: 'visit', levels: [{kind: 'host'}]},
    ]);
  });
});

describe('PUT /approval-chains/:subject', () => {
  test('replaces the levels', async () => {
    const {admin} = await createOrganisation(server);
    const levels = [{kind: 'host'}, {kind: 'people', name: 'Security', approverIds: [admin.id]}];

    const {body} = await admin.api.put('/approval-chains/visit', {levels});

    expect(body.levels).toMatchObject([
      {level: 1, kind: 'host'},
      {level: 2, name: 'Security', approvers: [{name: 'Meera Nair', isEligible: true}]},
    ]);
  });

  test('completes the setup step', async () => {
    const organisation = await createOrganisation(server);

    await setApprovalChain(organisation, 'leave', ['manager']);

    const {body} = await organisation.admin.api.get('/organisation/setup');
    expect(body.hasEditedApprovalChain).toBe(true);
  });

  test.each([
    ['no level', []],
    ['four levels', Array(4).fill(MANAGER_LEVEL)],
    ['a host level for leave', [{kind: 'host'}]],
    ['a level of named people with nobody in it', [{kind: 'people', approverIds: []}]],
    ['a null level', [null]],
  ])('returns 400 for %s', async (_description, levels) => {
    const {admin} = await createOrganisation(server);

    const response = await admin.api.put('/approval-chains/leave', {levels});

    expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
  });

  test('returns 422 APPROVER_NOT_ELIGIBLE for an employee without the approver role', async () => {
    const organisation = await createOrganisation(server);
    const employee = await createEmployee(server, organisation);
    const levels = [{kind: 'people', approverIds: [employee.id]}];

    const response = await organisation.admin.api.put('/approval-chains/leave', {levels});

    expect(getErrorOutcome(response)).toEqual([422, 'APPROVER_NOT_ELIGIBLE']);
  });

  test("returns 404 for another organisation's approver", async () => {
    const {admin} = await createOrganisation(server);
    const {admin: otherAdmin} = await createOrganisation(server);
    const levels = [{kind: 'people', approverIds: [otherAdmin.id]}];

    const response = await admin.api.put('/approval-chains/leave', {levels});

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});
