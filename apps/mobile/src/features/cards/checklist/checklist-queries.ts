import { useJournalMutation } from '../../../infrastructure/journal/journal-hooks';
import { toggleItem } from './checklist-repository';

export function useToggleItem() {
  return useJournalMutation(toggleItem);
}
