import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { routes } from '@/navigation/routes';
import { buildStaffList, buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { pressButton, typeInto } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE, StubError, type StubHandlers } from '@test/stubApi';

const LIST = 'GET /staff/churches/*/lists';
const CREATE = 'POST /staff/churches/*/lists';
const UPDATE = 'PUT /staff/churches/*/lists/*';
const DELETE = 'DELETE /staff/churches/*/lists/*';
const REPLACE_CODE = 'POST /staff/churches/*/lists/*/join-code';

const general = buildStaffList({ subscriberCount: 41 });
const council = buildStaffList({
  id: 'council',
  name: 'Council',
  visibility: 'private',
  joinCode: 'CANDLE27',
});

function renderLists(handlers: StubHandlers = {}) {
  return renderApp(routes.staffLists(CHURCH_ID), {
    staffSession: buildStaffSession(),
    handlers: {
      [LIST]: () => ({ items: [general, council], nextCursor: null }),
      [CREATE]: () => general,
      [UPDATE]: () => general,
      [DELETE]: () => undefined,
      ...handlers,
    },
  });
}

function chooseVisibility(name: RegExp): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}

test('offers to add the current followers to a new public list', async () => {
  const { api } = await renderLists();
  await pressButton('Add a list');
  await typeInto('Name', 'Choir');
  expect(screen.getByRole('switch', { name: /^Add current followers/ })).toBeChecked();

  await pressButton('Save');

  expect(await screen.findByText('List added')).toBeOnTheScreen();
  expect(api.getRequests(CREATE)[0]?.body).toMatchObject({
    name: 'Choir',
    visibility: 'public',
    subscribeFollowers: true,
  });
});

test('retries a failed creation with the same ID', async () => {
  const { api } = await renderLists({ [CREATE]: () => NETWORK_FAILURE });
  await pressButton('Add a list');
  await typeInto('Name', 'Choir');
  await pressButton('Save');
  await screen.findByText(/^We couldn’t connect/);

  api.handlers[CREATE] = () => general;
  await pressButton('Save');

  await screen.findByText('List added');
  const [firstRequest, secondRequest] = api.getRequests(CREATE);
  expect(firstRequest?.body).toHaveProperty('id');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

test('refuses a join code of five characters', async () => {
  const { api } = await renderLists();
  await pressButton('Edit Council');
  await typeInto('Join code', 'ABCDE');

  await pressButton('Save');

  expect(await screen.findByText('Use 6 to 32 characters.')).toBeOnTheScreen();
  expect(api.getRequests(UPDATE)).toEqual([]);
});

test('sends neither the code nor the visibility with a new name', async () => {
  const { api } = await renderLists();
  await pressButton('Edit Council');
  await typeInto('Name', 'PCC');

  await pressButton('Save');

  await screen.findByText('List saved');
  expect(api.getRequests(UPDATE)[0]?.body).toEqual({ name: 'PCC', description: '' });
});

test('warns that making a list private removes its subscribers', async () => {
  const { api } = await renderLists();
  await pressButton('Edit General');
  chooseVisibility(/^Private/);
  await pressButton('Save');
  await screen.findByText(/^Its 41 subscribers will be removed/);

  await pressButton('Make private');

  await screen.findByText('List saved');
  expect(api.getRequests(UPDATE)[0]?.body).toMatchObject({ visibility: 'private' });
});

test('keeps a list private if the warning about its history is cancelled', async () => {
  const { api } = await renderLists();
  await pressButton('Edit Council');
  chooseVisibility(/^Public/);
  await pressButton('Save');
  await screen.findByText(/including its past posts/);

  await pressButton('Cancel');

  expect(await screen.findByText('Edit list')).toBeOnTheScreen();
  expect(api.getRequests(UPDATE)).toEqual([]);
});

test('shares the join code with the names of its list and church', async () => {
  const { services } = await renderLists();

  await pressButton('Share code for Council');

  expect(services.externalApps.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/“Council” at St Anne’s.*CANDLE27$/),
  );
});

test.each([
  ['Change code', false],
  ['Change code and remove everyone', true],
])('shows the new code after "%s"', async (label, removeSubscribers) => {
  const { api } = await renderLists({
    [REPLACE_CODE]: () => ({ ...council, joinCode: 'K7M2PQ9X' }),
  });
  await pressButton('Change code for Council');
  api.handlers[LIST] = () => new Promise(() => {});

  await pressButton(label);

  expect(await screen.findByText('K7M2PQ9X')).toBeOnTheScreen();
  expect(api.getRequests(REPLACE_CODE)[0]?.body).toEqual({ removeSubscribers });
});

test('deletes a list after confirmation', async () => {
  const { api } = await renderLists();
  await pressButton('Edit Council');
  await pressButton('Delete list');
  api.handlers[LIST] = () => ({ items: [general], nextCursor: null });

  await pressButton('Delete');

  await waitFor(() => expect(screen.queryByText('Council')).not.toBeOnTheScreen());
  expect(api.getRequests(DELETE)[0]?.path).toMatch(/council$/);
});

test('explains that the last list cannot be deleted', async () => {
  await renderLists({ [DELETE]: () => new StubError(409, 'last_list') });
  await pressButton('Edit General');
  await pressButton('Delete list');

  await pressButton('Delete');

  expect(await screen.findByText(/needs at least one list/)).toBeOnTheScreen();
});

test('moves a list before the server answers', async () => {
  const { api } = await renderLists({ [UPDATE]: () => new Promise(() => {}) });

  await pressButton('Move Council up');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Move Council up' })).toBeDisabled(),
  );
  expect(api.getRequests(UPDATE)[0]?.body).toEqual({ sortOrder: 0 });
});

test('restores the order if a move fails', async () => {
  await renderLists({ [UPDATE]: () => NETWORK_FAILURE });

  await pressButton('Move Council up');

  await screen.findByText(/^The order wasn’t saved/);
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Move Council up' })).toBeEnabled(),
  );
});
