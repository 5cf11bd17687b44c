import {ApiError} from '@portico/domain/errors';
import {screen} from '@testing-library/react-native';
import {
  denyPermission,
  pressButton,
  scrollToListEnd,
  setDeviceLocation,
  setOffline,
  setUpOrganisation,
  typeInto,
} from '../../../test/index.js';

async function renderSiteForm() {
  const {renderAsAdmin} = await setUpOrganisation({hasSite: false});
  await renderAsAdmin('Sites');
  await pressButton('Add site');
}

describe('the list', () => {
  test('shows a skeleton while it loads', async () => {
    const {server, renderAsAdmin} = await setUpOrganisation();
    server.stubRoute('GET /sites', () => new Promise(() => {}));

    await renderAsAdmin('Sites');

    expect(screen.getByLabelText('Loading')).toBeBusy();
  });

  test('shows the empty state without sites', async () => {
    const {renderAsAdmin} = await setUpOrganisation({hasSite: false});

    await renderAsAdmin('Sites');

    expect(screen.getByText('Add your first site')).toBeOnTheScreen();
  });

  test('shows a server error in the words of the app', async () => {
    const {server, renderAsAdmin} = await setUpOrganisation();
    server.stubRoute('GET /sites', new ApiError('INTERNAL_ERROR', 'connection terminated'));

    await renderAsAdmin('Sites');

    expect(screen.getByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
  });

  test('loads on a retry after an error', async () => {
    const {server, renderAsAdmin} = await setUpOrganisation();
    const removeStub = server.stubRoute('GET /sites', new ApiError('INTERNAL_ERROR', 'failed'));
    await renderAsAdmin('Sites');
    removeStub();

    await pressButton('Try again');

    expect(screen.getByText('North Office')).toBeOnTheScreen();
  });

  test('appends the next page at the end of the list', async () => {
    const {server, organisation, renderAsAdmin} = await setUpOrganisation();
    const archivedSite = {
      ...organisation.site,
      id: server.createId(),
      name: 'Old Depot',
      archivedAt: '2027-01-04T10:00:00Z',
    };
    server.stubRoute('GET /sites', ({query}) =>
      query.cursor
        ? {items: [archivedSite], nextCursor: null}
        : {items: [organisation.site], nextCursor: 'page-2'},
    );
    await renderAsAdmin('Sites');

    await scrollToListEnd();

    expect(screen.getByText('North Office')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Restore site: Old Depot'})).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('fills the coordinates from the location of the phone', async () => {
    setDeviceLocation({lat: 40.4168, lng: -3.7038});
    await renderSiteForm();

    await pressButton('Use my location');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('40.416800');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-3.703800');
  });

  test('offers the system settings when location access is denied', async () => {
    denyPermission('location');
    await renderSiteForm();

    await pressButton('Use my location');

    expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  });

  test('refuses a radius under 50 m', async () => {
    await renderSiteForm();

    await typeInto('Radius', '20');
    await pressButton('Add site');

    expect(screen.getByText('Enter 50 or more')).toBeOnTheScreen();
  });

  test('keeps the input when saving fails', async () => {
    await renderSiteForm();
    await typeInto('Site name', 'Harbour Depot');
    await pressButton('Use my location');
    await setOffline(true);

    await pressButton('Add site');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Harbour Depot');
  });

  test('asks before going back with unsaved input', async () => {
    await renderSiteForm();
    await typeInto('Site name', 'Harbour Depot');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('goes back once the input is discarded', async () => {
    await renderSiteForm();
    await typeInto('Site name', 'Harbour Depot');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Add your first site')).toBeOnTheScreen();
  });

  test('shows a saved change in the list', async () => {
    const {renderAsAdmin} = await setUpOrganisation();
    await renderAsAdmin('Sites');
    await pressButton('North Office');

    await typeInto('Radius', '350');
    await pressButton('Save');

    expect(screen.getByText(/350.m radius/)).toBeOnTheScreen();
  });

  test('removes a site after confirmation', async () => {
    const {renderAsAdmin} = await setUpOrganisation();
    await renderAsAdmin('Sites');
    await pressButton('North Office');

    await pressButton('Remove site');
    await pressButton('Remove site');

    expect(screen.getByText('Add your first site')).toBeOnTheScreen();
  });
});
