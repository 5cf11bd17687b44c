import {getVisitStatus} from '@portico/domain/visits';
import {notifyVisitor} from './visitEvents.js';
import {listEndedOpenVisits} from './queries.js';
import {finishVisit} from './transitions.js';
import {lockVisitorAndVisit} from './visitAccess.js';
import {sendVisitEmail, VISIT_EMAIL_JOB} from './visitEmail.js';

async function finishEndedVisit(context, db, endedVisit) {
  const lockedVisit = await lockVisitorAndVisit(db, endedVisit);
  if (!lockedVisit) return;
  const status = getVisitStatus(lockedVisit, context.clock.now());
  if (status === lockedVisit.status) return;

  const visit = await finishVisit(context, db, lockedVisit, {status});
  if (status === 'expired') await notifyVisitor(context, db, visit, 'expired');
}

async function finishEndedVisits(context) {
  for (const visit of await listEndedOpenVisits(context.database, context.clock.now())) {
    await context.transact(db => finishEndedVisit(context, db, visit));
  }
}

export const jobs = [
  {name: VISIT_EMAIL_JOB, run: sendVisitEmail},
  {name: 'finish-ended-visits', cron: '* * * * *', run: finishEndedVisits},
];
