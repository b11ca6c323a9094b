import { screen, waitFor } from '@testing-library/react-native';

import { routes } from '@/navigation/routes';
import { buildChurch, buildChurchDetail, buildFollow, CHURCH_ID } from '@test/factories/churches';
import { pressButton, typeInto } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE, StubError } from '@test/stubApi';

const PREVIEW_URL = routes.churchPreview(CHURCH_ID);
const REQUEST_ROUTE = 'POST /church-requests';
const otherFollow = buildFollow({ church: buildChurch({ id: 'church-2' }) });

describe('launch', () => {
  test.each([
    ['one church', [buildFollow()], routes.churchHome(CHURCH_ID)],
    ['two churches', [buildFollow(), otherFollow], routes.myChurches],
  ])('with %s followed, skips the search', async (_, follows, expectedPathname) => {
    const { getPathname } = await renderApp('/', { follows });

    await waitFor(() => expect(getPathname()).toBe(expectedPathname));
  });

  test('restores the follows of a phone that kept only its device ID', async () => {
    const { getPathname } = await renderApp('/', {
      handlers: { 'PUT /devices/*': () => ({ follows: [buildFollow()] }) },
    });

    await waitFor(() => expect(getPathname()).toBe(routes.churchHome(CHURCH_ID)));
  });
});

describe('search', () => {
  test('is disabled while offline', async () => {
    await renderApp('/', { isOnline: false });

    expect(await screen.findByText(/Search needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Search for a church')).toHaveProp('readOnly', true);
  });

  test('offers the request form after 50 other matches', async () => {
    const items = Array.from({ length: 50 }, (_, index) =>
      buildChurch({ id: `church-${index}`, name: 'St Mary’s' }),
    );
    await renderApp('/', { handlers: { 'GET /churches': () => ({ items, nextCursor: null }) } });

    await typeInto('Search for a church', 'St Mary’s');
    await screen.findAllByRole('button', { name: /^St Mary’s/ });
    await pressButton('Can’t find your church?');

    expect(
      await screen.findByRole('button', { name: 'Country: United Kingdom' }),
    ).toBeOnTheScreen();
  });
});

describe('preview', () => {
  test('opens a church that is already followed', async () => {
    const { getPathname } = await renderApp(PREVIEW_URL, {
      follows: [buildFollow()],
      handlers: { 'GET /churches/*': () => buildChurchDetail() },
    });

    await pressButton('Open');

    expect(getPathname()).toBe(routes.churchHome(CHURCH_ID));
  });

  test('does not offer to follow a hidden church', async () => {
    await renderApp(PREVIEW_URL, {
      handlers: { 'GET /churches/*': () => new StubError(410, 'church_hidden') },
    });

    expect(await screen.findByText('This church is no longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Follow' })).not.toBeOnTheScreen();
  });
});

describe('request form', () => {
  test('files a request for a listed church that has no staff', async () => {
    const { api } = await renderApp(PREVIEW_URL, {
      handlers: {
        'GET /churches/*': () => buildChurchDetail({ hasStaff: false }),
        [REQUEST_ROUTE]: () => ({}),
      },
    });

    await pressButton('Are you from this church?');
    await typeInto('Your email', 'warden@example.org');
    await pressButton('Send request');

    expect(await screen.findByText(/Request sent/)).toBeOnTheScreen();
    expect(api.getRequests(REQUEST_ROUTE)[0]?.body).toMatchObject({
      churchId: CHURCH_ID,
      churchName: 'St Anne’s',
      town: 'Ripon',
      email: 'warden@example.org',
    });
  });

  test('keeps the typed text when sending fails', async () => {
    await renderApp('/request-church?churchName=Minster', {
      handlers: { [REQUEST_ROUTE]: () => NETWORK_FAILURE },
    });

    await typeInto('Town', 'Ripon');
    await typeInto('Your email', 'warden@example.org');
    await pressButton('Send request');

    expect(await screen.findByText(/We couldn’t connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Town')).toHaveDisplayValue('Ripon');
  });
});

describe('custom-named app', () => {
  const config = { appName: 'St Anne’s Ripon', fixedChurchId: CHURCH_ID };

  test('starts at List choices, under its own name', async () => {
    await renderApp('/', { config, handlers: { 'GET /churches/*': () => buildChurchDetail() } });

    expect(await screen.findByRole('switch', { name: 'General' })).toBeChecked();
    expect(screen.getByRole('heading', { name: 'St Anne’s Ripon' })).toBeOnTheScreen();
  });

  test.each([
    routes.search,
    routes.myChurches,
    '/request-church',
    PREVIEW_URL,
    routes.listChoices('church-2'),
    routes.churchHome('church-2'),
    routes.post('church-2', 'post-1'),
    routes.attachment('church-2', 'post-1', 'attachment-1'),
    routes.event('church-2', 'event-1', '').pathname,
  ])('sends a link to %s to its own church', async (url) => {
    const { getPathname } = await renderApp(url, { config, follows: [buildFollow()] });

    await waitFor(() => expect(getPathname()).toBe(routes.churchHome(CHURCH_ID)));
  });
});
