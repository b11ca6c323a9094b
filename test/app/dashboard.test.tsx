import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import { routes } from '@/navigation/routes';
import { buildChurch, buildFollow, buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { buildAccountSession, DASHBOARD_HANDLERS } from '@test/factories/staff';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE, StubError } from '@test/stubApi';

const OTHER_CHURCH = { ...buildChurch({ id: 'church-2', name: 'Zion' }), role: 'editor' } as const;
const TWO_CHURCH_SESSION = buildAccountSession({
  churches: [...buildStaffSession().staffUser.churches, OTHER_CHURCH],
});

function renderStaff(url: string, options: Parameters<typeof renderApp>[1] = {}) {
  return renderApp(url, {
    staffSession: buildStaffSession(),
    ...options,
    handlers: { ...DASHBOARD_HANDLERS, ...options.handlers },
  });
}

test('shows the counts of posts, events and subscribers', async () => {
  await renderStaff(routes.staff);

  expect(await screen.findByText('41 subscribers')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Published posts: 12' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upcoming events: 5' })).toBeOnTheScreen();
});

test('keeps the tools when the counts fail to load', async () => {
  await renderStaff(routes.staff, {
    handlers: { 'GET /staff/churches/*/dashboard': () => NETWORK_FAILURE },
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Posts/ })).toBeOnTheScreen();
});

test.each([
  ['owner', null, ['Editors', 'Your own app']],
  ['owner', CHURCH_ID, ['Editors']],
  ['editor', null, []],
] as const)(
  'shows an %s with fixedChurchId=%s the tools %j',
  async (role, fixedChurchId, tools) => {
    await renderStaff(routes.staff, {
      staffSession: buildStaffSession(role),
      config: { fixedChurchId },
    });

    await screen.findByText('41 subscribers');

    expect(['Editors', 'Your own app'].filter((title) => screen.queryByText(title))).toEqual(tools);
  },
);

test('switches church, and opens that church next time', async () => {
  const { getPathname } = await renderStaff(routes.staff, { staffSession: TWO_CHURCH_SESSION });

  await pressButton('Switch church');
  fireEvent.press(screen.getByRole('radio', { name: /^Zion/ }));
  await screen.findByRole('heading', { name: 'Zion' });
  act(() => router.replace(routes.staff));

  expect(await screen.findByRole('heading', { name: 'Zion' })).toBeOnTheScreen();
  expect(getPathname()).toBe(routes.dashboard(OTHER_CHURCH.id));
});

test('shows the church’s new name after a staff write', async () => {
  const { api } = await renderStaff(routes.staff);
  await screen.findByText('41 subscribers');

  const churches = [{ ...buildChurch({ name: 'All Saints' }), role: 'owner' as const }];
  api.handlers['GET /staff/account'] = () => buildAccountSession({ churches }).staffUser;
  invalidateStaffChurch(CHURCH_ID);

  expect(await screen.findByRole('heading', { name: 'All Saints' })).toBeOnTheScreen();
});

test('takes a removed editor out of the church’s screens at the next refusal', async () => {
  const { api } = await renderStaff(routes.staff, {
    handlers: { 'GET /staff/churches/*/editors': () => new StubError(404, 'not_found') },
  });
  await screen.findByText('41 subscribers');

  api.handlers['GET /staff/account'] = () => buildAccountSession({ churches: [] }).staffUser;
  await pressButton(/^Editors/);

  expect(await screen.findByText('You’re not on a church’s staff')).toBeOnTheScreen();
});

test('goes from the church’s news to the dashboard and back to the reader’s view', async () => {
  const { getPathname } = await renderStaff(routes.churchHome(CHURCH_ID), {
    follows: [buildFollow()],
  });

  await pressButton('Staff actions');
  await pressButton('Dashboard');
  await pressButton(/^View as reader/);

  expect(getPathname()).toBe(routes.churchHome(CHURCH_ID));
  expect(router.canGoBack()).toBe(false);
});

test('hides the action button from the staff of another church', async () => {
  await renderStaff(routes.churchHome(CHURCH_ID), {
    follows: [buildFollow()],
    staffSession: buildAccountSession({ churches: [OTHER_CHURCH] }),
  });

  await screen.findByRole('tab', { name: 'News' });

  expect(screen.queryByRole('button', { name: 'Staff actions' })).not.toBeOnTheScreen();
});
