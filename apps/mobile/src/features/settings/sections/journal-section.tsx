import { router } from 'expo-router';

import { usePreferences } from '../../../infrastructure/preferences/preferences-store';
import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { OnThisDaySettingsRow } from '../../on-this-day/on-this-day-settings-row';
import { useDefaultCurrency } from '../../profile-settings/profile-settings-queries';
import { ReminderRow } from '../../reminders/reminder-row';
import { useRoutines } from '../../routines/routine-queries';
import { showStreakExplanation } from '../../streak/streak-explanation';
import { APPEARANCE_LABELS } from '../appearance-labels';

export function JournalSection() {
  const currency = useDefaultCurrency();
  const routineCount = useRoutines().data?.length;
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <ListGroup title="Journal">
      <ReminderRow />
      <ListRow
        icon="repeat"
        title="Routines"
        value={routineCount === 0 ? 'None' : routineCount?.toString()}
        onPress={() => router.push('/settings/routines')}
      />
      <ListRow
        icon="money"
        title="Currency"
        value={currency}
        onPress={() => router.push('/settings/currency')}
      />
      <OnThisDaySettingsRow />
      <ListRow icon="flame" title="How streaks work" onPress={showStreakExplanation} />
      <ListRow
        icon="appearance"
        title="Appearance"
        value={APPEARANCE_LABELS[appearance]}
        onPress={() => router.push('/appearance')}
      />
    </ListGroup>
  );
}
