import { useState } from 'react';

import type { LocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { useFutureDates } from './board-queries';
import { getPageDate, getPageIndex, type DayPages } from './day-pages';

export interface BoardController {
  /** The visible day. */
  date: LocalDate;
  pages: DayPages;
  /** Also ends arrange mode, whose selected card belongs to the previous day. */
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

  function selectDate(date: LocalDate): void {
    setRequestedDate(date);
    setSelectedCardId(null);
  }

  if (initialDate !== previousInitialDate) {
    setPreviousInitialDate(initialDate);
    selectDate(initialDate);
  }

  const pages = { today, futureDates };
  return {
    date: getPageDate(getPageIndex(requestedDate, pages), pages),
    pages,
    selectDate,
    isArranging: selectedCardId !== null,
    selectedCardId,
    selectCard: setSelectedCardId,
  };
}
