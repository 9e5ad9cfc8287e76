import { useServices } from '../../infrastructure/services';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { showToast } from '../../shared/feedback/feedback';
import { useTemporaryFileCleanup } from '../archive/use-temporary-file-cleanup';
import { TaskProgress } from '../archive/task-progress';
import { useImportTask, usePreviewTask } from './import-hooks';
import { FileStep } from './steps/file-step';
import { MoodStep } from './steps/mood-step';
import { PreviewStep } from './steps/preview-step';
import { RefusalStep } from './steps/refusal-step';
import { SummaryStep } from './steps/summary-step';

function ImportSteps() {
  const { documents } = useServices();
  const previewTask = usePreviewTask();
  const importTask = useImportTask();

  function pickFile(): void {
    documents.pickFile().then(
      (file) => {
        if (!file) return;
        importTask.resetTask();
        previewTask.startTask({ file });
      },
      () => showToast({ severity: 'danger', message: 'Couldn’t open that file. Try again.' }),
    );
  }

  const runningTask = [previewTask, importTask].find((task) => task.isRunning);
  if (runningTask) {
    return (
      <TaskProgress
        title={importTask.isRunning ? 'Adding your days' : 'Reading the file'}
        percentage={runningTask.percentage}
        onCancel={runningTask.cancelTask}
      />
    );
  }
  if (importTask.result) return <SummaryStep plan={importTask.result} />;
  if (previewTask.error) return <RefusalStep error={previewTask.error} onPickFile={pickFile} />;
  if (!previewTask.result) return <FileStep onPickFile={pickFile} />;

  const { file, plan } = previewTask.result;
  const unknownMoods = plan.skipped.filter((item) => item.reason === 'unknown_mood');
  if (unknownMoods.length > 0) {
    return (
      <MoodStep
        unknownMoods={unknownMoods}
        onSubmit={(moodLevels) => previewTask.startTask({ file, moodLevels })}
      />
    );
  }
  return (
    <PreviewStep
      plan={plan}
      error={importTask.error}
      wasCanceled={importTask.isCanceled}
      onImport={() => importTask.startTask(plan)}
      onPickFile={pickFile}
    />
  );
}

export default function ImportScreen() {
  useTemporaryFileCleanup();
  return (
    <Screen>
      <NavigationHeader title="Import" />
      <ImportSteps />
    </Screen>
  );
}
