import {ApiError} from '@portico/domain/errors';
import {validateInput} from '@portico/domain/validation';
import {blockVisitorSchema, visitorProfileSchema} from '@portico/domain/visits';
import {describeAccount} from './accountRoutes.js';
import {requireNewIdCheck} from './govIdRoutes.js';
import {buildSinglePage, filterRecords, getRecord} from './records.js';
import {findGovId} from './visitRecords.js';

export function registerVisitorRoutes(fake) {
  const {state} = fake;
  state.visitorBlocks = [];

  fake.addRoute('PUT /me/visitor-profile', 'account', ({actor, body}) => {
    const profile = validateInput(visitorProfileSchema, body);
    if (actor.kind === 'employee') throw new ApiError('ALREADY_EMPLOYEE', 'caller is an employee');
    if (profile.name !== actor.name) requireNewIdCheck(fake, actor, 'name_changed');
    return describeAccount(fake, Object.assign(actor, profile, {kind: 'visitor'}));
  });

  fake.addRoute('GET /visitor-blocks', 'admin', ({actor}) => {
    const blocks = filterRecords(state.visitorBlocks, {orgId: actor.orgId});
    return buildSinglePage(
      blocks.map(({orgId, idNumber, ...block}) => {
        const {name, company} = getRecord(state.people, {id: block.visitorId});
        return {...block, visitorName: name, visitorCompany: company};
      }),
    );
  });

  fake.addRoute('POST /visitor-blocks', 'admin', ({actor: {orgId}, body}) => {
    const {visitorId, reason} = validateInput(blockVisitorSchema, body);
    getRecord(state.visits, {orgId, visitorId});
    const block = {id: fake.createId(), visitorId, reason, createdAt: fake.clock.now()};
    state.visitorBlocks.unshift({...block, orgId, idNumber: findGovId(fake, visitorId)?.idNumber});
    return block;
  });

  fake.addRoute('DELETE /visitor-blocks/:id', 'admin', ({actor, params}) => {
    const block = getRecord(state.visitorBlocks, {id: params.id, orgId: actor.orgId});
    state.visitorBlocks.splice(state.visitorBlocks.indexOf(block), 1);
  });
}
