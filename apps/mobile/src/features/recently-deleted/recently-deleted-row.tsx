import { router } from 'expo-router';

import { ListRow } from '../../shared/components/list-row';
import { useDeletedCardCount } from './recently-deleted-queries';

/** The row in Settings. */
export function RecentlyDeletedRow() {
  const { data: count } = useDeletedCardCount();
  return (
    <ListRow
      icon="restore"
      title="Recently deleted"
      value={count ? count.toLocaleString() : undefined}
      onPress={() => router.push('/settings/recently-deleted')}
    />
  );
}
