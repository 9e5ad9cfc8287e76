import type { CardDefinition } from '../card-definition';
import { describeMoney } from './amount-input';
import { CATEGORY_APPEARANCES } from './expense-categories';
import { ExpenseEditor } from './expense-editor';
import { ExpenseView } from './expense-view';

export const expenseDefinition: CardDefinition<'expense'> = {
  View: ExpenseView,
  Editor: ExpenseEditor,
  describePayload: (payload, locale) =>
    [describeMoney(payload, locale), CATEGORY_APPEARANCES[payload.category].label, payload.note]
      .filter(Boolean)
      .join(', '),
};
