import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import { openDatabase } from '../infrastructure/database/database';
import {
  invalidateJournalQueries,
  JournalStoreContext,
} from '../infrastructure/journal/journal-hooks';
import { createJournalStore, type JournalStore } from '../infrastructure/journal/journal-store';
import { loadPreferences } from '../infrastructure/preferences/preferences-store';
import { useServices, type Services } from '../infrastructure/services';
import { loadSession, type Session } from '../infrastructure/session/session';
import { SessionContext } from '../infrastructure/session/session-hooks';
import { SyncEngine } from '../infrastructure/sync/sync-engine';
import { SyncEngineContext } from '../infrastructure/sync/sync-hooks';
import { fontSources } from '../shared/theme/fonts';
import { ErrorScreen } from './error-screen';

async function startApp(
  { openSqlDriver, createUuid, tokenStorage, apiUrl, fetch }: Services,
  queryClient: QueryClient,
): Promise<{ store: JournalStore; session: Session; syncEngine: SyncEngine }> {
  const [database] = await Promise.all([
    openSqlDriver().then(openDatabase),
    loadFonts(fontSources),
    loadPreferences(),
  ]);
  const store = createJournalStore({ database, createUuid });
  const onRowsChanged = () => void invalidateJournalQueries(queryClient);
  store.subscribe(onRowsChanged);
  const session = await loadSession({ database, tokenStorage, apiUrl, fetch });
  return { store, session, syncEngine: new SyncEngine({ store, session, onRowsChanged }) };
}

/** Keeps the splash screen up until the database, the fonts and the preferences are ready. */
export function StartupProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const queryClient = useQueryClient();
  const {
    data: runtime,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(services, queryClient),
    staleTime: 'static',
    retry: false,
  });

  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (isPending) return null;
  if (!runtime) return <ErrorScreen retry={refetch} />;
  return (
    <JournalStoreContext value={runtime.store}>
      <SessionContext value={runtime.session}>
        <SyncEngineContext value={runtime.syncEngine}>{children}</SyncEngineContext>
      </SessionContext>
    </JournalStoreContext>
  );
}
