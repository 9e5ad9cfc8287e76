export interface PlanLimits {
  maxPhotosPerCard: number;
  maxBoxCount: number;
  /** How many backgrounds are available, counted from the start of the list. */
  backgroundCount: number;
  hasFullResolutionBackup: boolean;
}

/** The limits apply only to additions: content above a limit stays usable after Pro lapses. */
export const PLAN_LIMITS: Record<'free' | 'pro', PlanLimits> = {
  free: {
    maxPhotosPerCard: 10,
    maxBoxCount: 1,
    backgroundCount: 2,
    hasFullResolutionBackup: false,
  },
  pro: {
    maxPhotosPerCard: 30,
    maxBoxCount: 5,
    backgroundCount: Infinity,
    hasFullResolutionBackup: true,
  },
};
