import { useJournalStore } from '../../infrastructure/journal/journal-hooks';
import { useServices } from '../../infrastructure/services';
import type { MediaDependencies } from './photo-storage';

/** The first argument of `storePhoto`. */
export function useMediaDependencies(): MediaDependencies {
  const { files, imageProcessor } = useServices();
  const store = useJournalStore();
  return { store, files, imageProcessor };
}
