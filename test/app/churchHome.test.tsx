import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SyncDelta } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';
import {
  buildChurch,
  buildFollow,
  buildPost,
  buildSyncDelta,
  CHURCH_ID,
} from '@test/factories/churches';
import { createFakeServices } from '@test/fakes/services';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { StubError } from '@test/stubApi';

const HOME_URL = routes.churchHome(CHURCH_ID);
const follows = [buildFollow()];

function renderChurch(path: string, delta: Partial<SyncDelta>, services = createFakeServices()) {
  return renderApp(HOME_URL + path, { follows, services, cachedDelta: buildSyncDelta(delta) });
}

describe('home', () => {
  test('a hidden church says so, and can be unfollowed', async () => {
    const { api } = await renderApp(HOME_URL, {
      follows,
      cachedDelta: buildSyncDelta({ posts: [buildPost()] }),
      handlers: {
        'GET /sync': () => new StubError(410, 'church_hidden'),
        'DELETE /follows/*': () => undefined,
      },
    });
    await screen.findByText('This church is no longer available');

    await pressButton('Unfollow this church');
    api.handlers['PUT /devices/*'] = () => ({ follows: [] });
    await pressButton('Unfollow');

    expect(await screen.findByText('You don’t follow a church yet')).toBeOnTheScreen();
  });

  test('a slow sync shows a spinner and the age of the cache', async () => {
    await renderApp(HOME_URL, {
      follows,
      cachedDelta: buildSyncDelta(),
      handlers: { 'GET /sync': () => new Promise(() => {}) },
    });

    expect(await screen.findByLabelText('Updating', {}, { timeout: 3000 })).toBeOnTheScreen();
    expect(screen.getByText('Last updated just now')).toBeOnTheScreen();
  });

  test('a church with no staff says so', async () => {
    await renderChurch('', { church: buildChurch({ hasStaff: false }) });

    expect(await screen.findByRole('button', { name: 'Are you from this church?' })).toBeEnabled();
  });
});

describe('contact', () => {
  const church = buildChurch({ phone: '(202) 555-0142 ext. 12', latitude: 54, longitude: -1 });

  test('shows a phone number as typed, and dials its extension after a pause', async () => {
    const { services } = await renderChurch('/contact', { church });

    await pressButton('(202) 555-0142 ext. 12, Call the church');

    expect(services.externalApps.openUrl).toHaveBeenCalledWith('tel:2025550142,12');
  });

  test('says so when no app can place the call', async () => {
    const { services } = await renderChurch('/contact', { church });
    services.externalApps.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressButton(/Call the church/);

    expect(await screen.findByText('This phone has no app that can open that.')).toBeOnTheScreen();
  });

  test('opens the maps app from the address in a build with no map', async () => {
    const services = { ...createFakeServices({ config: { platform: 'android' } }), MapView: null };
    await renderChurch('/contact', { church }, services);

    await pressButton('Ripon, Open in maps');

    expect(services.externalApps.openUrl).toHaveBeenCalledWith('geo:54,-1?q=54,-1');
  });

  test('shows the recovery screen if the map fails to render', async () => {
    const MapView = () => {
      throw new Error('The map failed to render');
    };

    await renderChurch('/contact', { church }, { ...createFakeServices(), MapView });

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    // React logs the error that a boundary catches.
    jest.mocked(console.error).mockClear();
  });
});

describe('in-app browser', () => {
  const url = 'https://example.org/give?fund=Roof%20%26%20tower&next=%2Fthanks#form';

  async function openLink() {
    const links = [{ id: 'link-1', title: 'Give online', url, sortOrder: 0 }];
    const { services } = await renderChurch('/links', { links });
    await pressButton('Give online, example.org');
    return { services, webPage: await screen.findByLabelText('Web page') };
  }

  test('loads a link with its percent-encoding intact', async () => {
    const { webPage } = await openLink();

    expect(webPage).toHaveProp('initialUrl', url);
  });

  test('opens the current page externally', async () => {
    const { services, webPage } = await openLink();

    fireEvent(webPage, 'pageChange', { url: 'https://example.org/thanks', canGoBack: true });
    await pressButton('Open in your browser');

    expect(services.externalApps.openUrl).toHaveBeenCalledWith('https://example.org/thanks');
  });

  test('goes back through the history of the page', async () => {
    const { services, webPage } = await openLink();

    fireEvent(webPage, 'pageChange', { url: 'https://example.org/thanks', canGoBack: true });
    await pressButton('Previous page');

    expect(services.goBackInBrowser).toHaveBeenCalledTimes(1);
  });

  test('loads a failed page again', async () => {
    const { webPage } = await openLink();

    fireEvent(webPage, 'error');
    await pressButton('Try again');

    expect(screen.getByLabelText('Web page')).toHaveProp('initialUrl', url);
  });

  test('refuses a deep link to a script URL', async () => {
    const { getPathname } = await renderApp('/browser?url=javascript:alert(1)');

    await waitFor(() => expect(getPathname()).toBe('/'));
  });
});

describe('post', () => {
  function renderPost(body: string) {
    return renderChurch('/posts/post-1', { posts: [buildPost({ body })] });
  }

  test('turns the platform font scaling off for list markers and code blocks', async () => {
    await renderPost('3. Bread\n4. Soup\n\n```\nRota\n```');

    expect(await screen.findByText('4.')).toHaveProp('allowFontScaling', false);
    expect(screen.getByText('Rota')).toHaveProp('allowFontScaling', false);
  });

  test('hands no unknown scheme to the operating system', async () => {
    const { services } = await renderPost('[Pay here](intent://pay)');

    fireEvent.press(await screen.findByRole('link', { name: 'Pay here' }));

    expect(screen.getByText('That link can’t be opened.')).toBeOnTheScreen();
    expect(services.externalApps.openUrl).not.toHaveBeenCalled();
  });

  test('locks landscape from the full screen button', async () => {
    const { services } = await renderPost('All are welcome.');

    await pressButton('Full screen');

    expect(services.orientation.setMode).toHaveBeenCalledWith('landscape');
  });
});
