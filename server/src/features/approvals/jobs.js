import {APPROVAL_REMINDER_HOURS} from '@portico/domain/approvals';
import {addDuration} from '../../platform/time.js';
import {notifyPeople} from '../notifications/service.js';
import {buildApprovalReminderNotification} from './notifications.js';
import {claimOverdueApproval} from './queries.js';
import {getSubjectSummary} from './subjects.js';

/** Returns false when no step is overdue. */
function sendNextReminder(context) {
  const remindedAt = context.clock.now();
  const reachedBefore = addDuration(remindedAt, {hours: -APPROVAL_REMINDER_HOURS});
  return context.transact(async db => {
    const approval = await claimOverdueApproval(db, {reachedBefore, remindedAt});
    if (!approval) return false;
    const {assigneeIds} = approval;
    const summary = await getSubjectSummary(context, db, approval);
    await notifyPeople(
      context,
      db,
      assigneeIds,
      buildApprovalReminderNotification(approval, summary),
    );
    context.realtime.publishChange(db, {topics: ['Approvals'], personIds: assigneeIds});
    return true;
  });
}

async function sendApprovalReminders(context) {
  let wasSent = true;
  while (wasSent) wasSent = await sendNextReminder(context);
}

export const jobs = [
  {name: 'send-approval-reminders', cron: '*/10 * * * *', run: sendApprovalReminders},
];
