import { payloadSchemas } from '@dayleaf/types';
import { z } from 'zod/v3';

import { Text } from '../../../shared/components/text';
import { useDefaultCurrency } from '../../profile-settings/profile-settings-queries';
import type { CardEditorProps } from '../card-definition';
import { CardEditorSheet } from '../editor/card-editor-sheet';
import { useCardEditor, type ParsedDraft } from '../editor/use-card-editor';
import { AmountEntry } from '../expense/amount-entry';
import { parseAmount, type Money } from '../expense/amount-input';

const spendingDraftSchema = payloadSchemas.spending.extend({ amount: z.string() });

function parseSpendingDraft(draft: Money): ParsedDraft<'spending', Money> {
  const { amount, error } = parseAmount(draft);
  return error ? { errors: { amount: error } } : { payload: { ...draft, amount } };
}

function SpendingForm({
  session,
  defaultCurrency,
}: CardEditorProps<'spending'> & { defaultCurrency: string }) {
  const editor = useCardEditor({
    session,
    draftSchema: spendingDraftSchema,
    initialDraft: session.card?.payload ?? { amount: '', currency: defaultCurrency },
    parseDraft: parseSpendingDraft,
    getInitialSize: () => 'wide',
  });

  return (
    <CardEditorSheet editor={editor} title="Spending">
      <AmountEntry value={editor.draft} error={editor.errors.amount} onChange={editor.updateDraft}>
        <Text variant="label" color="textSecondary">
          Your total for the day. Only this box sees it.
        </Text>
      </AmountEntry>
    </CardEditorSheet>
  );
}

export function SpendingEditor({ session }: CardEditorProps<'spending'>) {
  const defaultCurrency = useDefaultCurrency();
  if (defaultCurrency === undefined) return null;
  return <SpendingForm session={session} defaultCurrency={defaultCurrency} />;
}
