import {createOrganisation} from '../factories/accounts.js';
import {sendDecision} from '../factories/approvals.js';
import {enrolFace} from '../factories/face.js';
import {
  blockVisitor,
  createApprovedVisit,
  createPendingVisit,
  createVisitor,
  getVisit,
  sendBooking,
  sendIdReview,
  sendReschedule,
  VISITOR_PROFILE,
} from '../factories/visits.js';
import {setUpContractSuite} from './contractSuite.js';

const testContract = setUpContractSuite();

testContract('visitor profiles', async server => {
  const {admin} = await createOrganisation(server);
  const visitor = await createVisitor(server, {hasFace: false, idStatus: null});
  await visitor.api.put('/me/visitor-profile', {...VISITOR_PROFILE, phone: 'none'});
  await admin.api.put('/me/visitor-profile', VISITOR_PROFILE);
});

testContract('booking options', async server => {
  const {code, site} = await createOrganisation(server);
  const {api} = await createVisitor(server);
  await api.get('/booking/organisation', {code});
  await api.get('/booking/hosts', {code, search: 'me'});
  await api.get('/booking/hosts', {code, search: 'm'});
  await api.get('/booking/slots', {code, siteId: site.id, date: '2027-03-02'});
  await api.get('/booking/organisation', {code: '000000'});
});

testContract('an approved visit, for its visitor, host and admin', async server => {
  const {id, visitor, host} = await createApprovedVisit(server, await createOrganisation(server));
  await visitor.api.get('/visits');
  await visitor.api.post(`/visits/${id}/check-out`);
  for (const path of ['/hosted-visits', '/organisation/visits', `/visits/${id}`]) {
    await host.api.get(path);
  }
  await host.api.post(`/visits/${id}/close`);
});

testContract('rescheduling and cancelling', async server => {
  const visit = await createApprovedVisit(server, await createOrganisation(server));
  for (let count = 0; count < 3; count += 1) await sendReschedule(visit.visitor, visit);
  await visit.visitor.api.post(`/visits/${visit.id}/cancel`);
  await visit.visitor.api.post(`/visits/${visit.id}/cancel`);
  await visit.visitor.api.get('/visits', {period: 'past'});
});

testContract('a manual ID review', async server => {
  const organisation = await createOrganisation(server);
  const visitor = await createVisitor(server, {idStatus: 'manual_review'});
  const {id, host} = await createPendingVisit(server, organisation, {visitor});
  await host.api.get('/approvals', {subject: 'visit'});
  await host.api.get(`/approvals/visit/${id}`);
  await sendDecision(host, 'visit', id);
  await host.api.get('/gov-id-reviews');
  await host.api.get(`/gov-ids/${visitor.govId.id}/review`);
  await host.api.post(`/gov-ids/${visitor.govId.id}/compare-number`, {idNumber: 'X1234567'});
  await sendIdReview(organisation, visitor);
  await sendDecision(host, 'visit', id);
  await visitor.api.get('/me');
});

testContract('a change of face after approval', async server => {
  const {id, visitor} = await createApprovedVisit(server, await createOrganisation(server));
  await enrolFace(visitor);
  await getVisit(visitor, id);
});

testContract('blocking and unblocking', async server => {
  const organisation = await createOrganisation(server);
  const {id, visitor, host} = await createPendingVisit(server, organisation);
  const block = await blockVisitor(organisation, visitor);
  await sendBooking(visitor, organisation);
  await getVisit(host, id);
  await host.api.get('/visitor-blocks');
  await host.api.delete(`/visitor-blocks/${block.id}`);
});
