import type { ApiSchemas } from '@dayleaf/types';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { getApiErrorCode } from '../../infrastructure/api/api-error';
import { useServerMutation } from '../../infrastructure/api/server-hooks';
import type { Connection } from '../../infrastructure/database/database';
import { describeWriteError } from '../../infrastructure/journal/write-error';
import { useServices } from '../../infrastructure/services';
import { useSyncEngine } from '../../infrastructure/sync/sync-hooks';
import { showToast } from '../../shared/feedback/feedback';
import { describeBoxError } from './box-messages';
import { BOX_LIST_KEY, deleteMemberPhotos, useBoxWrite } from './box-queries';
import { deleteStoredBox, storeBox, type Box, type BoxResponse } from './box-repository';
import { returnToBoxList } from './box-routes';
import { useBoxLimit } from './use-box-limit';

type LocalUpdate = (connection: Connection, accountId: string) => Promise<void>;

interface MutationCallbacks<Result> {
  onSuccess: (result: Result) => Promise<void>;
  onError: (error: Error) => void;
}

function showErrorToast(error: Error): void {
  showToast({ severity: 'danger', message: describeBoxError(error) });
}

/** Applies to the device a change that the server has confirmed, then reloads boxes and cards. */
function useApplyUpdate(): (update: LocalUpdate) => Promise<void> {
  const queryClient = useQueryClient();
  const engine = useSyncEngine();
  const writeBoxes = useBoxWrite();
  return async (update) => {
    // A list that was requested before the change would revert `update`.
    await queryClient.cancelQueries({ queryKey: BOX_LIST_KEY });
    await writeBoxes(update);
    void queryClient.invalidateQueries({ queryKey: BOX_LIST_KEY });
    void engine.requestSync();
  };
}

function useStoreResponse(): (response: BoxResponse) => Promise<void> {
  const applyUpdate = useApplyUpdate();
  return (response) =>
    applyUpdate((connection, accountId) => storeBox(connection, accountId, response));
}

/** A form shows its mutation's `error` itself, so only the plan's limit needs a dialog. */
function useFormCallbacks(): MutationCallbacks<BoxResponse> {
  const { showLimitPrompt } = useBoxLimit();
  return {
    onSuccess: useStoreResponse(),
    onError: (error: Error) => {
      if (getApiErrorCode(error) === 'box_limit_reached') showLimitPrompt();
    },
  };
}

function useExitCallbacks(box: Box, message: string): MutationCallbacks<unknown> {
  const { files } = useServices();
  const applyUpdate = useApplyUpdate();
  return {
    onSuccess: async () => {
      returnToBoxList();
      showToast({ message });
      await applyUpdate((connection) => deleteStoredBox(connection, box.id));
      await deleteMemberPhotos(files, box);
    },
    onError: showErrorToast,
  };
}

function buildBoxParams(box: Box): { path: { box_id: string } } {
  return { path: { box_id: box.id } };
}

export function useCreateBox(): UseMutationResult<BoxResponse, Error, string> {
  return useServerMutation(
    (api, name: string) => api.request((http) => http.POST('/boxes', { body: { name } })),
    useFormCallbacks(),
  );
}

export function usePreviewBox(): UseMutationResult<
  ApiSchemas['BoxPreviewResponse'],
  Error,
  string
> {
  return useServerMutation(
    (api, code: string) => api.request((http) => http.POST('/boxes/preview', { body: { code } })),
    { onError: undefined },
  );
}

export function useJoinBox(): UseMutationResult<BoxResponse, Error, string> {
  return useServerMutation(
    (api, code: string) => api.request((http) => http.POST('/boxes/join', { body: { code } })),
    useFormCallbacks(),
  );
}

export function useRenameBox(box: Box): UseMutationResult<BoxResponse, Error, string> {
  return useServerMutation(
    (api, name: string) =>
      api.request((http) =>
        http.PATCH('/boxes/{box_id}', { params: buildBoxParams(box), body: { name } }),
      ),
    useFormCallbacks(),
  );
}

export function useRenewBoxCode(box: Box): UseMutationResult<BoxResponse, Error, void> {
  return useServerMutation(
    (api) =>
      api.request((http) => http.POST('/boxes/{box_id}/code', { params: buildBoxParams(box) })),
    { onSuccess: useStoreResponse(), onError: showErrorToast },
  );
}

export function useRemoveBoxMember(box: Box): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useServerMutation(
    (api, memberId: string) =>
      api.request((http) =>
        http.DELETE('/boxes/{box_id}/members/{member_id}', {
          params: { path: { box_id: box.id, member_id: memberId } },
        }),
      ),
    {
      onSuccess: () => queryClient.invalidateQueries({ queryKey: BOX_LIST_KEY }),
      onError: showErrorToast,
    },
  );
}

export function useLeaveBox(box: Box): UseMutationResult<unknown, Error, void> {
  return useServerMutation(
    (api) =>
      api.request((http) => http.POST('/boxes/{box_id}/leave', { params: buildBoxParams(box) })),
    useExitCallbacks(box, `You left ${box.name}.`),
  );
}

export function useDeleteBox(box: Box): UseMutationResult<unknown, Error, void> {
  return useServerMutation(
    (api) => api.request((http) => http.DELETE('/boxes/{box_id}', { params: buildBoxParams(box) })),
    useExitCallbacks(box, 'Box deleted'),
  );
}

export function useDismissFormerBox(): UseMutationResult<void, Error, string> {
  const writeBoxes = useBoxWrite();
  return useMutation({
    mutationFn: (boxId: string) => writeBoxes((connection) => deleteStoredBox(connection, boxId)),
    onError: (error) => showToast({ severity: 'danger', message: describeWriteError(error) }),
  });
}
