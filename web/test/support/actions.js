export async function selectOption(page, fieldLabel, optionName) {
  await page.getByRole('combobox', {name: fieldLabel}).click();
  await page.getByRole('option', {name: optionName}).click();
}

export async function setLocation(page, {lat, lng, accuracyM = 10}) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({latitude: lat, longitude: lng, accuracy: accuracyM});
}

/** The shell starts preloading pages as it appears, which can be after `networkidle`. */
async function waitForPreloadedPages(page) {
  await page.locator('h1').waitFor();
  await page.locator('link[rel="modulepreload"]').evaluateAll(async links => {
    await Promise.all(links.map(link => import(link.href)));
  });
  await page.waitForFunction(() =>
    [...document.querySelectorAll('link[rel="stylesheet"]')].every(link => link.sheet),
  );
}

export async function goOffline(page) {
  await page.waitForLoadState('networkidle');
  await waitForPreloadedPages(page);
  await page.context().setOffline(true);
}

export function goOnline(page) {
  return page.context().setOffline(false);
}

/** Presses a button of the dialog that is on top. */
export function pressDialogButton(page, name) {
  return page.getByRole('dialog').getByRole('button', {name, exact: true}).click();
}

export async function selectMenuItem(page, menuLabel, itemName) {
  await page.getByRole('button', {name: menuLabel}).click();
  await page.getByRole('menuitem', {name: itemName}).click();
}

/** Call before signIn. Resolves once the server has accepted the page's socket. */
export async function waitForSocket(page) {
  const socket = await page.waitForEvent('websocket');
  // '40' is socket.io's CONNECT packet.
  await socket.waitForEvent('framereceived', ({payload}) => payload.startsWith('40'));
}
