/** Refreshes the screens of the employee, their manager and the admins. */
export function publishAttendanceChange({realtime}, db, {id, managerId, orgId}) {
  realtime.publishChange(db, {topics: ['Attendance'], personIds: [id, managerId], orgId});
}
