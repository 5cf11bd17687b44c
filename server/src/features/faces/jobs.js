import {EVIDENCE_RETENTION_DAYS} from '@portico/domain/face';
import {addDuration} from '../../platform/time.js';
import {clearEvidenceFrames} from './queries/attempts.js';

function deleteExpiredEvidence({database, clock}) {
  return clearEvidenceFrames(database, addDuration(clock.now(), {days: -EVIDENCE_RETENTION_DAYS}));
}

export const jobs = [
  {name: 'delete-expired-face-evidence', cron: '25 * * * *', run: deleteExpiredEvidence},
];
