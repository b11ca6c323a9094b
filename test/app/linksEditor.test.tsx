import { act, screen } from '@testing-library/react-native';

import type { ReaderLink } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';
import { buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { pressButton, typeInto } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const LIST = 'GET /staff/churches/*/links';
const CREATE = 'POST /staff/churches/*/links';
const DELETE = 'DELETE /staff/churches/*/links/*';

const rota: ReaderLink = { id: 'rota', title: 'Rota', url: 'https://example.org', sortOrder: 0 };

function renderLinks(initialLinks: ReaderLink[] = []) {
  let links = initialLinks;
  return renderApp(routes.staffLinks(CHURCH_ID), {
    staffSession: buildStaffSession(),
    handlers: {
      [LIST]: () => ({ items: links, nextCursor: null }),
      [CREATE]: () => void (links = [rota]),
      [DELETE]: () => void (links = []),
    },
  });
}

async function addLink(url: string): Promise<void> {
  await pressButton('Add a link');
  await typeInto('Title', 'Rota');
  await typeInto('Web address', url);
  await pressButton('Save');
}

test('accepts an upper-case scheme and a trailing space', async () => {
  await renderLinks();

  await addLink('HTTPS://example.org ');

  expect(await screen.findByRole('button', { name: 'Edit Rota' })).toBeOnTheScreen();
});

test.each(['www.example.org', 'http://example.org', 'javascript:alert(1)'])(
  'says that %s must start with https://',
  async (url) => {
    const { api } = await renderLinks();

    await addLink(url);

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Start with https:\/\//);
    expect(api.getRequests(CREATE)).toEqual([]);
  },
);

test('asks before closing the sheet with typed text', async () => {
  await renderLinks([rota]);
  await pressButton('Edit Rota');
  await typeInto('Title', 'Flower rota');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Flower rota')).toBeOnTheScreen();
});

test('shows the empty state after the last link is deleted', async () => {
  await renderLinks([rota]);
  await pressButton('Edit Rota');
  await pressButton('Delete link');

  await pressButton('Delete');

  expect(await screen.findByText('No links yet')).toBeOnTheScreen();
});

test('disables saving while offline', async () => {
  const { services } = await renderLinks([rota]);
  await pressButton('Edit Rota');

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
