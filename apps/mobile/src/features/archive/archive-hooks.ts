import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useServices } from '../../infrastructure/services';
import { useToday } from '../../shared/dates/today-store';
import { useMediaDependencies } from '../media/use-media-dependencies';
import { exportJournal, type ArchiveDependencies, type ExportFileType } from './export-journal';
import { getJournalTotals } from './export-repository';
import { useCancelableTask } from './use-cancelable-task';

export function useArchiveDependencies(): ArchiveDependencies {
  const { documents } = useServices();
  return { ...useMediaDependencies(), documents };
}

export function useJournalTotals() {
  return useJournalQuery({ queryKey: ['totals'], read: getJournalTotals, gcTime: 0 });
}

export function useExportTask() {
  const dependencies = useArchiveDependencies();
  const today = useToday();
  return useCancelableTask((fileType: ExportFileType, reportProgress) =>
    exportJournal(dependencies, { fileType, today }, reportProgress),
  );
}
