import { fireEvent, screen } from '@testing-library/react-native';

import { routes } from '@/navigation/routes';
import { buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { buildStaffMember } from '@test/factories/staff';
import { pressButton, typeInto } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { StubError, type StubHandlers } from '@test/stubApi';

const LIST_ROUTE = 'GET /staff/churches/*/editors';
const OWNER = buildStaffMember();
const EDITOR = buildStaffMember({
  id: 'staff-2',
  email: 'youth@example.org',
  displayName: 'Youth leader',
  role: 'editor',
});

function renderEditors(handlers: StubHandlers, staffSession = buildStaffSession()) {
  return renderApp(routes.editors(CHURCH_ID), {
    staffSession,
    handlers: { [LIST_ROUTE]: () => ({ items: [OWNER, EDITOR] }), ...handlers },
  });
}

test('lists an editor after the invitation', async () => {
  const { api } = await renderEditors({ 'POST /staff/churches/*/editors': () => EDITOR });

  await pressButton('Invite an editor');
  await typeInto('Their email', 'new@example.org');
  const invited = { ...EDITOR, email: 'new@example.org', hasSignedIn: false };
  api.handlers[LIST_ROUTE] = () => ({ items: [OWNER, invited] });
  await pressButton('Send invitation');

  expect(await screen.findByText(/new@example.org\s+Invited/)).toBeOnTheScreen();
});

test('says that an address is already on the staff', async () => {
  await renderEditors({
    'POST /staff/churches/*/editors': () =>
      new StubError(409, 'conflict', { fields: { email: 'already_staff' } }),
  });

  await pressButton('Invite an editor');
  await typeInto('Their email', EDITOR.email);
  await pressButton('Send invitation');

  expect(await screen.findByText('This person is already on your staff.')).toBeOnTheScreen();
});

test('removes an editor only after confirmation', async () => {
  const route = 'DELETE /staff/churches/*/editors/staff-2';
  const { api } = await renderEditors({ [route]: () => undefined });

  await pressButton(/^Youth leader/);
  await pressButton('Remove from staff');
  expect(api.getRequests(route)).toHaveLength(0);
  await pressButton('Remove');

  expect(await screen.findByText('Removed from the staff')).toBeOnTheScreen();
  expect(api.getRequests(route)).toHaveLength(1);
});

test('makes an editor an owner', async () => {
  const route = 'PUT /staff/churches/*/editors/staff-2';
  const { api } = await renderEditors({ [route]: () => EDITOR });

  await pressButton(/^Youth leader/);
  fireEvent.press(screen.getByRole('radio', { name: /^Owner/ }));
  await pressButton('Save');

  expect(await screen.findByText('Role saved')).toBeOnTheScreen();
  expect(api.getRequests(route)[0]?.body).toEqual({ role: 'owner' });
});

test('explains why the last owner cannot leave', async () => {
  await renderEditors({
    'DELETE /staff/churches/*/editors/*': () => new StubError(409, 'last_owner'),
  });

  await pressButton(/\(you\)/);
  await pressButton('Leave the staff');
  await pressButton('Leave');

  expect(await screen.findByText(/A church needs an owner/)).toBeOnTheScreen();
});

test('does not load the staff for an editor', async () => {
  const { api } = await renderEditors({}, buildStaffSession('editor'));

  expect(await screen.findByText('Only for owners')).toBeOnTheScreen();
  expect(api.getRequests(LIST_ROUTE)).toEqual([]);
});
