import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from './src/application/app-root';
import { deviceServices } from './src/infrastructure/device-services';

// app.config.js refuses a production build without this variable.
const services = { ...deviceServices, apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '' };
registerRootComponent(() => createElement(AppRoot, { services }));
