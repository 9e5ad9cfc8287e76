import { radii, sizes } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '../../../shared/components/avatar';
import { createStyleHook } from '../../../shared/theme/theme';
import { getFrame, getSpanLength } from '../../cards/grid/grid-metrics';
import { openCardPicker } from '../../cards/picker/open-card-picker';
import { BoardGrid } from '../../cards/renderer/board-grid';
import { CardIcon } from '../../cards/renderer/card-icon';
import type { BoxDay } from '../../cards/storage/box-card-repository';
import type { Box } from '../box-repository';
import { BoxCardTile } from './box-card-tile';
import { EmptyCardPlaceholder } from './card-placeholder';
import { SectionHeader } from './section-header';

const AVATAR_SIZE = 22;

function SharedCardCell({ box, card, gridWidth }: { box: Box; card: Card; gridWidth: number }) {
  const styles = useStyles();
  const { left, top, width, height } = getFrame(card, gridWidth);
  const author = box.members.find(({ userId }) => userId === card.authorId);
  return (
    <View style={{ position: 'absolute', left, top }}>
      <BoxCardTile box={box} card={card} width={width} height={height} />
      <View style={styles.author}>
        {author ? (
          <Avatar userId={author.userId} displayName={author.displayName} size={AVATAR_SIZE} />
        ) : (
          <CardIcon icon="person" size={AVATAR_SIZE} />
        )}
      </View>
    </View>
  );
}

export function SharedCards({ box, day }: { box: Box; day: BoxDay }) {
  const gridWidth = useWindowDimensions().width - 2 * sizes.screenMargin;
  return (
    <View>
      <SectionHeader
        title="Shared cards"
        action={{
          label: 'Add',
          'aria-label': 'Add shared card',
          icon: 'add',
          onPress: () => openCardPicker(day.date, box.id),
        }}
      />
      {day.sharedCards.length === 0 ? (
        <EmptyCardPlaceholder
          message="Leave a note, photo, list or link for everyone."
          height={getSpanLength(1, gridWidth)}
        />
      ) : (
        <BoardGrid
          cards={day.sharedCards}
          cardStyle="leaf"
          mode="readOnly"
          width={gridWidth}
          renderCell={({ card }) => <SharedCardCell box={box} card={card} gridWidth={gridWidth} />}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // It overlaps the corner rather than the padded content, so that it covers no text.
  author: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
