import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Connection } from '../../infrastructure/database/database';
import type { FileStorage } from '../../infrastructure/files/file-storage';
import {
  invalidateJournalQueries,
  useJournalQuery,
  useJournalStore,
} from '../../infrastructure/journal/journal-hooks';
import { useServices } from '../../infrastructure/services';
import { requireApiClient } from '../../infrastructure/session/session';
import {
  SERVER_QUERY_KEY,
  useAccount,
  useIsSignedIn,
  useSession,
} from '../../infrastructure/session/session-hooks';
import { deleteSharedPhotos } from '../media/photo-storage';
import { listOtherMembers } from './box-members';
import { listBoxes, storeBoxList, type Box, type BoxResponse } from './box-repository';

export const BOX_LIST_KEY = [SERVER_QUERY_KEY, 'boxes'] as const;

type BoxWrite = <Result>(
  write: (connection: Connection, accountId: string) => Promise<Result>,
) => Promise<Result | undefined>;

/** Writes to the stored boxes unless the user has signed out, and waits until screens show it. */
export function useBoxWrite(): BoxWrite {
  const store = useJournalStore();
  const session = useSession();
  const queryClient = useQueryClient();
  return async (write) => {
    const { profile } = session.state.getState();
    if (!profile) return undefined;
    const result = await store.write(({ connection }) => write(connection, profile.id));
    await invalidateJournalQueries(queryClient);
    return result;
  };
}

/** A photo that the user can still see elsewhere is downloaded again. */
export async function deleteMemberPhotos(files: FileStorage, box: Box): Promise<void> {
  await Promise.all(listOtherMembers(box).map(({ userId }) => deleteSharedPhotos(files, userId)));
}

/** Copies the server's list to the device. Screens use only its status, and read `useStoredBoxes`. */
export function useBoxListQuery(): UseQueryResult<BoxResponse[]> {
  const session = useSession();
  const { files } = useServices();
  const writeBoxes = useBoxWrite();
  return useQuery({
    queryKey: BOX_LIST_KEY,
    // `signal` keeps a canceled request from storing an outdated list.
    queryFn: async ({ signal }) => {
      const responses = await requireApiClient(session).request((http) => http.GET('/boxes'), {
        signal,
      });
      const formerBoxes = await writeBoxes((connection, accountId) =>
        storeBoxList(connection, accountId, responses),
      );
      for (const box of formerBoxes ?? []) await deleteMemberPhotos(files, box);
      return responses;
    },
    enabled: useIsSignedIn(),
    retry: false,
  });
}

/** Undefined until the first read, and empty while signed out. */
export function useStoredBoxes(): Box[] | undefined {
  const accountId = useAccount()?.id;
  return useJournalQuery({
    queryKey: ['boxes', accountId],
    read: async (connection) => (accountId === undefined ? [] : listBoxes(connection, accountId)),
  }).data;
}

/** Undefined until the first read, and null if the device has no such box. */
export function useStoredBox(boxId: string): Box | null | undefined {
  const boxes = useStoredBoxes();
  return boxes && (boxes.find(({ id }) => id === boxId) ?? null);
}
