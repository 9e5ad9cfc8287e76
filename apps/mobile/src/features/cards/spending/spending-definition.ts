import type { CardDefinition } from '../card-definition';
import { describeMoney } from '../expense/amount-input';
import { SpendingEditor } from './spending-editor';
import { SpendingView } from './spending-view';

export const spendingDefinition: CardDefinition<'spending'> = {
  View: SpendingView,
  Editor: SpendingEditor,
  describePayload: describeMoney,
};
