import { router } from 'expo-router';

import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { AppLockRow } from '../../app-lock/app-lock-row';
import { RecentlyDeletedRow } from '../../recently-deleted/recently-deleted-row';

export function DataSection() {
  return (
    <ListGroup title="Your data">
      <AppLockRow />
      <ListRow
        icon="share"
        title="Export everything"
        onPress={() => router.push('/settings/export')}
      />
      <ListRow icon="download" title="Import" onPress={() => router.push('/settings/import')} />
      <RecentlyDeletedRow />
    </ListGroup>
  );
}
