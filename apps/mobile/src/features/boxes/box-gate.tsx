import type { ReactNode } from 'react';

import { useIsSignedIn } from '../../infrastructure/session/session-hooks';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconBadge } from '../../shared/components/icon-badge';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { SignInPrompt } from '../account/sign-in-prompt';
import { BackupAlerts } from '../backup/backup-alerts';
import { QueryFallback } from '../server-query/query-fallback';
import { useDismissFormerBox } from './box-mutations';
import { useBoxListQuery, useStoredBox } from './box-queries';
import type { Box } from './box-repository';
import { returnToBoxList, useBoxIdParam } from './box-routes';
import { BoxBoardSkeleton } from './box-skeletons';

function FormerBoxNotice({ box }: { box: Box }) {
  const { mutate: dismissBox } = useDismissFormerBox();

  function closeNotice(): void {
    returnToBoxList();
    dismissBox(box.id);
  }

  return (
    <>
      <BackupAlerts />
      <EmptyState
        artwork={<IconBadge icon="box" severity="warning" size={72} />}
        title={`You’re no longer in\n${box.name}`}
        message="Its owner may have removed you or deleted the box. Your own journal hasn’t changed."
      >
        <Button label="Back to boxes" variant="secondary" onPress={closeNotice} />
      </EmptyState>
    </>
  );
}

function MissingBoxState() {
  const query = useBoxListQuery();
  if (!useIsSignedIn()) {
    return <SignInPrompt message="Keep your days side by side with the people you live with." />;
  }
  if (!query.isSuccess || query.fetchStatus !== 'idle') {
    return <QueryFallback query={query} skeleton={<BoxBoardSkeleton />} />;
  }
  return (
    <EmptyState
      artwork={<IconBadge icon="box" size={72} />}
      title="You’re not in this box"
      message="Ask one of its members for the code."
    >
      <Button label="Back to boxes" variant="secondary" onPress={returnToBoxList} />
    </EmptyState>
  );
}

/** A screen that renders the route's box for a member, and otherwise says why it cannot. */
export function BoxGate({ renderBox }: { renderBox: (box: Box) => ReactNode }) {
  const box = useStoredBox(useBoxIdParam());
  if (box?.isMember) return <Screen key={box.id}>{renderBox(box)}</Screen>;
  return (
    <Screen>
      <NavigationHeader />
      <ScreenScrollView>
        {box && <FormerBoxNotice box={box} />}
        {box === null && <MissingBoxState />}
      </ScreenScrollView>
    </Screen>
  );
}
