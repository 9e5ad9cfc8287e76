import type { Profile } from '@dayleaf/types';

import { useSessionState } from '../../infrastructure/session/session-hooks';
import { PLAN_LIMITS, type PlanLimits } from './plan-limits';

/** Reads `proUntil`, because the `isPro` of a cached profile can be out of date. */
export function hasActivePro(access: Pick<Profile, 'proUntil'> | null): boolean {
  return Boolean(access?.proUntil && Date.parse(access.proUntil) > Date.now());
}

export function useIsPro(): boolean {
  return useSessionState(({ profile }) => hasActivePro(profile));
}

export function usePlanLimits(): PlanLimits {
  return PLAN_LIMITS[useIsPro() ? 'pro' : 'free'];
}
