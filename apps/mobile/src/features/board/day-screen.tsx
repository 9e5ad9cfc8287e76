import { spacing } from '@dayleaf/tokens';
import { Stack } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '../../shared/components/bottom-bar';
import { useDateParam } from '../../shared/navigation/use-date-param';
import { ADD_BUTTON_SIZE, AddCardButton } from '../cards/picker/add-card-button';
import { BoardView } from './board-view';
import { useBoardController } from './use-board-controller';

// A swipe to the right opens the previous day, so only a swipe from the edge navigates back.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function DayScreen() {
  const controller = useBoardController(useDateParam());
  const buttonOffset = useSafeAreaInsets().bottom + spacing.md;
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <BoardView
        controller={controller}
        hasBackButton
        bottomInset={buttonOffset + ADD_BUTTON_SIZE}
      />
      {!controller.isArranging && (
        <BottomBar style={[styles.addButtonBar, { paddingBottom: buttonOffset }]}>
          <AddCardButton date={controller.date} />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButtonBar: { position: 'absolute', bottom: 0, alignSelf: 'center', pointerEvents: 'box-none' },
});
