import type { Card } from '@dayleaf/types';

import { Button } from '../../../shared/components/button';
import { TodayRedirect } from '../../../shared/navigation/today-redirect';
import { Sheet } from '../../../shared/sheet/sheet';
import { useSheetController } from '../../../shared/sheet/use-sheet-controller';
import { CARD_APPEARANCES } from '../card-appearance';
import { openLink } from '../link/open-link';
import { CardDetailContent } from './card-detail-content';
import { useCardDetailStore } from './open-card-detail';

function CardDetailSheet({ card }: { card: Card }) {
  const sheet = useSheetController();
  const footer =
    card.type === 'link' ? (
      <Button label="Open" icon="openExternal" onPress={() => openLink(card.payload.url)} />
    ) : undefined;
  return (
    <Sheet controller={sheet} title={CARD_APPEARANCES[card.type].label} footer={footer}>
      <CardDetailContent card={card} />
    </Sheet>
  );
}

export default function CardDetailScreen() {
  const card = useCardDetailStore((state) => state.card);
  return card ? <CardDetailSheet card={card} /> : <TodayRedirect />;
}
