import {DECISIONS} from './catalogue.js';

function describeStep(step, viewer, isViewerStaff) {
  const {approvalRound, level, kind, status, decidedAt} = step;
  const publicFields = {approvalRound, level, kind, status, decidedAt};
  if (!isViewerStaff) {
    return {
      ...publicFields,
      name: null,
      assignment: 'chain',
      approverName: null,
      assigneeNames: [],
      isAssignedToViewer: false,
      comment: status === 'rejected' ? step.comment : null,
    };
  }
  const {name, assignment, approverName, assigneeNames, comment} = step;
  const isAssignedToViewer = step.assigneeIds.includes(viewer.id);
  return {
    ...publicFields,
    name,
    assignment,
    approverName,
    assigneeNames,
    isAssignedToViewer,
    comment,
  };
}

/**
 * The progress reply for the latest round, from the steps of all rounds. A viewer from outside the
 * organisation learns nothing about its staff.
 */
export function describeProgress(approval, steps, viewer) {
  const {status, level, approvalRound} = approval;
  const isViewerStaff = viewer.orgId === approval.orgId;
  const describedSteps = steps.map(step => describeStep(step, viewer, isViewerStaff));
  return {
    status,
    level,
    approvalRound,
    steps: describedSteps.filter(step => step.approvalRound === approvalRound),
    earlierSteps: describedSteps.filter(
      step => step.approvalRound < approvalRound && DECISIONS.includes(step.status),
    ),
  };
}
