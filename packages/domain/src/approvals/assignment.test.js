import fc from 'fast-check';
import {expect, test} from 'vitest';
import {resolveAssignees} from './assignment.js';

const PERSON_IDS = ['a', 'b', 'c', 'd'];
const personId = fc.constantFrom(...PERSON_IDS);
const level = fc.record({
  kind: fc.constantFrom('people', 'manager', 'host'),
  candidates: fc.array(
    fc.record({id: personId, active: fc.boolean(), roles: fc.subarray(['approver'])}),
    {maxLength: 3},
  ),
  adminIds: fc.subarray(PERSON_IDS, {minLength: 1}),
  requesterId: personId,
  earlierApproverIds: fc.subarray(PERSON_IDS, {maxLength: 2}),
});

test('assigns every level to somebody', () => {
  fc.assert(fc.property(level, input => resolveAssignees(input).assigneeIds.length > 0));
});

test('never assigns the requester while there is a second admin', () => {
  const levelWithTwoAdmins = level.filter(({adminIds}) => adminIds.length > 1);

  fc.assert(
    fc.property(
      levelWithTwoAdmins,
      input => !resolveAssignees(input).assigneeIds.includes(input.requesterId),
    ),
  );
});

test('assigns an earlier approver only as an exception', () => {
  fc.assert(
    fc.property(level, input => {
      const {assignment, assigneeIds} = resolveAssignees(input);

      fc.pre(assigneeIds.some(id => input.earlierApproverIds.includes(id)));
      expect(assignment).toBe('exception');
    }),
  );
});

test("assigns the second level of an admin's request to the one other admin again", () => {
  const assignees = resolveAssignees({
    kind: 'manager',
    candidates: [],
    adminIds: ['a', 'b'],
    requesterId: 'a',
    earlierApproverIds: ['b'],
  });

  expect(assignees).toEqual({assignment: 'exception', assigneeIds: ['b']});
});
