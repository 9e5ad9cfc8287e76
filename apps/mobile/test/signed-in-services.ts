import type { Profile } from '@dayleaf/types';

import { openDatabase } from '../src/infrastructure/database/database';
import { accountLink } from '../src/infrastructure/database/schema/sync';
import type { Services } from '../src/infrastructure/services';
import { createFakeApiServer, type FakeApiServer } from './fakes/fake-api-server';
import { createTestServices } from './test-services';

interface SignedInOptions extends Partial<Services> {
  server?: FakeApiServer;
  profile?: Partial<Profile>;
}

/** A device on which the app starts signed in to `server`, as Alex unless `profile` differs. */
export async function createSignedInServices({
  server = createFakeApiServer(),
  profile: profileOverrides,
  ...overrides
}: SignedInOptions = {}): Promise<Services> {
  const services = createTestServices({ fetch: server.fetch, ...overrides });
  const { sessionToken, profile } = server.createSession(profileOverrides?.displayName ?? 'Alex');
  Object.assign(profile, profileOverrides);
  const database = await openDatabase(await services.openSqlDriver());
  await database.write((connection) =>
    connection.insert(accountLink).values({ userId: profile.id, profile }),
  );
  await services.tokenStorage.writeToken(sessionToken);
  return services;
}
