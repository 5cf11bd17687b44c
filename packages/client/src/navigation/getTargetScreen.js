const TARGET_SCREENS = {
  approval: ({subject, id}) => ({name: 'ApprovalDetail', params: {subject, id}}),
  attendanceDay: ({id}) => ({name: 'AttendanceDay', params: {date: id}}),
  deletionRequests: () => ({name: 'DeletionRequests'}),
  face: () => ({name: 'FaceSettings'}),
  gateLog: () => ({name: 'GateLog'}),
  govId: () => ({name: 'GovId'}),
  hostedVisit: ({id}) => ({name: 'HostedVisitDetail', params: {id}}),
  leaveRequest: ({id}) => ({name: 'LeaveRequestDetail', params: {id}}),
  regularisation: ({id}) => ({name: 'RegularisationDetail', params: {id}}),
  security: ({id}) => ({name: 'Security', params: {tab: id}}),
  visit: ({id}) => ({name: 'VisitDetail', params: {id}}),
};

/** The `{name, params}` of the screen that a notification's target opens, or null. */
export function getTargetScreen(target) {
  return TARGET_SCREENS[target?.type]?.(target) ?? null;
}
