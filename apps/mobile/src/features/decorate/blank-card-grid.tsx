import { StyleSheet, View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { useTheme } from '../../shared/theme/theme';
import { CARD_APPEARANCES } from '../cards/card-appearance';
import { CARD_SPANS } from '../cards/grid/card-size';
import { countRows, packItems } from '../cards/grid/grid-layout';
import { getFrame, getSpanLength } from '../cards/grid/grid-metrics';
import { getCardFrameStyle } from '../cards/renderer/card-styles';

const BLANK_CARDS = packItems([
  { ...CARD_APPEARANCES.note, ...CARD_SPANS.square },
  { ...CARD_APPEARANCES.mood, ...CARD_SPANS.small },
  { ...CARD_APPEARANCES.weather, ...CARD_SPANS.small },
  { ...CARD_APPEARANCES.link, ...CARD_SPANS.wide },
  { ...CARD_APPEARANCES.photo, ...CARD_SPANS.full },
]);

/** Shows `cardStyle` on a day that has no cards. */
export function BlankCardGrid({ cardStyle, width }: { cardStyle: string; width: number }) {
  const theme = useTheme();
  return (
    <View aria-hidden style={{ height: getSpanLength(countRows(BLANK_CARDS), width) }}>
      {BLANK_CARDS.map((card, index) => {
        const { corners, outer, inset, border } = getCardFrameStyle(
          cardStyle,
          String(index),
          theme,
        );
        return (
          <View
            key={card.label}
            style={[styles.frame, getFrame(card, width), { padding: inset }, corners, outer]}
          >
            <View
              style={[
                styles.content,
                corners,
                border,
                { backgroundColor: theme.colors[card.color] },
              ]}
            >
              <Icon name={card.icon} size={28} color="textSecondary" />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
