import type { ReadableFile } from '../../infrastructure/documents/documents';
import { useToday } from '../../shared/dates/today-store';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { useArchiveDependencies } from '../archive/archive-hooks';
import { scaleProgress } from '../archive/progress';
import { useCancelableTask, type CancelableTask } from '../archive/use-cancelable-task';
import type { ParseOptions } from './import-content';
import { planImport, type ImportPlan } from './import-plan';
import { parseImportFile } from './parsers/parse-import-file';
import { runImport } from './run-import';

interface PreviewInput extends Pick<ParseOptions, 'moodLevels'> {
  file: ReadableFile;
}

export function usePreviewTask(): CancelableTask<
  PreviewInput,
  { file: ReadableFile; plan: ImportPlan }
> {
  const dependencies = useArchiveDependencies();
  const today = useToday();
  const { timeZone } = useDeviceLocale();
  return useCancelableTask(async ({ file, moodLevels }: PreviewInput, reportProgress) => {
    const content = await parseImportFile(
      dependencies.documents,
      file,
      { today, timeZone, moodLevels },
      scaleProgress(reportProgress, 0, 0.9),
    );
    const plan = await planImport(dependencies, content, scaleProgress(reportProgress, 0.9, 1));
    return { file, plan };
  });
}

export function useImportTask(): CancelableTask<ImportPlan, ImportPlan> {
  const dependencies = useArchiveDependencies();
  return useCancelableTask((plan: ImportPlan, reportProgress) =>
    runImport(dependencies, plan, reportProgress),
  );
}
