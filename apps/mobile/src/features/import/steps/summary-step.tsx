import { Banner } from '../../../shared/components/banner';
import { Button } from '../../../shared/components/button';
import { navigateBack } from '../../../shared/navigation/navigate-back';
import { openDay } from '../../../shared/navigation/open-day';
import { StepLayout } from '../../archive/step-layout';
import { TotalsRow } from '../../archive/totals-row';
import { sumTotals, type ImportPlan } from '../import-plan';
import { SkippedList } from './skipped-list';

export function SummaryStep({ plan }: { plan: ImportPlan }) {
  const latestDay = plan.days.at(-1);
  return (
    <StepLayout
      overline="All done"
      title="Your days are here"
      message="You’ll find them in History."
      actions={
        <>
          {latestDay && (
            <Button label="Open the latest day" onPress={() => openDay(latestDay.date)} />
          )}
          <Button label="Done" variant="plain" onPress={navigateBack} />
        </>
      }
    >
      <TotalsRow totals={sumTotals(plan.days)} />
      <SkippedList plan={plan} />
      {plan.skipped.length + plan.existingCardCount === 0 && (
        <Banner severity="info" icon="check" message="Nothing was left out." />
      )}
    </StepLayout>
  );
}
