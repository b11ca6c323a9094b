import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { routes } from '@/navigation/routes';
import { buildStaffList, buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { buildOccurrence, buildStaffEvent } from '@test/factories/events';
import { pressButton, typeInto } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE, StubError, type StubHandlers } from '@test/stubApi';

const LIST_ROUTE = 'GET /staff/churches/*/events';
const CREATE_ROUTE = 'POST /staff/churches/*/events';
const GET_ROUTE = 'GET /staff/churches/*/events/*';
const UPDATE_ROUTE = 'PUT /staff/churches/*/events/*';
const DELETE_ROUTE = 'DELETE /staff/churches/*/events/*';
const CANCEL_ROUTE = 'PUT /staff/churches/*/events/*/cancellations/*';
const RESTORE_ROUTE = 'DELETE /staff/churches/*/events/*/cancellations/*';

const series = buildStaffEvent({ recurrence: 'FREQ=WEEKLY' });
const cancelledSeries = {
  ...series,
  occurrences: [buildOccurrence('2027-01-17T10:00:00Z', { cancelled: true })],
};

const HANDLERS: StubHandlers = {
  'GET /staff/churches/*/lists': () => ({ items: [buildStaffList()], nextCursor: null }),
  [LIST_ROUTE]: () => ({ items: [series], nextCursor: null }),
  [GET_ROUTE]: () => series,
  [CREATE_ROUTE]: () => series,
  [UPDATE_ROUTE]: () => series,
};

async function pickValue(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent.changeText(screen.getByLabelText('Picker value'), value);
}

/** Opens the editor from the staff list, with the button named `buttonName`. */
async function openEditor(buttonName: string | RegExp, handlers: StubHandlers = {}) {
  const app = await renderApp(routes.staffEvents(CHURCH_ID), {
    staffSession: buildStaffSession(),
    handlers: { ...HANDLERS, ...handlers },
  });
  await pressButton(buttonName);
  await screen.findByLabelText('Title');
  const listBodies = (route: string) => app.api.getRequests(route).map(({ body }) => body);
  return { ...app, listBodies };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') });
});

test('creates a monthly event with a reminder', async () => {
  const { listBodies } = await openEditor('Add an event');

  await typeInto('Title', 'Coffee morning');
  await pickValue('Start date', '2027-01-30');
  await pressButton(/^Repeats:/);
  fireEvent.press(screen.getByRole('radio', { name: 'The last Saturday of each month' }));
  fireEvent.press(screen.getByRole('radio', { name: '1 day' }));
  await pressButton('Save event');

  expect(await screen.findByText('Event saved')).toBeOnTheScreen();
  expect(listBodies(CREATE_ROUTE)).toMatchObject([
    {
      title: 'Coffee morning',
      start: '2027-01-30T10:00',
      end: '2027-01-30T11:00',
      recurrence: 'FREQ=MONTHLY;BYDAY=-1SA',
      reminderMinutes: 1440,
      listIds: ['general'],
    },
  ]);
});

test('blocks an end before the start', async () => {
  const { listBodies } = await openEditor(/^Morning Worship/);

  await pickValue('End time', '09:00');
  expect(await screen.findByText('The end can’t be before the start.')).toBeOnTheScreen();
  await pressButton('Save event');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(listBodies(UPDATE_ROUTE)).toEqual([]);
});

test('retries a failed creation with the same ID', async () => {
  const { api, listBodies } = await openEditor('Add an event', {
    [CREATE_ROUTE]: () => NETWORK_FAILURE,
  });
  await typeInto('Title', 'Quiz');
  await pressButton('Save event');
  await screen.findByText(/couldn’t connect/);

  api.handlers[CREATE_ROUTE] = () => series;
  await pressButton('Save event');

  await screen.findByText('Event saved');
  const [firstBody, secondBody] = listBodies(CREATE_ROUTE);
  expect(firstBody).toHaveProperty('id');
  expect(secondBody).toEqual(firstBody);
});

test('shows the server’s objection to the end', async () => {
  const fields = { end: 'too_long_to_repeat' };
  await openEditor(/^Morning Worship/, {
    [UPDATE_ROUTE]: () => new StubError(422, 'invalid_input', { fields }),
  });

  await pressButton('Save event');

  expect(await screen.findByText(/must be shorter than a week/)).toBeOnTheScreen();
});

test('ends a series', async () => {
  const { listBodies } = await openEditor(/^Morning Worship/);

  fireEvent.press(screen.getByRole('switch', { name: /^End the series/ }));
  await pickValue('Last date', '2027-03-28');
  await pressButton('Save event');

  await screen.findByText('Event saved');
  expect(listBodies(UPDATE_ROUTE)).toMatchObject([
    { recurrence: 'FREQ=WEEKLY;UNTIL=20270328', version: 1 },
  ]);
});

test('asks before discarding a changed time', async () => {
  await openEditor(/^Morning Worship/);

  await pickValue('Start time', '10:30');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a slow save does not close the screen that the user has gone back to', async () => {
  let respond = () => {};
  const response = new Promise<void>((resolve) => (respond = resolve));
  const { getPathname } = await openEditor(/^Morning Worship/, { [UPDATE_ROUTE]: () => response });
  await pressButton('Save event');
  await pressButton('Close');

  await act(async () => respond());

  await screen.findByText('Event saved');
  expect(getPathname()).toBe(routes.staffEvents(CHURCH_ID));
});

test('restores an unsaved event after the session expires', async () => {
  await openEditor('Add an event', { [CREATE_ROUTE]: () => new StubError(401, 'unauthorized') });
  await typeInto('Title', 'Quiz');
  await pickValue('Start date', '2027-01-30');
  await pressButton('Save event');
  await screen.findByText(/You’ve been signed out/);
  await screen.unmountAsync();

  const { listBodies } = await openEditor('Add an event');
  await pressButton('Save event');

  await screen.findByText('Event saved');
  expect(listBodies(CREATE_ROUTE)).toMatchObject([{ title: 'Quiz', start: '2027-01-30T10:00' }]);
});

test('offers to retry a page of events that failed to load', async () => {
  const { api } = await renderApp(routes.staffEvents(CHURCH_ID), {
    staffSession: buildStaffSession(),
    handlers: {
      [LIST_ROUTE]: ({ query }) =>
        query.cursor ? NETWORK_FAILURE : { items: [series], nextCursor: 'cursor-1' },
    },
  });
  await screen.findByRole('button', { name: 'Try again' });
  api.handlers[LIST_ROUTE] = () => ({
    items: [buildStaffEvent({ id: 'quiz', title: 'Quiz' })],
    nextCursor: null,
  });

  await pressButton('Try again');

  expect(await screen.findByText('Quiz')).toBeOnTheScreen();
});

test('explains that an event has been deleted', async () => {
  await renderApp(routes.editEvent(CHURCH_ID, series.id), {
    staffSession: buildStaffSession(),
    handlers: { ...HANDLERS, [GET_ROUTE]: () => new StubError(404, 'not_found') },
  });

  expect(await screen.findByText('This event has been deleted')).toBeOnTheScreen();
});

describe('when another editor has saved first', () => {
  async function saveStaleEdit() {
    const editor = await openEditor(/^Morning Worship/, {
      [UPDATE_ROUTE]: ({ body }) =>
        (body as { version: number }).version === 2 ? series : new StubError(409, 'stale_version'),
    });
    editor.api.handlers[GET_ROUTE] = () => ({ ...series, title: 'Their title', version: 2 });
    await typeInto('Title', 'My title');
    await pressButton('Save event');
    return editor;
  }

  test('can show their version', async () => {
    await saveStaleEdit();

    await pressButton('Use theirs');

    expect(await screen.findByDisplayValue('Their title')).toBeOnTheScreen();
  });

  test('can replace their version', async () => {
    const { listBodies } = await saveStaleEdit();

    await pressButton('Use mine');

    await screen.findByText('Event saved');
    expect(listBodies(UPDATE_ROUTE)[1]).toMatchObject({ title: 'My title', version: 2 });
  });
});

test.each([
  ['Cancel and tell subscribers', true],
  ['Cancel without telling', false],
])('cancels one date with “%s”', async (choice, sendPush) => {
  const { api } = await openEditor(/^Morning Worship/, { [CANCEL_ROUTE]: () => cancelledSeries });
  api.handlers[GET_ROUTE] = () => cancelledSeries;

  await pressButton(/^Cancel Sun/);
  await pressButton(choice);

  expect(await screen.findByRole('button', { name: /^Restore Sun/ })).toBeOnTheScreen();
  expect(api.getRequests(CANCEL_ROUTE)).toMatchObject([
    { path: expect.stringMatching(/2027-01-17$/), body: { sendPush } },
  ]);
});

test('restores a cancelled date', async () => {
  const { api } = await openEditor(/^Morning Worship/, {
    [GET_ROUTE]: () => cancelledSeries,
    [RESTORE_ROUTE]: () => series,
  });
  api.handlers[GET_ROUTE] = () => series;

  await pressButton(/^Restore Sun/);

  expect(await screen.findByRole('button', { name: /^Cancel Sun/ })).toBeOnTheScreen();
});

test('deletes an event after confirmation, and updates the list', async () => {
  const { api } = await openEditor(/^Morning Worship/, { [DELETE_ROUTE]: () => undefined });
  api.handlers[LIST_ROUTE] = () => ({ items: [], nextCursor: null });

  await pressButton('Delete event');
  await pressButton('Delete');

  expect(await screen.findByText('No upcoming events')).toBeOnTheScreen();
  expect(api.getRequests(DELETE_ROUTE)).toHaveLength(1);
});

test('disables saving while offline', async () => {
  const { services } = await openEditor('Add an event');

  services.connectivity.setOnline(false);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save event' })).toBeDisabled());
});
