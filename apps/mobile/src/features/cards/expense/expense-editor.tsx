import { TextField } from '../../../shared/components/text-field';
import { useDefaultCurrency } from '../../profile-settings/profile-settings-queries';
import type { CardEditorProps } from '../card-definition';
import { CardEditorSheet } from '../editor/card-editor-sheet';
import { useCardEditor } from '../editor/use-card-editor';
import { AmountEntry } from './amount-entry';
import { CategoryPicker } from './category-picker';
import {
  expenseDraftSchema,
  getExpenseSize,
  parseExpenseDraft,
  type ExpenseDraft,
} from './expense-draft';

function ExpenseForm({
  session,
  defaultCurrency,
}: CardEditorProps<'expense'> & { defaultCurrency: string }) {
  const emptyDraft: ExpenseDraft = {
    amount: '',
    currency: defaultCurrency,
    category: 'food',
    note: '',
  };
  const editor = useCardEditor({
    session,
    draftSchema: expenseDraftSchema,
    initialDraft: session.card?.payload ?? emptyDraft,
    parseDraft: parseExpenseDraft,
    getInitialSize: getExpenseSize,
  });
  const { draft, errors, updateDraft } = editor;

  return (
    <CardEditorSheet editor={editor} title="Expense">
      <AmountEntry value={draft} error={errors.amount} onChange={updateDraft}>
        <CategoryPicker value={draft.category} onChange={(category) => updateDraft({ category })} />
        <TextField
          label="Expense note"
          placeholder="What was it for?"
          returnKeyType="done"
          value={draft.note}
          error={errors.note}
          onChangeText={(note) => updateDraft({ note })}
        />
      </AmountEntry>
    </CardEditorSheet>
  );
}

export function ExpenseEditor({ session }: CardEditorProps<'expense'>) {
  const defaultCurrency = useDefaultCurrency();
  if (defaultCurrency === undefined) return null;
  return <ExpenseForm session={session} defaultCurrency={defaultCurrency} />;
}
