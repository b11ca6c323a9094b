import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import { routes } from '@/navigation/routes';
import { MEGABYTE } from '@/utils/fileSize';
import { buildPickedFile } from '@test/factories/attachments';
import { buildChurch, buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { createFakeServices } from '@test/fakes/services';
import { pressButton, typeInto } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { StubError, type StubHandlers } from '@test/stubApi';

const LOAD = 'GET /staff/churches/*/profile';
const SAVE = 'PUT /staff/churches/*/profile';
const UPLOAD = 'PUT /staff/churches/*/logo';
const PIN_LABEL = 'Coordinates or map link';

const profile = buildChurch({ address: '1 Kirkgate', latitude: 54.135, longitude: -1.52 });

async function renderProfile(handlers: StubHandlers = {}, services = createFakeServices()) {
  const { api } = await renderApp(routes.churchProfile(CHURCH_ID), {
    services,
    staffSession: buildStaffSession(),
    handlers: { [LOAD]: () => profile, [SAVE]: () => profile, ...handlers },
  });
  await screen.findByLabelText('Church name');
  return { api, services };
}

async function expectSaved(api: Awaited<ReturnType<typeof renderApp>>['api'], fields: object) {
  await screen.findByText('Church profile saved');
  expect(api.getRequests(SAVE)[0]?.body).toMatchObject(fields);
}

test('previews the name as it is typed', async () => {
  await renderProfile();

  await typeInto('Church name', 'Holy Trinity');

  expect(screen.getByRole('heading', { name: 'Holy Trinity' })).toBeOnTheScreen();
});

test.each([
  ['Keep the pin', { latitude: 54.135, longitude: -1.52 }],
  ['Remove the pin', { latitude: null, longitude: null }],
])('saves a changed address after "%s"', async (label, coordinates) => {
  const { api } = await renderProfile();
  await typeInto('Street', '9 Mill Lane');
  await pressButton('Save');

  await pressButton(label);

  await expectSaved(api, { address: '9 Mill Lane', ...coordinates });
});

test('does not ask about a pin that was dragged to the new address', async () => {
  const { api } = await renderProfile();
  await typeInto('Street', '9 Mill Lane');
  fireEvent(screen.getByLabelText('Map'), 'pinMove', { latitude: 54.2, longitude: -1.6 });

  await pressButton('Save');

  await expectSaved(api, { latitude: 54.2, longitude: -1.6 });
});

test('takes the pin from a pasted link in a build with no map', async () => {
  const { api } = await renderProfile({}, { ...createFakeServices(), MapView: null });
  await typeInto(PIN_LABEL, 'https://www.google.com/maps/@54.2,-1.6,17z');

  await pressButton('Save');

  await expectSaved(api, { latitude: 54.2, longitude: -1.6 });
});

test('explains that a short map link has no position', async () => {
  await renderProfile();
  await typeInto(PIN_LABEL, 'https://maps.app.goo.gl/a1B2c3');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/short links don’t include one/);
});

test('shows the server’s refusal of the website beside its field', async () => {
  const refusal = new StubError(422, 'invalid_input', { fields: { website: 'invalid_url' } });
  await renderProfile({ [SAVE]: () => refusal });
  await typeInto('Website', 'our page');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter a web address/);
});

test('keeps typed text, and its guard, when another editor’s change arrives', async () => {
  const { api } = await renderProfile();
  await typeInto('Phone', '01765 000000');
  api.handlers[LOAD] = () => ({ ...profile, postcode: 'HG4 1PB' });

  act(() => invalidateStaffChurch(CHURCH_ID));

  expect(await screen.findByDisplayValue('HG4 1PB')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('01765 000000')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('does not undo a change that another editor saved after the form opened', async () => {
  const { api } = await renderProfile();
  await typeInto('Phone', '01765 000000');
  api.handlers[LOAD] = () => ({ ...profile, postcode: 'HG4 1PB' });

  await pressButton('Save');

  await expectSaved(api, { phone: '01765 000000', postcode: 'HG4 1PB' });
});

describe('after the session expires during a save', () => {
  beforeEach(async () => {
    await renderProfile({ [SAVE]: () => new StubError(401, 'unauthorized') });
    await typeInto('Phone', '01765 000000');
    await pressButton('Save');
    await screen.findByText(/You’ve been signed out/);
    await screen.unmountAsync();
    await renderProfile();
  });

  test('restores the typed text', () => {
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('01765 000000');
  });

  test('asks before discarding the restored text', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('refuses a 25 MB logo before uploading it', async () => {
  const { services } = await renderProfile();
  services.filePicker.pickPhotos.mockResolvedValue([buildPickedFile({ size: 25 * MEGABYTE })]);

  await pressButton('Add a logo');

  expect(await screen.findByText('This file is 25 MB. The limit is 20 MB.')).toBeOnTheScreen();
});

test('keeps the chosen picture for a retry after a failed upload', async () => {
  const { api, services } = await renderProfile({
    [UPLOAD]: () => new StubError(503, 'storage_unavailable'),
  });
  services.filePicker.pickPhotos.mockResolvedValue([buildPickedFile()]);
  await pressButton('Add a logo');
  await pressButton('Use this logo');
  await screen.findByText(/^We couldn’t store this file/);
  api.handlers[UPLOAD] = api.handlers[LOAD] = () => ({ ...profile, logoUrl: '/logos/1-400x400' });

  await pressButton('Use this logo');

  expect(await screen.findByLabelText('Church logo')).toBeOnTheScreen();
});

test('removes the logo after confirmation', async () => {
  let logoUrl: string | null = '/logos/1-1200x300';
  await renderProfile({
    [LOAD]: () => ({ ...profile, logoUrl }),
    'DELETE /staff/churches/*/logo': () => void (logoUrl = null),
  });
  await pressButton('Remove logo');

  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByLabelText('Church logo')).not.toBeOnTheScreen());
});
