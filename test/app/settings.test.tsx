import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { markOccurrenceAdded } from '@/features/events/data/addedOccurrences.storage';
import { buildDatedOccurrence } from '@/features/events/domain/occurrences';
import { showPush } from '@/features/notifications/data/push.repository';
import { loadChurchCache } from '@/features/sync/data/churchCache.storage';
import { routes } from '@/navigation/routes';
import { getDeviceId } from '@/store/deviceId';
import { usePreferencesStore } from '@/store/preferences';
import { markPostRead } from '@/store/readMarks';
import { buildFollow, buildPost, buildSyncDelta, CHURCH_ID } from '@test/factories/churches';
import { buildEvent, buildOccurrence } from '@test/factories/events';
import { buildPush } from '@test/factories/pushes';
import { createFakeServices } from '@test/fakes/services';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE } from '@test/stubApi';

const SAVE_ROUTE = 'PUT /subscriptions';
const LIST_SWITCH = { name: 'Notifications for General' };
const follower = { follows: [buildFollow()], cachedDelta: buildSyncDelta() };

describe('My churches', () => {
  test('counts the unread posts that a sync brings', async () => {
    const posts = [buildPost(), buildPost({ id: 'post-2' })];

    await renderApp(routes.myChurches, {
      ...follower,
      handlers: { 'GET /sync': () => buildSyncDelta({ posts }) },
    });

    expect(await screen.findByRole('button', { name: /Ripon, 2 unread$/ })).toBeOnTheScreen();
  });

  test('unfollows with no swipe, and deletes the cache', async () => {
    const { api } = await renderApp(routes.myChurches, {
      ...follower,
      handlers: { 'DELETE /follows/*': () => undefined },
    });

    await pressButton('Options for St Anne’s');
    await pressButton('Unfollow this church');
    api.handlers['PUT /devices/*'] = () => ({ follows: [] });
    await pressButton('Unfollow');

    await screen.findByText('You no longer follow St Anne’s');
    expect(await loadChurchCache(CHURCH_ID)).toBeNull();
  });
});

describe('Settings', () => {
  test('saves a notification switch at once', async () => {
    const { api } = await renderApp(routes.settings, {
      ...follower,
      handlers: { [SAVE_ROUTE]: () => new Promise(() => {}) },
    });

    fireEvent.press(await screen.findByRole('switch', LIST_SWITCH));

    await waitFor(() => expect(screen.getByRole('switch', LIST_SWITCH)).not.toBeChecked());
    expect(api.getRequests(SAVE_ROUTE)[0]?.body).toEqual({
      churchId: CHURCH_ID,
      notifyEnabled: true,
      lists: [{ listId: 'general', subscribed: true, pushEnabled: false }],
    });
  });

  test('moves a switch back when its save fails', async () => {
    await renderApp(routes.settings, {
      ...follower,
      handlers: { [SAVE_ROUTE]: () => NETWORK_FAILURE },
    });

    fireEvent.press(await screen.findByRole('switch', LIST_SWITCH));

    await screen.findByText(/We couldn’t connect/);
    await waitFor(() => expect(screen.getByRole('switch', LIST_SWITCH)).toBeChecked());
  });

  test('greys the switches, and leads to the phone’s settings, when permission is denied', async () => {
    const services = createFakeServices();
    services.notifier.getPermission.mockResolvedValue('denied');
    await renderApp(routes.settings, { ...follower, services });

    await pressButton('Open phone settings');

    expect(await screen.findByRole('switch', LIST_SWITCH)).toBeDisabled();
    expect(services.externalApps.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('resizes the sample text, with no church followed', async () => {
    await renderApp(routes.settings);

    fireEvent.press(await screen.findByRole('radio', { name: 'Large' }));

    expect(screen.getByText(/^Join us on Sunday/)).toHaveStyle({ fontSize: 21 });
  });

  test('"Delete my data" leaves nothing of the old device', async () => {
    const { api, services } = await renderApp(routes.settings, {
      ...follower,
      handlers: { 'DELETE /devices/*': () => undefined },
    });
    const oldDeviceId = getDeviceId();
    markPostRead('post-1');
    await showPush(services.notifier, buildPush({ key: 'post:post-1' }));
    const occurrence = buildDatedOccurrence(buildOccurrence('2027-01-17'), 'Europe/London');
    await markOccurrenceAdded({ event: buildEvent(), occurrence });
    fireEvent.press(await screen.findByRole('radio', { name: 'Large' }));

    await pressButton('Delete my data');
    api.handlers['PUT /devices/*'] = () => ({ follows: [] });
    await pressButton('Delete everything');

    await screen.findByText('Your church, in your pocket');
    expect(api.getRequests('DELETE /devices/*')[0]?.path).toBe(`/devices/${oldDeviceId}`);
    expect(getDeviceId()).not.toBe(oldDeviceId);
    expect(usePreferencesStore.getState().textSize).toBe('m');
    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).not.toMatch(/church-1|post-1|event-1/);
  });

  test('"Delete my data" deletes the cache of a church that was never followed', async () => {
    await renderApp(routes.settings, {
      cachedDelta: buildSyncDelta(),
      handlers: { 'DELETE /devices/*': () => undefined },
    });

    await pressButton('Delete my data');
    await pressButton('Delete everything');

    await screen.findByText('Your data has been deleted');
    expect(await loadChurchCache(CHURCH_ID)).toBeNull();
  });

  test('"Delete my data" keeps the device when the server cannot be reached', async () => {
    await renderApp(routes.settings, {
      ...follower,
      handlers: { 'DELETE /devices/*': () => NETWORK_FAILURE },
    });
    const deviceId = getDeviceId();

    await pressButton('Delete my data');
    await pressButton('Delete everything');

    await screen.findByText(/We couldn’t connect/);
    expect(getDeviceId()).toBe(deviceId);
    expect(await loadChurchCache(CHURCH_ID)).not.toBeNull();
  });
});
