import { Redirect, useLocalSearchParams } from 'expo-router';

import { useAccount, useApiClient } from '../../../infrastructure/session/session-hooks';
import { NavigationHeader } from '../../../shared/components/navigation-header';
import { Screen } from '../../../shared/components/screen';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { SignInPrompt } from '../../account/sign-in-prompt';
import { dayKeySchema } from '../day-key';
import { FriendDay } from './friend-day';
import { OwnDay } from './own-day';

export default function SharedDayScreen() {
  const { data: day } = dayKeySchema.safeParse(useLocalSearchParams());
  const userId = useAccount()?.id;
  const isSignedIn = useApiClient() !== null;

  if (!day) return <Redirect href="/circle" />;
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
  const Day = day.ownerId === userId ? OwnDay : FriendDay;
  return <Day key={`${day.ownerId}/${day.date}`} day={day} />;
}
