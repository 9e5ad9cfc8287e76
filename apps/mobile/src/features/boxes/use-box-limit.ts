import { showDialog } from '../../shared/feedback/feedback';
import { showUpgradePrompt } from '../pro/upgrade-prompt';
import { useIsPro, usePlanLimits } from '../pro/use-plan-limits';

export function useBoxLimit(): { maxBoxCount: number; showLimitPrompt: () => void } {
  const isPro = useIsPro();
  const { maxBoxCount } = usePlanLimits();

  function showLimitPrompt(): void {
    if (!isPro) return void showUpgradePrompt('boxes');
    void showDialog({
      title: 'No room for another box',
      message: `You can be in up to ${maxBoxCount} boxes. Leave one to make room.`,
      icon: 'box',
      dismissLabel: 'OK',
    });
  }

  return { maxBoxCount, showLimitPrompt };
}
