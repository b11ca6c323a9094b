import {
  createSession,
  deleteAccount,
  deleteSession,
  redeemMagicLink,
  requestMagicLink,
  updatePassword,
} from '@/api/generated/sdk.gen';
import type {
  MagicLinkCredentials,
  PasswordCredentials,
  PasswordUpdate,
  SignInResult,
} from '@/api/generated/types.gen';
import { invalidateAccount } from '@/features/staff/data/account.repository';
import { deleteAllUnsentPosts } from '@/features/staff-posts/data/unsentPost.storage';
import type { Services } from '@/services/types';
import { clearStaffSession, saveStaffSession, useStaffSessionStore } from '@/store/staffSession';

import type { LinkRequest } from '../domain/credentials';

/** Clears the phone at once, so that signing out works offline too. */
export async function signOut({ secureStorage }: Services): Promise<void> {
  const token = useStaffSessionStore.getState().session?.token;
  await clearStaffSession(secureStorage, { hasExpired: false });
  // If this request fails, no copy of the token remains, and the server expires it when idle.
  deleteSession({ headers: { Authorization: `Bearer ${token}` } }).catch(() => {});
}

async function startSession(services: Services, result: SignInResult): Promise<void> {
  const { session } = useStaffSessionStore.getState();
  if (session && session.staffUser.id !== result.staffUser.id) await signOut(services);
  await saveStaffSession(services.secureStorage, result);
}

export async function signInWithPassword(services: Services, body: PasswordCredentials) {
  await startSession(services, (await createSession({ body })).data);
}

export async function signInWithMagicLink(services: Services, body: MagicLinkCredentials) {
  await startSession(services, (await redeemMagicLink({ body })).data);
}

export async function sendMagicLink({ config }: Services, request: LinkRequest): Promise<void> {
  await requestMagicLink({ body: { ...request, churchId: config.fixedChurchId } });
}

export async function savePassword(body: PasswordUpdate): Promise<void> {
  await updatePassword({ body });
  void invalidateAccount();
}

export async function deleteOwnAccount(
  { secureStorage }: Services,
  staffUserId: string,
): Promise<void> {
  await deleteAccount();
  await clearStaffSession(secureStorage, { hasExpired: false });
  await deleteAllUnsentPosts(staffUserId);
}
