import { spacing } from '@dayleaf/tokens';
import type { Board } from '@dayleaf/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSignedIn } from '../../../infrastructure/session/session-hooks';
import { Banner } from '../../../shared/components/banner';
import { Button } from '../../../shared/components/button';
import { EmptyState } from '../../../shared/components/empty-state';
import { IconBadge } from '../../../shared/components/icon-badge';
import { useToday } from '../../../shared/dates/today-store';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { useDateParam } from '../../../shared/navigation/use-date-param';
import { Sheet } from '../../../shared/sheet/sheet';
import { SignInPrompt } from '../../account/sign-in-prompt';
import { useBoard } from '../../cards/storage/card-queries';
import { FutureDateGuard } from '../../future-dates/future-date-guard';
import { QueryFallback } from '../../server-query/query-fallback';
import { formatDayName } from '../circle-format';
import { AudienceSkeleton } from '../circle-skeletons';
import { useCircle } from '../friends/friend-queries';
import { AudiencePicker } from './audience-picker';
import { getRecipientIds } from './sharing-draft';
import { useHasPendingSharingChange } from './sharing-queries';
import { useSharingEditor } from './use-sharing-editor';

function ShareDaySheet({ board }: { board: Board }) {
  const { date } = board;
  const dayName = formatDayName(date, useToday(), useDeviceLocale());
  const isSignedIn = useIsSignedIn();
  const { data: isPending } = useHasPendingSharingChange(date);
  const { circle, query } = useCircle();
  const friends = circle?.friends ?? [];
  const editor = useSharingEditor(board, friends);
  // A shared day can be made private even if the friend list is unavailable.
  const canEdit = isSignedIn && (friends.length > 0 || getRecipientIds(board).length > 0);

  function openPostcard(): void {
    void editor.requestClose(() => router.replace({ pathname: '/postcard', params: { date } }));
  }

  function openFriends(): void {
    void editor.requestClose(() => router.dismissTo('/circle?segment=friends'));
  }

  function renderCircleSection(): ReactNode {
    if (canEdit) {
      return (
        <AudiencePicker friends={friends} draft={editor.draft} onChange={editor.updateDraft} />
      );
    }
    if (!isSignedIn) {
      return <SignInPrompt isCompact message="Share this day with a few close friends." />;
    }
    if (!circle) return <QueryFallback query={query} skeleton={<AudienceSkeleton />} />;
    return (
      <EmptyState
        artwork={<IconBadge icon="people" size={56} />}
        title="No friends yet"
        message="Add a friend to your circle, then share this day."
      >
        <Button label="Add friends" icon="personAdd" onPress={openFriends} />
      </EmptyState>
    );
  }

  return (
    <Sheet
      controller={editor.sheet}
      title={`Share ${dayName}`}
      onDismissBlocked={editor.hasUnsavedChanges ? () => void editor.requestClose() : undefined}
      footer={
        <View style={styles.buttons}>
          <Button
            label="Postcard"
            icon="image"
            variant="secondary"
            onPress={openPostcard}
            style={styles.button}
          />
          {canEdit && <Button label="Done" onPress={editor.saveAndClose} style={styles.button} />}
        </View>
      }
    >
      {isPending && (
        <Banner
          severity="warning"
          icon="clock"
          message="Your last change is still waiting. It takes effect once Dayleaf connects."
        />
      )}
      {renderCircleSection()}
    </Sheet>
  );
}

export default function ShareDayScreen() {
  const date = useDateParam();
  const { data: board } = useBoard(date);
  return (
    <FutureDateGuard date={date}>
      {board && <ShareDaySheet key={date} board={board} />}
    </FutureDateGuard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
