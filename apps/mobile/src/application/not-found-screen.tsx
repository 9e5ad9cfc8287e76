import { router } from 'expo-router';

import { Button } from '../shared/components/button';
import { EmptyState } from '../shared/components/empty-state';
import { Logo } from '../shared/components/logo';
import { Screen } from '../shared/components/screen';

export default function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        artwork={<Logo size={64} />}
        title="That link leads nowhere"
        message="Check that you have the whole link."
      >
        <Button label="Go to today" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
