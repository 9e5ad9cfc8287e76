import type { CardViewProps } from '../card-definition';
import { AmountView } from './amount-view';
import { CATEGORY_APPEARANCES } from './expense-categories';

export function ExpenseView({ card: { payload }, mode, ...layout }: CardViewProps<'expense'>) {
  return (
    <AmountView
      money={payload}
      note={payload.note}
      isPrivate={mode !== 'print'}
      {...CATEGORY_APPEARANCES[payload.category]}
      {...layout}
    />
  );
}
