import type { ApiSchemas } from '@dayleaf/types';
import type { UseMutationResult } from '@tanstack/react-query';

import { useServerMutation } from '../../../infrastructure/api/server-hooks';
import { circleKeys, useInvalidation } from '../circle-cache';
import type { DayKey } from '../circle-types';
import { buildDayPath } from '../day-key';
import { isDayNotFoundError } from '../shared-day/shared-day-queries';

/** A repeated `id` adds no second comment. The caller displays a failure. */
export function useAddComment(
  day: DayKey,
): UseMutationResult<unknown, Error, ApiSchemas['CommentRequest']> {
  const reloadDays = useInvalidation(circleKeys.days);
  return useServerMutation(
    (api, body: ApiSchemas['CommentRequest']) =>
      api.request((http) =>
        http.POST('/circle/days/{owner_id}/{date}/comments', {
          params: { path: buildDayPath(day) },
          body,
        }),
      ),
    {
      onSuccess: reloadDays,
      onError: (error) => (isDayNotFoundError(error) ? reloadDays() : undefined),
    },
  );
}

export function useDeleteComment(day: DayKey): UseMutationResult<unknown, Error, string> {
  return useServerMutation(
    (api, commentId: string) =>
      api.request((http) =>
        http.DELETE('/circle/days/{owner_id}/{date}/comments/{comment_id}', {
          params: { path: { ...buildDayPath(day), comment_id: commentId } },
        }),
      ),
    { onSettled: useInvalidation(circleKeys.days) },
  );
}
