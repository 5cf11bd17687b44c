import {unwrapBody} from '../support/apiClient.js';

/** The employee requests the deletion of their data, and the admin confirms it. */
export async function deleteEmployee(admin, employee) {
  const request = await unwrapBody(employee.api.post('/me/deletion-request'));
  await unwrapBody(admin.api.post(`/deletion-requests/${request.id}/confirm`));
}
