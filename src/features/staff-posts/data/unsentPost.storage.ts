import AsyncStorage from '@react-native-async-storage/async-storage';

import { runSerially } from '@/utils/serialQueue';

import type { EditOwner, PostEdit, UnsentPost } from '../domain/postEdit';

/** A change to `UnsentPost` needs a higher version, and a migration in `parseUnsentPost`. */
const FORMAT_VERSION = 1;
const QUEUE_KEY = 'unsentPosts';

function buildUserPrefix(staffUserId: string): string {
  return `unsentPost/${staffUserId}/`;
}

function buildKeyPrefix({ staffUserId, churchId }: EditOwner): string {
  return `${buildUserPrefix(staffUserId)}${churchId}/`;
}

function buildKey(edit: PostEdit): string {
  return buildKeyPrefix(edit) + edit.postId;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** A value that another release wrote is left in storage, for that release to read. */
function parseUnsentPost(json: string | null): UnsentPost | null {
  const stored = json === null ? null : JSON.parse(json);
  return stored?.formatVersion === FORMAT_VERSION ? stored.unsentPost : null;
}

export function saveUnsentPost(unsentPost: UnsentPost): Promise<void> {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, unsentPost });
  return runSerially(QUEUE_KEY, () => AsyncStorage.setItem(buildKey(unsentPost.edit), json));
}

export function deleteUnsentPost(edit: PostEdit): Promise<void> {
  return runSerially(QUEUE_KEY, () => AsyncStorage.removeItem(buildKey(edit)));
}

/** Deletes the unsent posts of `staffUserId` in every church. */
export function deleteAllUnsentPosts(staffUserId: string): Promise<void> {
  return runSerially(QUEUE_KEY, async () =>
    AsyncStorage.multiRemove(await listKeys(buildUserPrefix(staffUserId))),
  );
}

/** Returns the most recently stored post first. */
export function listUnsentPosts(owner: EditOwner): Promise<UnsentPost[]> {
  return runSerially(QUEUE_KEY, async () => {
    const keys = await listKeys(buildKeyPrefix(owner));
    const jsonValues = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
    return jsonValues
      .flatMap((json) => parseUnsentPost(json) ?? [])
      .sort((first, second) => second.storedAt.localeCompare(first.storedAt));
  });
}
