import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { nativeServices } from '@/services/native/services';

registerRootComponent(() => createElement(App, { services: nativeServices }));
