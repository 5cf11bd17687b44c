import {approveRequest, rejectRequest} from '../../test/factories/approvals.js';
import {createLeaveRequest, getLeaveBalance} from '../../test/factories/leave.js';

/** `offsets` are working days from today. A request without `decide` stays pending. */
function listLeavePlans({organisation: {admin}, teams: [first, second, third]}) {
  const decide = approveRequest;
  return [
    {person: admin, approver: admin, offsets: [5, 6, 7], reason: 'Family wedding', decide},
    {person: admin, approver: admin, offsets: [-9], typeName: 'Sick', reason: 'Flu', decide},
    {person: first.manager, offsets: [9, 10], reason: 'School holidays'},
    {person: second.manager, approver: admin, offsets: [2, 3], reason: 'City break', decide},
    {person: third.manager, offsets: [4], typeName: 'Casual', reason: 'Moving house'},
    {person: first.reports[0], approver: first.manager, offsets: [-7, -6], reason: 'Trip', decide},
    {person: first.reports[0], offsets: [14, 15, 16], reason: 'Visiting family in Valencia'},
    {
      person: first.reports[1],
      approver: first.manager,
      offsets: [-1, 0, 1],
      reason: 'Rest',
      decide,
    },
    {
      person: first.reports[2],
      approver: first.manager,
      offsets: [1],
      reason: 'Concert',
      decide: rejectRequest,
    },
    {
      person: second.reports[1],
      approver: second.manager,
      offsets: [-5, -4, -3],
      reason: 'Trip',
      decide,
    },
    {
      person: third.reports[2],
      approver: third.manager,
      offsets: [0],
      typeName: 'Sick',
      reason: 'Dentist',
      decide,
    },
  ];
}

/** Returns a Map from person id to the offsets of their approved leave. */
export async function seedLeave(server, demo) {
  const {calendar} = demo;
  const offsetsByPerson = new Map();
  for (const {person, approver, offsets, typeName, reason, decide} of listLeavePlans(demo)) {
    server.clock.setTime(calendar.getInstant(Math.min(offsets[0] - 3, -1), 11));
    const {typeId} = await getLeaveBalance(person, {name: typeName});
    const [from, to] = [offsets[0], offsets.at(-1)].map(calendar.getDate);
    const request = await createLeaveRequest(person, {typeId, from, to, reason});
    server.clock.advanceTime({hours: 3});
    await decide?.(approver, 'leave', request.id);
    if (decide === approveRequest) {
      offsetsByPerson.set(person.id, [...(offsetsByPerson.get(person.id) ?? []), ...offsets]);
    }
  }
  return offsetsByPerson;
}
