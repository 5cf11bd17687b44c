import {createEmployee, createOrganisation} from '../../../test/factories/accounts.js';
import {checkPage, expect, test, waitForSocket} from '../support/index.js';

let organisation;

/** A deletion request notifies the admins and targets the list of requests. */
async function notifyAdmin(server, name = 'Arjun Rao') {
  const employee = await createEmployee(server, organisation, {name});
  await employee.api.post('/me/deletion-request');
}

test.beforeEach(async ({server}) => {
  organisation = await createOrganisation(server);
});

test('shows an empty inbox', async ({page, signIn}) => {
  await signIn(organisation.admin, '/notifications');

  await expect(page.getByText('No notifications yet')).toBeVisible();
  await checkPage(page, 'notifications-empty');
});

test('opens the item of a notification and marks it read', async ({page, server, signIn}) => {
  await notifyAdmin(server);
  await notifyAdmin(server, 'Priya Shah');
  await signIn(organisation.admin, '/settings');
  await page.getByRole('link', {name: 'Notifications, 2 unread'}).click();
  await expect(page.getByText(/Priya Shah/)).toBeVisible();
  await checkPage(page, 'notifications');

  await page.getByRole('main').getByRole('button', {name: /delet/i}).first().click();

  await expect(page).toHaveURL('/admin/deletion-requests');
  await expect(page.getByRole('link', {name: 'Notifications, 1 unread'})).toBeVisible();
});

test('marks every notification read', async ({page, server, signIn}) => {
  await notifyAdmin(server);
  await signIn(organisation.admin, '/notifications');

  await page.getByRole('button', {name: 'Mark all as read'}).click();

  await expect(page.getByText('You’re all caught up')).toBeVisible();
});

test('shows a live notification as a toast without browser permission', async ({
  page,
  server,
  signIn,
}) => {
  await Promise.all([waitForSocket(page), signIn(organisation.admin, '/settings')]);

  await notifyAdmin(server);

  await expect(page.getByRole('alert')).toContainText('Arjun Rao');
  await expect(page.getByRole('link', {name: 'Notifications, 1 unread'})).toBeVisible();
});

test('opens the item when a browser notification is clicked', async ({page, server, signIn}) => {
  // Headless Chromium has no notification centre, so this stand-in clicks what it is shown.
  await page.addInitScript(() => {
    window.Notification = class extends EventTarget {
      static permission = 'granted';
      constructor() {
        super();
        queueMicrotask(() => this.dispatchEvent(new Event('click')));
      }
      close() {}
    };
  });
  await Promise.all([waitForSocket(page), signIn(organisation.admin, '/settings')]);
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();

  await notifyAdmin(server);

  await expect(page).toHaveURL('/admin/deletion-requests');
});
