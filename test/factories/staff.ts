import type { SignInResult, StaffAccount, StaffMember } from '@/api/generated/types.gen';

import { buildStaffList, buildStaffSession } from './churches';
import type { StubHandlers } from '../stubApi';

export function buildAccountSession(overrides: Partial<StaffAccount>): SignInResult {
  const session = buildStaffSession();
  return { ...session, staffUser: { ...session.staffUser, ...overrides } };
}

export function buildStaffMember(overrides: Partial<StaffMember> = {}): StaffMember {
  const { id, email, displayName } = buildStaffSession().staffUser;
  return { id, email, displayName, role: 'owner', hasSignedIn: true, ...overrides };
}

export const DASHBOARD_HANDLERS: StubHandlers = {
  'GET /staff/churches/*/dashboard': () => ({
    followerCount: 58,
    publishedPostCount: 12,
    scheduledPostCount: 2,
    draftPostCount: 1,
    upcomingEventCount: 5,
  }),
  'GET /staff/churches/*/lists': () => ({
    items: [buildStaffList({ subscriberCount: 41 })],
    nextCursor: null,
  }),
};
