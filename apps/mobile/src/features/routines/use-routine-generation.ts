import { useEffect } from 'react';

import { useJournalMutation } from '../../infrastructure/journal/journal-hooks';
import { useToday } from '../../shared/dates/today-store';
import { generateRoutineItems } from './routine-generation';
import { useRoutines } from './routine-queries';

/** Generates today's items at launch, when the day changes, and when a routine is edited or synced. */
export function useRoutineGeneration(): void {
  const today = useToday();
  const { data: routines } = useRoutines();
  const { mutate: generateItems } = useJournalMutation(generateRoutineItems);
  useEffect(() => {
    if (routines?.length) generateItems(today);
  }, [generateItems, routines, today]);
}
