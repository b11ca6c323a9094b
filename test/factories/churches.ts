import type {
  ChurchDetail,
  ChurchFollow,
  ReaderChurch,
  ReaderList,
  ReaderPost,
  SignInResult,
  StaffList,
  StaffRole,
  SyncDelta,
} from '@/api/generated/types.gen';

export const CHURCH_ID = 'church-1';

export function buildChurch(overrides: Partial<ReaderChurch> = {}): ReaderChurch {
  return {
    id: CHURCH_ID,
    name: 'St Anne’s',
    town: 'Ripon',
    suburb: null,
    postcode: null,
    address: null,
    country: 'GB',
    logoUrl: null,
    status: 'active',
    timeZone: 'Europe/London',
    phone: null,
    email: null,
    website: null,
    serviceTimes: null,
    latitude: null,
    longitude: null,
    hasStaff: true,
    ...overrides,
  };
}

export function buildList(overrides: Partial<ReaderList> = {}): ReaderList {
  const list = { id: 'general', name: 'General', description: null, sortOrder: 0 };
  return { ...list, visibility: 'public', ...overrides };
}

export function buildStaffList(overrides: Partial<StaffList> = {}): StaffList {
  return { ...buildList(), joinCode: null, subscriberCount: 0, ...overrides };
}

export function buildChurchDetail(overrides: Partial<ChurchDetail> = {}): ChurchDetail {
  return { ...buildChurch(), lists: [buildList()], links: [], ...overrides };
}

export function buildFollow(overrides: Partial<ChurchFollow> = {}): ChurchFollow {
  return {
    church: buildChurch(),
    notifyEnabled: true,
    followedAt: '2027-01-01T00:00:00Z',
    subscriptions: [{ listId: 'general', pushEnabled: true }],
    ...overrides,
  };
}

export function buildPost(overrides: Partial<ReaderPost> = {}): ReaderPost {
  const { id = 'post-1', publishAt = '2027-01-10T09:00:00Z' } = overrides;
  return {
    id,
    churchId: CHURCH_ID,
    listIds: ['general'],
    title: 'Harvest supper',
    body: 'All are welcome.',
    pinned: false,
    publishAt,
    editedAt: null,
    updatedAt: publishAt,
    attachments: [],
    sortKey: `${publishAt}_${id}`,
    ...overrides,
  };
}

export function buildSyncDelta(overrides: Partial<SyncDelta> = {}): SyncDelta {
  return {
    cursor: 'cursor-1',
    reset: true,
    church: buildChurch(),
    lists: [buildList()],
    links: [],
    posts: [],
    removedPostIds: [],
    events: [],
    removedEventIds: [],
    hasOlderPosts: false,
    ...overrides,
  };
}

export function buildStaffSession(role: StaffRole = 'owner'): SignInResult {
  return {
    token: 'session-token',
    staffUser: {
      id: 'staff-1',
      email: 'office@example.org',
      displayName: 'Parish office',
      hasPassword: true,
      churches: [{ ...buildChurch(), role }],
    },
  };
}
