import type { UseMutationResult } from '@tanstack/react-query';

import { useServerMutation } from '../../../infrastructure/api/server-hooks';
import { circleKeys, useInvalidation } from '../circle-cache';
import type { DayKey, Reaction } from '../circle-types';
import { buildDayPath } from '../day-key';

const REACTION_PATH = '/circle/days/{owner_id}/{date}/reaction';

/** Replaces the user's reaction to `day`. Null withdraws it. */
export function useSetReaction(
  day: DayKey,
): UseMutationResult<unknown, Error, Reaction['emoji'] | null> {
  const params = { path: buildDayPath(day) };
  return useServerMutation(
    (api, emoji: Reaction['emoji'] | null) =>
      api.request((http) =>
        emoji === null
          ? http.DELETE(REACTION_PATH, { params })
          : http.PUT(REACTION_PATH, { params, body: { emoji } }),
      ),
    {
      // Mutations of one scope run in order, so the last of several quick taps wins.
      scope: { id: 'reaction' },
      onSettled: useInvalidation(circleKeys.days),
    },
  );
}
