import { renderRouter } from 'expo-router/testing-library';
import type { StoreApi } from 'zustand';

import type { ChurchFollow, SignInResult, SyncDelta } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { buildAppStateQuery } from '@/features/shell/data/appState';
import { AppProviders } from '@/features/shell/presentation/components/AppProviders';
import { followsQuery } from '@/features/subscriptions/data/follow.repository';
import { saveChurchCache } from '@/features/sync/data/churchCache.storage';
import { mergeSyncDelta } from '@/features/sync/domain/churchCache';
import { useDialogStore } from '@/store/dialog';
import { usePreferencesStore } from '@/store/preferences';
import { useReadMarksStore } from '@/store/readMarks';
import { saveStaffSession } from '@/store/staffSession';
import { useToastStore } from '@/store/toast';

import { buildSyncDelta } from './factories/churches';
import { createFakeServices, type FakeServices, type FakeServicesOptions } from './fakes/services';
import { stubApi, type StubHandlers } from './stubApi';

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

interface RenderAppOptions extends FakeServicesOptions {
  handlers?: StubHandlers;
  follows?: ChurchFollow[];
  /** The church's cache, from an earlier launch. */
  cachedDelta?: SyncDelta;
  staffSession?: SignInResult;
  services?: FakeServices;
}

/** Launches the whole app at `url`, with fake device services and a stubbed server. */
export async function renderApp(url: string, options: RenderAppOptions = {}) {
  const { follows = [], cachedDelta, staffSession } = options;
  const services = options.services ?? createFakeServices(options);
  const api = stubApi({
    'PUT /devices/*': () => ({ platform: 'ios', textSize: 'm', follows }),
    'GET /sync': ({ query }) => (query.since ? undefined : buildSyncDelta()),
    'GET /staff/account': () => staffSession?.staffUser,
    ...options.handlers,
  });

  resetStore(useDialogStore);
  resetStore(usePreferencesStore);
  resetStore(useReadMarksStore);
  resetStore(useToastStore);
  queryClient.setQueryData(followsQuery.queryKey, follows);
  if (staffSession) await saveStaffSession(services.secureStorage, staffSession);
  if (cachedDelta) {
    await saveChurchCache(mergeSyncDelta(null, cachedDelta, new Date().toISOString()), null);
  }
  await queryClient.prefetchQuery(buildAppStateQuery(services));

  const view = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return { services, api, getPathname: view.getPathname };
}
