import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { runBackgroundRefresh } from '@/features/notifications/data/backgroundRefresh';
import { registerBackgroundTask } from '@/services/native/backgroundTask';
import { nativeServices } from '@/services/native/services';

void registerBackgroundTask(() => runBackgroundRefresh(nativeServices));
registerRootComponent(() => createElement(App, { services: nativeServices }));
