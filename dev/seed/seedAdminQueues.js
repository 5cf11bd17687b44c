import {failFaceChecks, requestWebcam} from '../../test/factories/security.js';

/** Gives the admin a face mismatch and a webcam request to review. */
export async function seedAdminQueues(server, {calendar, teams}) {
  const [mateo, aiko] = teams[1].reports;
  server.clock.setTime(calendar.getInstant(-1, 19, 5));
  await failFaceChecks(server, mateo, 1);
  server.clock.advanceTime({minutes: 12});
  await requestWebcam(server, aiko);
}
