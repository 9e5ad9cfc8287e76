import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from './src/application/app-root';
import { deviceServices } from './src/infrastructure/device-services';

registerRootComponent(() => createElement(AppRoot, { services: deviceServices }));
