import type { ReportProgress } from '../../src/features/archive/progress';

export const ignoreProgress: ReportProgress = async () => undefined;
