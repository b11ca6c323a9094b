import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/features/shell/presentation/components/AppProviders';
import type { Services } from '@/services/types';

const routeContext = require.context('./app');

/** Each entry point passes the `services` of its own platform. */
export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
