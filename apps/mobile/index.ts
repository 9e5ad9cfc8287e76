import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from './src/application/app-root';
import { deviceServices } from './src/infrastructure/device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

const services = { ...deviceServices, apiUrl };
registerRootComponent(() => createElement(AppRoot, { services }));
