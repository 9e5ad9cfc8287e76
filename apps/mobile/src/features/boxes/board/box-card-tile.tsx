import { openCardDetail } from '../../cards/detail/open-card-detail';
import { openCardEditor } from '../../cards/editor/editor-target';
import { CardTile, type CardTileProps } from '../../cards/renderer/card-tile';
import { getMemberLabel } from '../box-members';
import type { Box } from '../box-repository';

interface BoxCardTileProps extends Pick<CardTileProps, 'card' | 'width' | 'height'> {
  box: Box;
}

/** Editable for the card's author, and read-only for every other member. */
export function BoxCardTile({ box, card, width, height }: BoxCardTileProps) {
  const isOwnCard = card.authorId === box.accountId;
  return (
    <CardTile
      card={card}
      cardStyle="leaf"
      width={width}
      height={height}
      authorName={getMemberLabel(box, card.authorId)}
      mode={isOwnCard ? 'interactive' : 'readOnly'}
      onPress={isOwnCard ? openCardEditor : openCardDetail}
    />
  );
}
