import { randomUUID } from 'node:crypto';

import { startRoutines } from '../src/features/routines/routine-repository';
import { renderApp } from './render-app';
import { createTestServices } from './test-services';
import { openDeviceStore } from './test-store';

/** Launches the app on a journal with one active routine named `text`. */
export async function renderAppWithRoutine(text: string, initialUrl = '/'): Promise<void> {
  const services = createTestServices();
  const store = await openDeviceStore(services);
  await store.write((writer) =>
    startRoutines(writer, [{ id: randomUUID(), text, startDate: '2020-01-01' }]),
  );
  await renderApp({ services, initialUrl });
}
