import { router } from 'expo-router';

import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { useDefaultCurrency } from '../../profile-settings/profile-settings-queries';
import { showStreakExplanation } from '../../streak/streak-explanation';

export function JournalSection() {
  const currency = useDefaultCurrency();
  return (
    <ListGroup title="Journal">
      <ListRow
        icon="bell"
        title="Daily reminder"
        onPress={() => router.push('/settings/reminder')}
      />
      <ListRow icon="repeat" title="Routines" onPress={() => router.push('/settings/routines')} />
      <ListRow
        icon="money"
        title="Currency"
        value={currency}
        onPress={() => router.push('/settings/currency')}
      />
      <ListRow icon="flame" title="How streaks work" onPress={showStreakExplanation} />
    </ListGroup>
  );
}
