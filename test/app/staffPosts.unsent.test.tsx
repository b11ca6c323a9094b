import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { Chip } from '@/components/ui/Chip';
import { markdownParser } from '@/features/posts/domain/markdown';
import { useStaffSessionStore } from '@/store/staffSession';
import { buildStaffSession } from '@test/factories/churches';
import { buildStaffPost } from '@test/factories/staffPosts';
import { pressButton, typeInto } from '@test/interactions';
import { NETWORK_FAILURE, StubError } from '@test/stubApi';

import { CREATE_ROUTE, fillNewPost, renderEditor, renderPostList } from './staffPosts.support';

const AUTOSAVE_DELAY_MS = 700;

/** Keeps only what was in storage before the unmount, as a killed process does. */
async function killApp(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS));
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await screen.unmountAsync();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
  queryClient.clear();
}

test('restores a new post after an app kill, with no connection', async () => {
  await renderEditor();
  await typeInto('Message', 'Half a thought');
  await killApp();

  await renderEditor({ isOnline: false });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('opens the unsent changes of a saved post with no connection', async () => {
  await renderEditor({ posts: [buildStaffPost()] });
  await typeInto('Message', 'Corrected');
  await killApp();
  await renderPostList({ isOnline: false });

  await pressButton('Harvest supper, Changes only on this phone');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Corrected');
});

test('keeps the post ID across an app kill, so a retry makes one post', async () => {
  const firstRun = await renderEditor({ handlers: { [CREATE_ROUTE]: () => NETWORK_FAILURE } });
  await fillNewPost();
  await pressButton('Save draft');
  await screen.findByText(/We couldn’t connect/);
  await killApp();
  const secondRun = await renderEditor();

  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect(secondRun.listBodies(CREATE_ROUTE)).toEqual(firstRun.listBodies(CREATE_ROUTE));
});

test('keeps the text when the session expires', async () => {
  await renderEditor({ handlers: { [CREATE_ROUTE]: () => new StubError(401, 'unauthorized') } });
  await fillNewPost();
  await pressButton('Save draft');
  await waitFor(() => expect(useStaffSessionStore.getState().hasExpired).toBe(true));
  expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen();
  await killApp();

  await renderEditor();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Carol service');
});

test('does not show one staff user’s unsent text to another', async () => {
  await renderEditor();
  await typeInto('Title', 'Carol service');
  await killApp();
  const { token, staffUser } = buildStaffSession();

  await renderEditor({ staffSession: { token, staffUser: { ...staffUser, id: 'staff-2' } } });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test.each([
  [['Close', 'Finish later'], 'Carol service'],
  [['Close', 'Discard changes'], ''],
  [['Save draft'], ''],
])('after %j, the next new post has the title %j', async (buttonNames, expectedTitle) => {
  await renderEditor();
  await typeInto('Title', 'Carol service');

  for (const name of buttonNames) await pressButton(name);
  await pressButton('Write a post');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(expectedTitle);
});

test('closes an unchanged post with no question', async () => {
  await renderEditor({ posts: [buildStaffPost()] });

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Write a post' })).toBeOnTheScreen();
});

test('typing in a long draft renders no other field, parses nothing and writes once', async () => {
  const body = 'a'.repeat(19_900);
  await renderEditor({ posts: [buildStaffPost({ body })] });
  await screen.findByRole('checkbox', { name: 'General' });
  await typeInto('Message', `${body}b`);
  // React gives an element new props each time that its parent renders.
  const getChipProps = () => screen.UNSAFE_getAllByType(Chip).at(-1)?.props;
  const chipProps = getChipProps();
  const parse = jest.spyOn(markdownParser, 'parse');
  jest.mocked(AsyncStorage.setItem).mockClear();

  for (const suffix of ['bc', 'bcd', 'bcde']) await typeInto('Message', body + suffix);
  await act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS));

  expect(getChipProps()).toBe(chipProps);
  expect(parse).not.toHaveBeenCalled();
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});
