import { showDialog } from '../../shared/feedback/feedback';

export function showStreakExplanation(): void {
  void showDialog({
    title: 'How streaks work',
    message:
      'Your streak counts the days in a row that have at least one card. Today stays open until midnight.\n\nMissed a day? Add a card to it and your streak is whole again.',
    icon: 'flame',
    severity: 'warning',
    dismissLabel: 'Got it',
  });
}
