import { router } from 'expo-router';

import { IconButton } from '../../shared/components/icon-button';
import { formatRelativeDate } from '../../shared/dates/date-format';
import type { LocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { showMenu, showToast } from '../../shared/feedback/feedback';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { useBoardCards } from '../cards/storage/card-queries';

interface BoardActionsProps {
  date: LocalDate;
  onArrange: (firstCardId: string) => void;
}

/** The Share button and the More menu of one day. */
export function BoardActions({ date, onArrange }: BoardActionsProps) {
  const title = formatRelativeDate(date, useToday(), useDeviceLocale());
  const firstCardId = useBoardCards(date).data?.[0]?.id;

  function openDayRoute(pathname: '/decorate' | '/postcard' | '/share-day'): void {
    router.navigate({ pathname, params: { date } });
  }

  function startArranging(): void {
    if (firstCardId === undefined) showToast({ message: 'Add a card first, then arrange it.' });
    else onArrange(firstCardId);
  }

  function openMenu(): void {
    showMenu({
      title,
      items: [
        { label: 'Decorate', icon: 'palette', onPress: () => openDayRoute('/decorate') },
        { label: 'Arrange', icon: 'arrange', onPress: startArranging },
        { label: 'Export postcard', icon: 'image', onPress: () => openDayRoute('/postcard') },
        { label: 'Settings', icon: 'settings', onPress: () => router.navigate('/settings') },
      ],
    });
  }

  return (
    <>
      <IconButton icon="share" label="Share day" onPress={() => openDayRoute('/share-day')} />
      <IconButton icon="more" label="More" onPress={openMenu} />
    </>
  );
}
