import type { UseMutationResult } from '@tanstack/react-query';

import { describeApiError } from '../../../infrastructure/api/api-error';
import { useServerMutation } from '../../../infrastructure/api/server-hooks';
import { showToast } from '../../../shared/feedback/feedback';
import { circleKeys, useInvalidation } from '../circle-cache';
import type { Invite, InviterResponse } from '../circle-types';
import { describeInviteError } from './invite-messages';

export function useCreateInvite(): UseMutationResult<Invite, Error, void> {
  return useServerMutation((api) => api.request((http) => http.POST('/circle/invites')), {
    onSuccess: useInvalidation(circleKeys.friends),
    onError: (error) => showToast({ severity: 'danger', message: describeInviteError(error) }),
  });
}

const REVOCATION_ERROR_MESSAGES = { invite_not_found: 'That invite was already used or revoked.' };

export function useRevokeInvite(): UseMutationResult<unknown, Error, string> {
  return useServerMutation(
    (api, inviteId: string) =>
      api.request((http) =>
        http.DELETE('/circle/invites/{invite_id}', { params: { path: { invite_id: inviteId } } }),
      ),
    {
      onSettled: useInvalidation(circleKeys.friends),
      onError: (error) =>
        showToast({
          severity: 'danger',
          message: describeApiError(error, REVOCATION_ERROR_MESSAGES),
        }),
    },
  );
}

/** Resolves with the inviter without using the code. The caller displays a failure. */
export function usePreviewInvite(): UseMutationResult<InviterResponse, Error, string> {
  return useServerMutation(
    (api, code: string) =>
      api.request((http) => http.POST('/circle/invites/preview', { body: { code } })),
    { onError: undefined },
  );
}

/** The caller displays a failure. */
export function useAcceptInvite(): UseMutationResult<InviterResponse, Error, string> {
  return useServerMutation(
    (api, code: string) =>
      api.request((http) => http.POST('/circle/invites/accept', { body: { code } })),
    { onSuccess: useInvalidation(circleKeys.friends), onError: undefined },
  );
}
