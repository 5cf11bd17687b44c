import {normaliseRoles} from '@portico/domain/accounts';
import {ApiError} from '@portico/domain/errors';
import {getCaller} from '../../platform/caller.js';
import {assertFound} from '../../platform/database/assertFound.js';
import {recordAuditEvent} from '../audit/service.js';
import {
  assertActiveManager,
  assertEmployeeNumberAvailable,
  joinOrganisation,
} from '../employees/membership.js';
import {describeAccount} from '../me/service.js';
import {lockOrganisation} from '../organisations/queries.js';
import {listPersonIdsByEmail} from '../people/queries.js';
import {buildInvitationChangeEvent} from './auditEvents.js';
import {INVITATION_EMAIL_JOB} from './jobs.js';
import * as queries from './queries.js';

const INVITE_LIMIT = {name: 'invitation', count: 100000, windowSeconds: 86400};
const RESEND_LIMIT = {name: 'invitation-resend', count: 3, windowSeconds: 3600};

async function recordInvitationChange(context, db, change, invitation) {
  await recordAuditEvent(context, db, buildInvitationChangeEvent(change, invitation));
  const orgId = invitation.orgId ?? getCaller(context).orgId;
  context.realtime.publishChange(db, {topics: ['Employees', 'Organisation'], orgId});
}

async function refreshInviteeAccounts({realtime}, db, invitations) {
  const emails = invitations.map(invitation => invitation.email);
  realtime.publishChange(db, {topics: ['Me'], personIds: await listPersonIdsByEmail(db, emails)});
}

function enqueueInvitationEmails({jobs}, db, invitations) {
  const dataList = invitations.map(({id}) => ({invitationId: id}));
  return jobs.enqueue(db, INVITATION_EMAIL_JOB, dataList);
}

export function consumeInvitationQuota(context, invitationCount) {
  return context.rateLimiter.consume(INVITE_LIMIT, getCaller(context).orgId, invitationCount);
}

/** Stores invitations to the caller's organisation and emails them in the caller's language. */
export async function sendInvitations(context, db, invitees) {
  const {orgId, language} = getCaller(context);
  const sender = {orgId, language, sentAt: context.clock.now()};
  const invitations = await queries.insertInvitations(db, sender, invitees);
  await enqueueInvitationEmails(context, db, invitations);
  await refreshInviteeAccounts(context, db, invitations);
  return invitations;
}

export function listInvitations(context, query) {
  return queries.selectInvitationPage(context.database, getCaller(context).orgId, query);
}

export async function inviteEmployee(context, input) {
  const {orgId} = getCaller(context);
  await consumeInvitationQuota(context, 1);
  return context.transact(async db => {
    await lockOrganisation(db, orgId);
    if (await queries.isMember(db, orgId, input.email)) {
      throw new ApiError('ALREADY_MEMBER', 'email belongs to an employee of the organisation');
    }
    await assertActiveManager(db, orgId, input.managerId);
    await assertEmployeeNumberAvailable(db, orgId, input);

    const invitee = {...input, roles: normaliseRoles(input.roles)};
    const [invitation] = await sendInvitations(context, db, [invitee]);
    await recordInvitationChange(context, db, 'created', invitation);
    return invitation;
  });
}

export async function resendInvitation(context, invitationId) {
  const {orgId} = context.actor;
  await context.rateLimiter.consume(RESEND_LIMIT, `${orgId}:${invitationId}`);
  return context.transact(async db => {
    const invitation = await queries.setSentAt(db, orgId, invitationId, context.clock.now());
    await enqueueInvitationEmails(context, db, [assertFound(invitation, 'invitation')]);
    await recordInvitationChange(context, db, 'resent', invitation);
    return invitation;
  });
}

export function revokeInvitation(context, invitationId) {
  return context.transact(async db => {
    const invitation = await queries.deleteInvitation(db, getCaller(context).orgId, invitationId);
    await recordInvitationChange(context, db, 'revoked', assertFound(invitation, 'invitation'));
  });
}

async function lockOwnInvitation({actor}, db, invitationId) {
  return assertFound(await queries.lockInvitationTo(db, actor.email, invitationId), 'invitation');
}

export function acceptInvitation(context, invitationId) {
  return context.transact(async db => {
    const invitation = await lockOwnInvitation(context, db, invitationId);
    await joinOrganisation(context, db, invitation);
    await queries.linkReportsToManager(db, invitationId, context.actor.id);
    await queries.deleteInvitation(db, invitation.orgId, invitationId);
    await recordInvitationChange(context, db, 'accepted', invitation);
    return describeAccount(context, db, context.actor.id);
  });
}

export function declineInvitation(context, invitationId) {
  return context.transact(async db => {
    const invitation = await lockOwnInvitation(context, db, invitationId);
    await queries.deleteInvitation(db, invitation.orgId, invitationId);
    // No actor is recorded: the audit log would show the organisation a non-member's name.
    await recordInvitationChange({...context, actor: null}, db, 'declined', invitation);
    return describeAccount(context, db, context.actor.id);
  });
}
