import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { routes } from '@/navigation/routes';
import { buildChurch, buildFollow, buildSyncDelta, CHURCH_ID } from '@test/factories/churches';
import { renderApp } from '@test/renderApp';

const secondChurch = buildChurch({ id: 'church-2', name: 'Bethel Chapel' });

test.each(['push', 'replace'] as const)(
  '%s opens a second church from the first',
  async (method) => {
    await renderApp(routes.churchHome(CHURCH_ID), {
      follows: [buildFollow(), buildFollow({ church: secondChurch })],
      handlers: {
        'GET /sync': ({ query }) =>
          buildSyncDelta(query.churchId === secondChurch.id ? { church: secondChurch } : {}),
      },
    });
    await screen.findByRole('heading', { name: 'St Anne’s' });

    act(() => router[method](routes.churchHome(secondChurch.id)));

    expect(await screen.findByRole('heading', { name: 'Bethel Chapel' })).toBeOnTheScreen();
  },
);

test('an unknown address leads back to the start', async () => {
  const { getPathname } = await renderApp('/no/such/page');

  fireEvent.press(await screen.findByRole('button', { name: 'Go to the start' }));

  expect(getPathname()).toBe('/');
});
