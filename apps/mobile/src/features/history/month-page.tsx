import { leafCorners, sizes, spacing } from '@dayleaf/tokens';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../shared/components/list-group';
import { ListRow } from '../../shared/components/list-row';
import { Logo } from '../../shared/components/logo';
import { SectionTitle } from '../../shared/components/section-title';
import { Touchable } from '../../shared/components/touchable';
import { formatDate } from '../../shared/dates/date-format';
import type { LocalDate } from '../../shared/dates/local-date';
import type { YearMonth } from '../../shared/dates/year-month';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { openDay } from '../../shared/navigation/open-day';
import { useDeferredWhileHidden } from '../../shared/react/use-deferred-while-hidden';
import { MediaImage } from '../media/media-image';
import { useHistoryDays } from './history-queries';
import type { HistoryDay } from './history-repository';
import { MonthCalendar } from './month-calendar';

const PHOTO_COLUMN_COUNT = 3;

interface MonthPhoto {
  mediaId: string;
  date: LocalDate;
}

/** A photo that is on several cards is listed once. */
function listPhotos(days: readonly HistoryDay[]): MonthPhoto[] {
  const photos = days
    .flatMap((day) => day.cards)
    .filter((card) => card.type === 'photo')
    .flatMap(({ date, payload }) => payload.mediaIds.map((mediaId) => ({ mediaId, date })));
  return [...new Map(photos.map((photo) => [photo.mediaId, photo])).values()];
}

function PhotoTile({ photo: { mediaId, date } }: { photo: MonthPhoto }) {
  const locale = useDeviceLocale();
  return (
    <Touchable
      aria-label={`Photo from ${formatDate(date, 'dayMonth', locale)}`}
      onPress={() => openDay(date)}
      style={styles.tile}
    >
      {/* The key stops a recycled tile from showing its previous photo. */}
      <MediaImage key={mediaId} mediaId={mediaId} variant="thumbnail" style={styles.photo} />
    </Touchable>
  );
}

/** The calendar of `month`, followed by its photos. */
export function MonthPage({ month, isCurrent }: { month: YearMonth; isCurrent: boolean }) {
  const days = useDeferredWhileHidden(useHistoryDays(month).data, isCurrent);
  if (!days) return null;
  const photos = listPhotos(days);
  return (
    <FlashList
      data={photos}
      numColumns={PHOTO_COLUMN_COUNT}
      keyExtractor={(photo) => photo.mediaId}
      renderItem={({ item }) => <PhotoTile photo={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <MonthCalendar month={month} days={days} />
          <View style={styles.caption}>
            {photos.length > 0 && <SectionTitle>Photos this month</SectionTitle>}
            {days.length === 0 && (
              <ListGroup>
                <ListRow
                  leading={<Logo size={36} />}
                  title="Nothing here yet"
                  subtitle="Tap a day to fill it in."
                />
              </ListGroup>
            )}
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin - spacing.xxs, paddingBottom: spacing.xxl },
  caption: { paddingTop: spacing.md, paddingBottom: spacing.xxs, paddingHorizontal: spacing.xxs },
  tile: { padding: spacing.xxs },
  photo: { aspectRatio: 1, ...leafCorners },
});
