import { CARD_APPEARANCES } from '../card-appearance';
import type { CardViewProps } from '../card-definition';
import { AmountView } from '../expense/amount-view';

export function SpendingView({ card, size, width, height }: CardViewProps<'spending'>) {
  const { icon, label } = CARD_APPEARANCES.spending;
  return (
    <AmountView
      money={card.payload}
      icon={icon}
      label={label}
      size={size}
      width={width}
      height={height}
    />
  );
}
