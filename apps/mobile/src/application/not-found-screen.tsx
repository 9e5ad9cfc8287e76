import { router } from 'expo-router';

import { Button } from '../shared/components/button';
import { EmptyState } from '../shared/components/empty-state';
import { Logo } from '../shared/components/logo';
import { Screen } from '../shared/components/screen';
import { ScreenScrollView } from '../shared/components/screen-scroll-view';

export default function NotFoundScreen() {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          artwork={<Logo size={64} />}
          title="That link leads nowhere"
          message="Check that you have the whole link."
        >
          <Button label="Go to today" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
