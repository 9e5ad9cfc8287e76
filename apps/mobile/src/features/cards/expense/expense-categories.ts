import type { ExpenseCategory } from '@dayleaf/types';

import type { IconName } from '../../../shared/components/icon-symbols';

export const CATEGORY_APPEARANCES: Record<ExpenseCategory, { label: string; icon: IconName }> = {
  food: { label: 'Food', icon: 'categoryFood' },
  groceries: { label: 'Groceries', icon: 'categoryGroceries' },
  transport: { label: 'Transport', icon: 'categoryTransport' },
  home: { label: 'Home', icon: 'categoryHome' },
  shopping: { label: 'Shopping', icon: 'categoryShopping' },
  fun: { label: 'Fun', icon: 'categoryFun' },
  health: { label: 'Health', icon: 'categoryHealth' },
  other: { label: 'Other', icon: 'categoryOther' },
};
