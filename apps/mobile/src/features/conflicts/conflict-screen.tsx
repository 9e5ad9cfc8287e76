import { useJournalMutation, useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { Button } from '../../shared/components/button';
import { playHaptic } from '../../shared/feedback/haptics';
import { TodayRedirect } from '../../shared/navigation/today-redirect';
import { useStringParam } from '../../shared/navigation/use-string-param';
import { Sheet } from '../../shared/sheet/sheet';
import { useSheetController } from '../../shared/sheet/use-sheet-controller';
import { findCard } from '../cards/storage/card-repository';
import { ChecklistVersions, NoteVersions } from './card-versions';
import {
  isTextCard,
  resolveConflict,
  type ConflictResolution,
  type TextCard,
} from './conflict-resolution';

function ConflictSheet({ card }: { card: TextCard }) {
  const sheet = useSheetController();
  const { mutate, isPending, isSuccess } = useJournalMutation(
    (writer, resolution: ConflictResolution) => resolveConflict(writer, card, resolution),
    {
      onSuccess: () => {
        playHaptic('success');
        sheet.close();
      },
    },
  );

  function applyResolution(resolution: ConflictResolution): void {
    if (!isPending && !isSuccess) mutate(resolution);
  }

  const hasTwoVersions = card.conflictTexts.length === 1;
  return (
    <Sheet
      controller={sheet}
      title={hasTwoVersions ? 'Two versions' : 'Several versions'}
      footer={
        <Button
          label={hasTwoVersions ? 'Keep both' : 'Keep all'}
          onPress={() => applyResolution({ kind: 'all' })}
        />
      }
    >
      {card.type === 'note' ? (
        <NoteVersions card={card} onResolve={applyResolution} />
      ) : (
        <ChecklistVersions card={card} onResolve={applyResolution} />
      )}
    </Sheet>
  );
}

export default function ConflictScreen() {
  const cardId = useStringParam('cardId');
  const { data: card } = useJournalQuery({
    queryKey: ['conflict', cardId],
    read: (connection) => findCard(connection, cardId),
    // The user resolves the versions that they saw. One that arrives meanwhile stays on the card.
    staleTime: 'static',
    gcTime: 0,
  });
  if (card === undefined) return null;
  const hasConflict = card !== null && isTextCard(card) && card.conflictTexts.length > 0;
  return hasConflict ? <ConflictSheet card={card} /> : <TodayRedirect />;
}
