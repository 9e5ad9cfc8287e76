import { useState } from 'react';

import { useServices } from '../../infrastructure/services';
import { Banner } from '../../shared/components/banner';
import { Button } from '../../shared/components/button';
import { IconBadge } from '../../shared/components/icon-badge';
import { ListGroup } from '../../shared/components/list-group';
import { ListRow } from '../../shared/components/list-row';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { showToast } from '../../shared/feedback/feedback';
import { navigateBack } from '../../shared/navigation/navigate-back';
import { formatCount } from '../../shared/text/format-count';
import { useExportTask, useJournalTotals } from './archive-hooks';
import { formatByteCount } from './archive-limits';
import type { ExportFileType, ExportResult } from './export-journal';
import { ExportOptions } from './export-options';
import { FileRefusalError } from './file-refusal';
import { StepLayout } from './step-layout';
import { TaskProgress } from './task-progress';
import { TotalsRow } from './totals-row';
import { useTemporaryFileCleanup } from './use-temporary-file-cleanup';

function describeExportError(error: Error): string {
  return error instanceof FileRefusalError
    ? `Your journal doesn’t fit in one file. ${error.userMessage}`
    : 'The export couldn’t be finished. Check that your phone has free space, then try again.';
}

function MissingPhotosBanner({ count }: { count: number }) {
  if (count === 0) return null;
  const photos = formatCount(count, 'photo isn’t', 'photos aren’t');
  const pronoun = count === 1 ? 'it' : 'them';
  const message = `${photos} on this phone, so the export leaves ${pronoun} out. Stay online and signed in to download ${pronoun} from your backup.`;
  return <Banner severity="warning" icon="cloudOff" message={message} />;
}

function ExportSummary({ result, onShare }: { result: ExportResult; onShare: () => void }) {
  return (
    <StepLayout
      overline="Ready"
      title="Keep it somewhere safe"
      message="Anyone who has this file can read your journal. To bring it back, choose Import in Settings."
      actions={
        <>
          <Button label="Save or send" icon="share" onPress={onShare} />
          <Button label="Done" variant="plain" onPress={navigateBack} />
        </>
      }
    >
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="archive" />}
          title={result.fileName}
          subtitle={formatByteCount(result.size)}
        />
      </ListGroup>
      <MissingPhotosBanner count={result.missingPhotoCount} />
    </StepLayout>
  );
}

function ExportSteps() {
  const { sharing } = useServices();
  const { data: totals } = useJournalTotals();
  const task = useExportTask();
  const [fileType, setFileType] = useState<ExportFileType>('zip');

  function shareExport({ uri, mimeType }: ExportResult): void {
    sharing
      .shareFile(uri, mimeType)
      .catch(() =>
        showToast({ severity: 'danger', message: 'Couldn’t share the file. Try again.' }),
      );
  }

  const { result } = task;
  if (result) return <ExportSummary result={result} onShare={() => shareExport(result)} />;
  if (task.isRunning) {
    return (
      <TaskProgress
        title="Packing your days"
        percentage={task.percentage}
        onCancel={task.cancelTask}
      />
    );
  }
  if (!totals) return null;
  return (
    <StepLayout
      overline="Yours to keep"
      title="Every day, in one file"
      message="Keep a copy, or move to a new phone."
      actions={
        <Button
          label="Export"
          icon="share"
          onPress={() => task.startTask(fileType, { onSuccess: shareExport })}
        />
      }
    >
      {task.error && (
        <Banner severity="danger" icon="alert" message={describeExportError(task.error)} />
      )}
      <TotalsRow totals={totals} />
      <ExportOptions selectedType={fileType} onSelect={setFileType} />
      {fileType === 'zip' && <MissingPhotosBanner count={totals.missingPhotoCount} />}
    </StepLayout>
  );
}

export default function ExportScreen() {
  useTemporaryFileCleanup();
  return (
    <Screen>
      <NavigationHeader title="Export" />
      <ExportSteps />
    </Screen>
  );
}
