import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../shared/components/text';
import type { CardViewProps } from '../card-definition';
import { cardLayouts, TALL_CARD_PADDING, WIDE_TITLE_LINE_COUNT } from '../renderer/card-layouts';
import { ClampedText } from '../renderer/clamped-text';
import { formatProgress } from './checklist-progress';
import { ChecklistRows } from './checklist-rows';
import { ProgressRing } from './progress-ring';

const HEADER_HEIGHT = 34;
const OVERLINE_HEIGHT = 16;

type ChecklistViewProps = CardViewProps<'checklist'>;

function SmallChecklist({ card, height }: ChecklistViewProps) {
  return (
    <View style={[cardLayouts.small, styles.inert]}>
      <ProgressRing items={card.payload.items} size={height * 0.68} />
    </View>
  );
}

function WideChecklist({ card, height }: ChecklistViewProps) {
  const nextItem = card.payload.items.find((item) => !item.done);
  return (
    <View aria-hidden style={[cardLayouts.wide, styles.inert]}>
      <ProgressRing items={card.payload.items} size={height * 0.58} />
      <View style={styles.column}>
        <Text variant="overline" color="textSecondary">
          {nextItem ? 'Next' : 'To do'}
        </Text>
        <ClampedText
          variant="labelStrong"
          maxHeight={height - OVERLINE_HEIGHT - spacing.sm}
          maxLineCount={WIDE_TITLE_LINE_COUNT}
        >
          {nextItem?.text ?? 'All done'}
        </ClampedText>
      </View>
    </View>
  );
}

function SquareChecklist({ card, height, mode }: ChecklistViewProps) {
  return (
    <>
      <View aria-hidden style={styles.header}>
        <Text variant="overline" color="textSecondary">
          To do
        </Text>
        <Text variant="overline" color="accent">
          {formatProgress(card.payload.items)}
        </Text>
      </View>
      <ChecklistRows
        card={card}
        maxHeight={height - HEADER_HEIGHT - spacing.xs}
        isInteractive={mode === 'interactive'}
      />
    </>
  );
}

function FullChecklist({ card, height, mode }: ChecklistViewProps) {
  return (
    <View style={styles.full}>
      <ProgressRing items={card.payload.items} size={height * 0.5} />
      <View style={styles.rows}>
        <ChecklistRows
          card={card}
          maxHeight={height - 2 * spacing.xs}
          isInteractive={mode === 'interactive'}
        />
      </View>
    </View>
  );
}

const LAYOUTS = {
  small: SmallChecklist,
  wide: WideChecklist,
  square: SquareChecklist,
  full: FullChecklist,
};

export function ChecklistView(props: ChecklistViewProps) {
  const Layout = LAYOUTS[props.size];
  return <Layout {...props} />;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  column: { flex: 1 },
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: TALL_CARD_PADDING,
    paddingHorizontal: TALL_CARD_PADDING,
    pointerEvents: 'none',
  },
  full: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
    pointerEvents: 'box-none',
  },
  rows: { flex: 1, pointerEvents: 'box-none' },
});
