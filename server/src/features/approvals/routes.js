import {
  approvalListQuerySchema,
  approvalSubjectSchema,
  createChainSchema,
  decisionSchema,
} from '@portico/domain/approvals';
import {Router} from 'express';
import {requireAdmin, requireEmployee} from '../../platform/http/guards.js';
import {readBody, readId, readParams, readQuery} from '../../platform/http/requestInput.js';
import {editChain, listChains} from './chainService.js';
import {decideRequest} from './decisionService.js';
import {countPendingApprovals, getApprovalDetail, listApprovals} from './inboxService.js';

export const routes = Router();

function readSubjectKey(request) {
  const {subject} = readParams(request, approvalSubjectSchema);
  return {subject, subjectId: readId(request, 'subjectId')};
}

routes.get('/approvals', requireEmployee, async (request, response) => {
  response.json(await listApprovals(request.context, readQuery(request, approvalListQuerySchema)));
});

routes.get('/approvals/counts', requireEmployee, async (request, response) => {
  response.json(await countPendingApprovals(request.context));
});

routes.get('/approvals/:subject/:subjectId', requireEmployee, async (request, response) => {
  response.json(await getApprovalDetail(request.context, readSubjectKey(request)));
});

routes.post(
  '/approvals/:subject/:subjectId/decision',
  requireEmployee,
  async (request, response) => {
    const subjectKey = readSubjectKey(request);
    response.json(
      await decideRequest(request.context, subjectKey, readBody(request, decisionSchema)),
    );
  },
);

routes.get('/approval-chains', requireAdmin, async (request, response) => {
  response.json(await listChains(request.context));
});

routes.put('/approval-chains/:subject', requireAdmin, async (request, response) => {
  const {subject} = readParams(request, approvalSubjectSchema);
  const chain = readBody(request, createChainSchema(subject));
  response.json(await editChain(request.context, subject, chain));
});
