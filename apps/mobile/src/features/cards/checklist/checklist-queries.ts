import type { UseMutationResult } from '@tanstack/react-query';

import { useJournalMutation } from '../../../infrastructure/journal/journal-hooks';
import { toggleItem, type ItemReference } from './checklist-repository';

export function useToggleItem(): UseMutationResult<void, Error, ItemReference> {
  return useJournalMutation(toggleItem);
}
