import { sizes } from '@dayleaf/tokens';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../../shared/components/button';
import { EmptyState } from '../../../shared/components/empty-state';
import { IconBadge } from '../../../shared/components/icon-badge';
import { IconButton } from '../../../shared/components/icon-button';
import { NavigationHeader } from '../../../shared/components/navigation-header';
import { Screen } from '../../../shared/components/screen';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { useToday } from '../../../shared/dates/today-store';
import { showMenu } from '../../../shared/feedback/feedback';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { navigateBack } from '../../../shared/navigation/navigate-back';
import { useTheme } from '../../../shared/theme/theme';
import { DecoratedScreenLayout } from '../../cards/backgrounds/decorated-screen-layout';
import { resolveBackground } from '../../cards/backgrounds/resolve-background';
import { useOpenCardDetail } from '../../cards/detail/use-open-card-detail';
import { QueryFallback, StaleDataBanner } from '../../server-query/query-fallback';
import { formatDayName, getFirstName } from '../circle-format';
import { FriendDaySkeleton } from '../circle-skeletons';
import type { DayKey, UserSummary } from '../circle-types';
import { ThreadLayout } from '../comments/thread-layout';
import { useBlockMenuItem, useReportMenuItem } from '../moderation-menu-items';
import { ReactionPicker } from '../reactions/reaction-picker';
import { ReactionSummary } from '../reactions/reaction-summary';
import { SharedBoard } from './shared-board';
import { buildSharedCards } from './shared-cards';
import { useFriendDay } from './shared-day-queries';

function FriendDayHeader({ day, owner }: { day: DayKey; owner: UserSummary }) {
  // A full name could push the day out of the one-line title.
  const firstName = getFirstName(owner.displayName);
  const title = `${firstName}’s ${formatDayName(day.date, useToday(), useDeviceLocale())}`;
  const items = [useReportMenuItem(day, null), useBlockMenuItem(owner)];
  return (
    <NavigationHeader
      title={title}
      trailing={<IconButton icon="more" label="More" onPress={() => showMenu({ title, items })} />}
    />
  );
}

function UnsharedDay() {
  return (
    <EmptyState artwork={<IconBadge icon="lock" size={72} />} title="This day is no longer shared">
      <Button label="Go back" variant="secondary" onPress={navigateBack} />
    </EmptyState>
  );
}

/** A friend's board as they decorated it, with its reactions and comments. */
export function FriendDay({ day }: { day: DayKey }) {
  const width = useWindowDimensions().width - 2 * sizes.screenMargin;
  const { scheme } = useTheme();
  const query = useFriendDay(day);
  const sharedDay = query.data;
  const cards = sharedDay ? buildSharedCards(sharedDay) : [];
  const openCardDetail = useOpenCardDetail(cards);

  if (!sharedDay) {
    return (
      <Screen>
        <NavigationHeader />
        <ScreenScrollView>
          {sharedDay === null ? (
            <UnsharedDay />
          ) : (
            <QueryFallback query={query} skeleton={<FriendDaySkeleton />} />
          )}
        </ScreenScrollView>
      </Screen>
    );
  }
  const hasPattern = resolveBackground(sharedDay.background, scheme).patternName !== undefined;
  return (
    <DecoratedScreenLayout backgroundId={sharedDay.background}>
      <FriendDayHeader day={day} owner={sharedDay.owner} />
      <ThreadLayout day={day} comments={sharedDay.comments} hasCommentPanel={hasPattern}>
        <StaleDataBanner query={query} />
        <SharedBoard
          cards={cards}
          cardStyle={sharedDay.cardStyle}
          width={width}
          onPressCard={openCardDetail}
        />
        <ReactionPicker day={day} reactions={sharedDay.reactions} />
        <ReactionSummary reactions={sharedDay.reactions} />
      </ThreadLayout>
    </DecoratedScreenLayout>
  );
}
