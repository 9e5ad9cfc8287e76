import type { CardViewProps } from '../card-definition';
import { LinkContent } from './link-content';

export function LinkView({ card, size, width, height }: CardViewProps<'link'>) {
  return <LinkContent link={card.payload} size={size} width={width} height={height} />;
}
