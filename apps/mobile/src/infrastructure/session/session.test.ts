import { createFakeTokenStorage } from '../../../test/fakes/fake-token-storage';
import { launchSyncDevice } from '../../../test/sync-device';
import { createSyncFixture } from '../../../test/sync-fixture';

let fixture;
beforeEach(async () => {
  fixture = await createSyncFixture();
  await fixture.signIn();
});
afterEach(() => fixture.stop());

async function loadSessionState(options) {
  const device = await launchSyncDevice({
    fetch: () => Promise.reject(new TypeError('offline')),
    ...options,
  });
  device.stop();
  return device.session.state.getState();
}

describe('session', () => {
  it('restores the account on an offline launch', async () => {
    const tokenStorage = createFakeTokenStorage('token');

    const state = await loadSessionState({ driver: fixture.device.driver, tokenStorage });

    expect(state).toMatchObject({ status: 'signedIn', profile: { displayName: 'Alex' } });
  });

  it('deletes a token that a former installation left in the keychain', async () => {
    const tokenStorage = createFakeTokenStorage('old-token');

    const state = await loadSessionState({ tokenStorage });

    expect(state.status).toBe('signedOut');
    expect(await tokenStorage.readToken()).toBeNull();
  });

  it('starts as expired when the keychain cannot be read', async () => {
    const tokenStorage = { readToken: () => Promise.reject(new Error('keystore failure')) };

    const state = await loadSessionState({ driver: fixture.device.driver, tokenStorage });

    expect(state.status).toBe('expired');
  });

  it('ignores a profile that arrives after the session ended', async () => {
    const { session } = fixture.device;
    const { profile } = session.state.getState();
    await session.end();

    await session.updateProfile(profile);
    await fixture.relaunch();

    expect(fixture.device.session.state.getState().status).toBe('signedOut');
  });
});
