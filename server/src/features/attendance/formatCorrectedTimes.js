/** A correction's times in each language, for the audit log and notifications. */
export function formatCorrectedTimes({isAbsent, inTime, outTime}) {
  if (isAbsent) return {en: 'absent', es: 'ausente'};
  if (!outTime) return {en: `check-in at ${inTime}`, es: `entrada a las ${inTime}`};
  return {en: `${inTime}–${outTime}`, es: `${inTime}–${outTime}`};
}
