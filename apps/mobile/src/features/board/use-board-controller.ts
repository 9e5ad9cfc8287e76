import { useState } from 'react';

import type { LocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { useFutureDates } from './board-queries';
import { getPageDate, getPageIndex, type DayPages } from './day-pages';

export interface BoardController {
  /** The visible day. */
  date: LocalDate;
  pages: DayPages;
  selectDate: (date: LocalDate) => void;
  isArranging: boolean;
  selectedCardId: string | null;
  /** Selecting a card starts arrange mode, and null ends it. */
  selectCard: (cardId: string | null) => void;
}

/** The state of one board screen. It is reset whenever `initialDate` changes. */
export function useBoardController(initialDate: LocalDate): BoardController {
  const today = useToday();
  const { data: futureDates = [] } = useFutureDates(today);
  const [previousInitialDate, setPreviousInitialDate] = useState(initialDate);
  const [requestedDate, setRequestedDate] = useState(initialDate);
  const [selectedCardId, setSelectedCardId] = useState<string | null>(null);

  if (initialDate !== previousInitialDate) {
    setPreviousInitialDate(initialDate);
    setRequestedDate(initialDate);
    setSelectedCardId(null);
  }

  const pages = { today, futureDates };
  return {
    date: getPageDate(getPageIndex(requestedDate, pages), pages),
    pages,
    selectDate: setRequestedDate,
    isArranging: selectedCardId !== null,
    selectedCardId,
    selectCard: setSelectedCardId,
  };
}
