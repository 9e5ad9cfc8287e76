import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useJournalQuery } from '../../../infrastructure/journal/journal-hooks';
import { listDrafts } from './draft-repository';
import { buildEditorHref, EDITOR_PATHNAME, type EditorTarget } from './editor-target';

/** At launch, reopens the editor that had unsaved input when the process ended. */
export function useDraftRecovery(): void {
  const pathname = usePathname();
  const { data: drafts } = useJournalQuery({
    queryKey: ['launch-drafts'],
    read: listDrafts,
    staleTime: 'static',
    gcTime: 0,
  });
  const openEditor = useEffectEvent((target: EditorTarget) => {
    if (pathname !== EDITOR_PATHNAME) router.push(buildEditorHref(target));
  });

  useEffect(() => {
    if (drafts?.[0]) openEditor(drafts[0]);
  }, [drafts]);
}
