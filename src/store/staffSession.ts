import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { SignInResult } from '@/api/generated/types.gen';
import type { SecureStorage } from '@/services/types';

const TOKEN_KEY = 'staffToken';
// The account is too large for secure storage. The copy lets staff screens open offline.
const ACCOUNT_KEY = 'staffAccount';

interface StaffSessionState {
  session: SignInResult | null;
  /** True if the server, and not the user, ended the last session. */
  hasExpired: boolean;
}

export const useStaffSessionStore = create<StaffSessionState>(() => ({
  session: null,
  hasExpired: false,
}));

export async function loadStaffSession(secureStorage: SecureStorage): Promise<void> {
  const [token, account] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    AsyncStorage.getItem(ACCOUNT_KEY),
  ]);
  const session = token && account ? { token, staffUser: JSON.parse(account) } : null;
  useStaffSessionStore.setState({ session, hasExpired: false });
}

export async function saveStaffSession(
  secureStorage: SecureStorage,
  session: SignInResult,
): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, session.token);
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(session.staffUser));
  useStaffSessionStore.setState({ session, hasExpired: false });
}

export async function clearStaffSession(
  secureStorage: SecureStorage,
  { hasExpired }: { hasExpired: boolean },
): Promise<void> {
  useStaffSessionStore.setState({ session: null, hasExpired });
  await Promise.all([secureStorage.removeItem(TOKEN_KEY), AsyncStorage.removeItem(ACCOUNT_KEY)]);
}
