import { Banner } from '../../../shared/components/banner';
import { Button } from '../../../shared/components/button';
import { formatDate } from '../../../shared/dates/date-format';
import { useDeviceLocale, type DeviceLocale } from '../../../shared/locale/device-locale';
import { navigateBack } from '../../../shared/navigation/navigate-back';
import { FileRefusalError } from '../../archive/file-refusal';
import { StepLayout } from '../../archive/step-layout';
import { TotalsRow } from '../../archive/totals-row';
import type { SourceApp } from '../import-content';
import { sumTotals, type ImportPlan } from '../import-plan';
import { SampleDay } from './sample-day';
import { SkippedList } from './skipped-list';

const APP_NAMES: Record<SourceApp, string> = {
  dayleaf: 'Dayleaf',
  daylio: 'Daylio',
  dayone: 'Day One',
};

function describePlan(
  { days, hasNewSettings, existingCardCount }: ImportPlan,
  locale: DeviceLocale,
): string {
  const dates = new Set([days.at(0), days.at(-1)].flatMap((day) => day?.date ?? []));
  if (dates.size > 0) {
    return [...dates].map((date) => formatDate(date, 'dayShortMonthYear', locale)).join(' to ');
  }
  if (hasNewSettings) return 'This file has routines or settings that this phone doesn’t.';
  return existingCardCount > 0
    ? 'These days are already in your journal.'
    : 'This file has no entries to add.';
}

function describeImportError(error: Error): string {
  return error instanceof FileRefusalError
    ? `The import stopped partway. ${error.userMessage}`
    : 'The import stopped partway. Check that your phone has free space, then continue. Nothing is added twice.';
}

interface PreviewStepProps {
  plan: ImportPlan;
  /** Why the previous attempt to carry out `plan` failed. */
  error: Error | null;
  wasCanceled: boolean;
  onImport: () => void;
  onPickFile: () => void;
}

export function PreviewStep({ plan, error, wasCanceled, onImport, onPickFile }: PreviewStepProps) {
  const locale = useDeviceLocale();
  const hasAdditions = plan.days.length > 0 || plan.hasNewSettings;
  const importLabel = error || wasCanceled ? 'Continue' : 'Add to my journal';
  return (
    <StepLayout
      overline={`From ${APP_NAMES[plan.content.sourceApp]}`}
      title={hasAdditions ? 'Ready to add' : 'Nothing new here'}
      message={describePlan(plan, locale)}
      actions={
        <>
          {hasAdditions ? (
            <Button label={importLabel} onPress={onImport} />
          ) : (
            <Button label="Done" onPress={navigateBack} />
          )}
          <Button label="Choose another file" variant="plain" onPress={onPickFile} />
        </>
      }
    >
      {error && <Banner severity="danger" icon="alert" message={describeImportError(error)} />}
      {wasCanceled && (
        <Banner
          severity="info"
          icon="pause"
          message="Stopped. The days added so far stay, and nothing is added twice."
        />
      )}
      {plan.days.length > 0 && <TotalsRow totals={sumTotals(plan.days)} />}
      <SkippedList plan={plan} />
      <SampleDay days={plan.days} />
    </StepLayout>
  );
}
