import type { CardType } from '@dayleaf/types';
import { useLocalSearchParams } from 'expo-router';

import { useJournalQuery } from '../../../infrastructure/journal/journal-hooks';
import { useToday } from '../../../shared/dates/today-store';
import { TodayRedirect } from '../../../shared/navigation/today-redirect';
import type { CardEditorProps } from '../card-definition';
import { getCardDefinition } from '../card-definitions';
import { loadEditorSession } from './editor-session';
import { editorTargetSchema, type EditorTarget } from './editor-target';

function TypedEditor<Type extends CardType>({ session }: CardEditorProps<Type>) {
  const definition = getCardDefinition<Type>(session.target.type);
  return <definition.Editor session={session} />;
}

function EditorLoader({ target }: { target: EditorTarget }) {
  const today = useToday();
  const { data: session } = useJournalQuery({
    queryKey: ['editor-session', target],
    read: (connection) => loadEditorSession(connection, target, today),
    // 'static' ignores invalidation, and gcTime 0 makes the next editor read again.
    staleTime: 'static',
    gcTime: 0,
  });
  if (session === undefined) return null;
  return session ? <TypedEditor session={session} /> : <TodayRedirect />;
}

export default function CardEditorScreen() {
  const { data: target } = editorTargetSchema.safeParse(useLocalSearchParams());
  return target ? <EditorLoader key={target.cardId} target={target} /> : <TodayRedirect />;
}
