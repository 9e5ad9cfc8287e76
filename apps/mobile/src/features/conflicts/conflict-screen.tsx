import { leafCorners, spacing } from '@dayleaf/tokens';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useJournalMutation, useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { Button } from '../../shared/components/button';
import { Text } from '../../shared/components/text';
import { playHaptic } from '../../shared/feedback/haptics';
import { Sheet } from '../../shared/sheet/sheet';
import { useSheetController } from '../../shared/sheet/use-sheet-controller';
import { useTheme } from '../../shared/theme/theme';
import { CARD_APPEARANCES } from '../cards/card-appearance';
import { findCard } from '../cards/storage/card-repository';
import {
  isTextCard,
  resolveConflict,
  type ConflictResolution,
  type TextCard,
} from './conflict-resolution';

const EXPLANATIONS = {
  note: 'This note was changed on two phones. Choose one version, or keep each as its own note.',
  checklist:
    'An item was changed on two phones. Keep the list as it is, or add the other wording to it.',
};

interface CardVersion {
  title: string;
  text: string;
  /** What choosing this version alone does, if it can be chosen. */
  resolution?: ConflictResolution;
}

function listVersions(card: TextCard): CardVersion[] {
  const resolution = { kind: 'current' } as const;
  if (card.type === 'checklist') {
    const formatList = (texts: string[]) => texts.map((text) => `• ${text}`).join('\n');
    return [
      {
        title: 'On the list now',
        text: formatList(card.payload.items.map(({ text }) => text)),
        resolution,
      },
      { title: 'Other wording', text: formatList(card.conflictTexts) },
    ];
  }
  return [
    { title: 'On the card now', text: card.payload.text, resolution },
    ...card.conflictTexts.map((text): CardVersion => ({
      title: 'Other version',
      text,
      resolution: { kind: 'replace', text },
    })),
  ];
}

function ConflictSheet({ card }: { card: TextCard }) {
  const sheet = useSheetController();
  const backgroundColor = useTheme().colors[CARD_APPEARANCES[card.type].color];
  const { mutate, isPending, isSuccess } = useJournalMutation(
    (writer, resolution: ConflictResolution) => resolveConflict(writer, card, resolution),
    {
      onSuccess: () => {
        playHaptic('success');
        sheet.close();
      },
    },
  );

  function applyResolution(resolution: ConflictResolution): void {
    if (!isPending && !isSuccess) mutate(resolution);
  }

  const hasTwoVersions = card.conflictTexts.length === 1;
  return (
    <Sheet
      controller={sheet}
      title={hasTwoVersions ? 'Two versions' : 'Several versions'}
      footer={
        <Button
          label={hasTwoVersions ? 'Keep both' : 'Keep all'}
          onPress={() => applyResolution({ kind: 'all' })}
        />
      }
    >
      <Text color="textSecondary">{EXPLANATIONS[card.type]}</Text>
      {listVersions(card).map(({ title, text, resolution }) => (
        <View key={title + text} style={[styles.version, { backgroundColor }]}>
          <Text variant="overline" color="textSecondary">
            {title}
          </Text>
          <Text variant="prose" selectable>
            {text}
          </Text>
          {resolution && (
            <Button
              isCompact
              label="Keep only this"
              aria-label={`Keep only this: ${text}`}
              variant="plain"
              onPress={() => applyResolution(resolution)}
              style={styles.versionButton}
            />
          )}
        </View>
      ))}
    </Sheet>
  );
}

export default function ConflictScreen() {
  const { cardId } = useLocalSearchParams();
  const { data: card } = useJournalQuery({
    queryKey: ['conflict', cardId],
    read: (connection) => findCard(connection, String(cardId)),
    // The user resolves the versions that they saw. One that arrives meanwhile stays on the card.
    staleTime: 'static',
    gcTime: 0,
  });
  if (card === undefined) return null;
  const hasConflict = card !== null && isTextCard(card) && card.conflictTexts.length > 0;
  return hasConflict ? <ConflictSheet card={card} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  version: { ...leafCorners, gap: spacing.xs, padding: spacing.md },
  versionButton: { alignSelf: 'flex-end', margin: -spacing.sm, marginTop: -spacing.xs },
});
