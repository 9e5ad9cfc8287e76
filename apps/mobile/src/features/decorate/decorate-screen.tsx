import { sizes, spacing } from '@dayleaf/tokens';
import type { Board, Card } from '@dayleaf/types';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../shared/components/button';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { playHaptic } from '../../shared/feedback/haptics';
import { navigateBack } from '../../shared/navigation/navigate-back';
import { useDateParam } from '../../shared/navigation/use-date-param';
import { ColorSchemeContext, useTheme } from '../../shared/theme/theme';
import { DecoratedScreenLayout } from '../cards/backgrounds/decorated-screen-layout';
import { BoardGrid } from '../cards/renderer/board-grid';
import { useBoard, useBoardCards } from '../cards/storage/card-queries';
import { FutureDateGuard } from '../future-dates/future-date-guard';
import { showUpgradePrompt } from '../pro/upgrade-prompt';
import { usePlanLimits } from '../pro/use-plan-limits';
import { BlankCardGrid } from './blank-card-grid';
import { listAvailableBackgroundIds, type Decoration } from './decoration';
import { DecorationPanel } from './decoration-panel';
import { useSaveDecoration } from './decoration-queries';

function DecorationEditor({ board, cards }: { board: Board; cards: readonly Card[] }) {
  const { scheme } = useTheme();
  const gridWidth = useWindowDimensions().width - 2 * sizes.screenMargin;
  const availableBackgroundIds = listAvailableBackgroundIds(board, usePlanLimits());
  const saveMutation = useSaveDecoration(board.date);
  const [edits, setEdits] = useState<Partial<Decoration>>();
  const { background, cardStyle } = { ...board, ...edits };

  function previewEdits(newEdits: Partial<Decoration>): void {
    playHaptic('selection');
    setEdits({ ...edits, ...newEdits });
  }

  function applyEdits(): void {
    if (!edits) navigateBack();
    else if (!availableBackgroundIds.includes(background)) void showUpgradePrompt('backgrounds');
    else saveMutation.mutate(edits, { onSuccess: navigateBack });
  }

  return (
    <DecoratedScreenLayout backgroundId={background}>
      <NavigationHeader
        title="Decorate"
        leading={<Button label="Cancel" variant="plain" isCompact onPress={navigateBack} />}
        trailing={
          <Button
            label="Apply"
            isCompact
            disabled={saveMutation.isPending}
            onPress={applyEdits}
            style={styles.applyButton}
          />
        }
      />
      <ScreenScrollView contentContainerStyle={styles.board}>
        {cards.length > 0 ? (
          <BoardGrid cards={cards} cardStyle={cardStyle} width={gridWidth} mode="readOnly" />
        ) : (
          <BlankCardGrid cardStyle={cardStyle} width={gridWidth} />
        )}
      </ScreenScrollView>
      {/* The controls keep the app's scheme while a dark background is previewed. */}
      <ColorSchemeContext value={scheme}>
        <DecorationPanel
          decoration={{ background, cardStyle }}
          availableBackgroundIds={availableBackgroundIds}
          onChange={previewEdits}
        />
      </ColorSchemeContext>
    </DecoratedScreenLayout>
  );
}

export default function DecorateScreen() {
  const date = useDateParam();
  const { data: board } = useBoard(date);
  const { data: cards } = useBoardCards(date);
  return (
    <FutureDateGuard date={date}>
      {board && cards && <DecorationEditor board={board} cards={cards} />}
    </FutureDateGuard>
  );
}

const styles = StyleSheet.create({
  applyButton: { marginRight: spacing.xs },
  board: { paddingTop: spacing.xs },
});
