import {
  updatePreferences,
  usePreferences,
} from '../../infrastructure/preferences/preferences-store';
import type { LocalDate } from '../../shared/dates/local-date';
import { showMenu, showToast } from '../../shared/feedback/feedback';

function hideMemory(date: LocalDate): void {
  const { hiddenMemoryDates } = usePreferences.getState();
  updatePreferences({ hiddenMemoryDates: [...hiddenMemoryDates, date] });
  showToast({
    message: 'Hidden. It’s still in History.',
    action: { label: 'Undo', onPress: () => updatePreferences({ hiddenMemoryDates }) },
  });
}

function disableOnThisDay(): void {
  updatePreferences({ isOnThisDayEnabled: false });
  showToast({
    message: 'You can turn it back on in Settings.',
    action: { label: 'Undo', onPress: () => updatePreferences({ isOnThisDayEnabled: true }) },
  });
}

export function showMemoryMenu(date: LocalDate, title: string): void {
  showMenu({
    title,
    items: [
      { label: 'Hide this day', icon: 'hide', onPress: () => hideMemory(date) },
      { label: 'Turn off “On this day”', icon: 'block', onPress: disableOnThisDay },
    ],
  });
}
