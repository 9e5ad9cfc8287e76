import '@expo/metro-runtime';
import './browser/preview.css';

import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { AppRoot } from '../src/application/app-root';
import type { Services } from '../src/infrastructure/services';
import { DevCommandBridge } from './dev-commands';
import { createDevServices } from './dev-services';
import { TestLoginChooser } from './test-logins';

function DevRoot() {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    void createDevServices().then(setServices);
  }, []);
  if (!services) return null;
  return (
    <AppRoot services={services}>
      <DevCommandBridge />
      <TestLoginChooser />
    </AppRoot>
  );
}

registerRootComponent(DevRoot);
