import type { ApiSchemas } from '@dayleaf/types';

import type { ApiClient } from '../../infrastructure/api/api-client';
import { accountLink } from '../../infrastructure/database/schema/sync';
import { eraseJournal, type JournalStorage } from '../../infrastructure/journal/erase-journal';
import { requireApiClient, type Session } from '../../infrastructure/session/session';
import { removeCardsOfOtherBoxes } from '../../infrastructure/sync/record-storage';
import { deleteSharedPhotos } from '../media/photo-storage';
import { linkJournal } from './journal-linking';

const REVOCATION_TIMEOUT_MS = 3000;
/** The server deletes the account's photos before it answers. */
const DELETION_TIMEOUT_MS = 120_000;

export interface AccountDependencies extends JournalStorage {
  session: Session;
}

export type SignOutMode = 'keep' | 'clear';

/** Ignores a failure, because signing out must also work offline. The session then expires. */
export async function revokeSession(api: ApiClient | null): Promise<void> {
  await api
    ?.request((http) => http.POST('/auth/signout'), { timeoutMs: REVOCATION_TIMEOUT_MS })
    .catch(() => undefined);
}

/** Adds the device's journal to the account and starts the session. */
export async function completeSignIn(
  { store, session }: Pick<AccountDependencies, 'store' | 'session'>,
  { sessionToken, profile }: ApiSchemas['SignInResponse'],
): Promise<void> {
  await store.write((writer) => linkJournal(writer, profile.id));
  await session.start(sessionToken, profile);
}

/** With `keep`, the link and the outbox stay, so that the same account can resume. */
export async function signOut(dependencies: AccountDependencies, mode: SignOutMode): Promise<void> {
  const { store, session, files } = dependencies;
  await revokeSession(session.state.getState().api);
  await session.end();
  if (mode === 'clear') return eraseJournal(dependencies);
  await store.write(async ({ connection }) => {
    await removeCardsOfOtherBoxes(connection, []);
    await connection.update(accountLink).set({ cursor: null, lastSyncedAt: null });
  });
  await deleteSharedPhotos(files);
}

/** Erases the device's journal only after the server has confirmed the deletion. */
export async function deleteAccount(dependencies: AccountDependencies): Promise<void> {
  const { session } = dependencies;
  await requireApiClient(session).request((http) => http.DELETE('/account'), {
    timeoutMs: DELETION_TIMEOUT_MS,
  });
  await session.end();
  await eraseJournal(dependencies);
}
