import { router } from 'expo-router';

import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';

export function AboutSection() {
  return (
    <ListGroup title="Dayleaf">
      <ListRow icon="shield" title="Privacy" onPress={() => router.push('/settings/privacy')} />
      <ListRow icon="document" title="Terms" onPress={() => router.push('/settings/terms')} />
      <ListRow icon="info" title="About" onPress={() => router.push('/settings/about')} />
    </ListGroup>
  );
}
