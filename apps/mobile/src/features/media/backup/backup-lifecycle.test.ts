import { onlineManager } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import {
  buildErrorResponse,
  createFakeApiServer,
  FAKE_API_URL,
} from '../../../../test/fakes/fake-api-server';
import { createFakeTokenStorage } from '../../../../test/fakes/fake-token-storage';
import { addLocalPhoto, createMediaDependencies } from '../../../../test/test-media';
import { loadSession } from '../../../infrastructure/session/session';
import { startPhotoBackup } from './backup-lifecycle';

let stopBackup;

/** A signed-out device with one photo. The server answers each upload with `buildResponse()`. */
async function startDevice(buildResponse = () => Response.json({ resolution: 'full' })) {
  const server = createFakeApiServer();
  server.routes['POST /media'] = buildResponse;
  const device = await createMediaDependencies();
  await addLocalPhoto(device);
  const session = await loadSession({
    database: { read: device.store.read, write: device.store.read },
    tokenStorage: createFakeTokenStorage(),
    apiUrl: FAKE_API_URL,
    fetch: server.fetch,
  });
  const { sessionToken, profile } = server.createSession('Alex');
  stopBackup = startPhotoBackup(device, session);

  async function countRequestsAfter(elapsedMs) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return server.requestLog.length;
  }
  async function signIn() {
    await session.start(sessionToken, profile);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { device, session, profile, signIn, countRequestsAfter };
}

function buildOutageResponse() {
  return buildErrorResponse(503, 'storage_unavailable');
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => {
  stopBackup();
  jest.useRealTimers();
});

describe('startPhotoBackup', () => {
  it('makes no request until the user signs in', async () => {
    const { signIn, countRequestsAfter } = await startDevice();
    expect(await countRequestsAfter(millisecondsInHour)).toBe(0);

    await signIn();

    expect(await countRequestsAfter(millisecondsInHour)).toBe(1);
  });

  it('uploads a photo when its card is saved', async () => {
    const { device, signIn, countRequestsAfter } = await startDevice();
    await signIn();

    await addLocalPhoto(device);

    expect(await countRequestsAfter(0)).toBe(2);
  });

  it('stops retrying at sign-out', async () => {
    const { session, signIn, countRequestsAfter } = await startDevice(buildOutageResponse);
    await signIn();

    await session.end();

    expect(await countRequestsAfter(millisecondsInHour)).toBe(1);
  });

  it('retries a failed upload on reconnect', async () => {
    const { signIn, countRequestsAfter } = await startDevice(buildOutageResponse);
    await signIn();

    onlineManager.setOnline(false);
    onlineManager.setOnline(true);

    expect(await countRequestsAfter(0)).toBe(2);
  });

  it('uploads a reduced photo again when the user buys Pro', async () => {
    const { session, profile, signIn, countRequestsAfter } = await startDevice();
    await signIn();

    await session.updateProfile({
      ...profile,
      isPro: true,
      proUntil: new Date(Date.now() + millisecondsInHour).toISOString(),
    });

    expect(await countRequestsAfter(0)).toBe(2);
  });
});
