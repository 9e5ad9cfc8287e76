import type { UseQueryResult } from '@tanstack/react-query';

import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useServices } from '../../infrastructure/services';
import { useToday } from '../../shared/dates/today-store';
import { useMediaDependencies } from '../media/use-media-dependencies';
import {
  exportJournal,
  type ArchiveDependencies,
  type ExportFileType,
  type ExportResult,
} from './export-journal';
import { getJournalTotals, type ExportTotals } from './export-repository';
import { useCancelableTask, type CancelableTask } from './use-cancelable-task';

export function useArchiveDependencies(): ArchiveDependencies {
  const { documents } = useServices();
  return { ...useMediaDependencies(), documents };
}

export function useJournalTotals(): UseQueryResult<ExportTotals> {
  return useJournalQuery({ queryKey: ['totals'], read: getJournalTotals, gcTime: 0 });
}

export function useExportTask(): CancelableTask<ExportFileType, ExportResult> {
  const dependencies = useArchiveDependencies();
  const today = useToday();
  return useCancelableTask((fileType: ExportFileType, reportProgress) =>
    exportJournal(dependencies, { fileType, today }, reportProgress),
  );
}
