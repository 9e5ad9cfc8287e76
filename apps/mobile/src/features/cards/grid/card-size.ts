/** Width and height in grid cells. */
export interface CellSpan {
  w: number;
  h: number;
}

export const CARD_SPANS = {
  small: { w: 1, h: 1 },
  wide: { w: 2, h: 1 },
  square: { w: 2, h: 2 },
  full: { w: 4, h: 2 },
} satisfies Record<string, CellSpan>;

export type CardSize = keyof typeof CARD_SPANS;

export function getCardSize({ w, h }: CellSpan): CardSize {
  if (h === 1) return w === 1 ? 'small' : 'wide';
  return w === 4 ? 'full' : 'square';
}

export const CARD_SIZE_OPTIONS: readonly { size: CardSize; label: string }[] = [
  { size: 'small', label: 'Small' },
  { size: 'wide', label: 'Wide' },
  { size: 'square', label: 'Square' },
  { size: 'full', label: 'Full' },
];
