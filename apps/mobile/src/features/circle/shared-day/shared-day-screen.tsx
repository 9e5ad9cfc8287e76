import { useLocalSearchParams } from 'expo-router';

import { useAccount, useIsSignedIn } from '../../../infrastructure/session/session-hooks';
import { NavigationHeader } from '../../../shared/components/navigation-header';
import { Screen } from '../../../shared/components/screen';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { TodayRedirect } from '../../../shared/navigation/today-redirect';
import { SignInPrompt } from '../../account/sign-in-prompt';
import { FutureDateGuard } from '../../future-dates/future-date-guard';
import { dayKeySchema } from '../day-key';
import { FriendDay } from './friend-day';
import { OwnDay } from './own-day';

export default function SharedDayScreen() {
  const { data: day } = dayKeySchema.safeParse(useLocalSearchParams());
  const userId = useAccount()?.id;
  const isSignedIn = useIsSignedIn();

  if (!day) return <TodayRedirect />;
  if (!isSignedIn) {
    return (
      <Screen>
        <NavigationHeader />
        <ScreenScrollView>
          <SignInPrompt message="Shared days are only for the friends they were shared with." />
        </ScreenScrollView>
      </Screen>
    );
  }
  // A friend in a later time zone can share a date that is still in the future here.
  if (day.ownerId !== userId) return <FriendDay key={`${day.ownerId}/${day.date}`} day={day} />;
  return (
    <FutureDateGuard date={day.date}>
      <OwnDay key={day.date} day={day} />
    </FutureDateGuard>
  );
}
