import '@expo/metro-runtime';
import './browser/preview.css';

import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '../src/application/app-root';
import type { Services } from '../src/infrastructure/services';
import { registerDevMenuItems } from './controls/dev-menu';
import { isWideBrowserWindow, PreviewShell } from './controls/preview-shell';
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

const isBrowser = Platform.OS === 'web';
if (!isBrowser) registerDevMenuItems();
registerRootComponent(isBrowser && isWideBrowserWindow() ? PreviewShell : DevRoot);
