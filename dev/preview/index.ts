import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { keepHiddenScreensLaidOut } from './keepHiddenScreens';
import { previewServices } from './services/services';

keepHiddenScreensLaidOut();
registerRootComponent(() => createElement(App, { services: previewServices }));
