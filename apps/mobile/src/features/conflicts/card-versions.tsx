import { leafCorners, spacing } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { ListGroup } from '../../shared/components/list-group';
import { ListRow } from '../../shared/components/list-row';
import { Text } from '../../shared/components/text';
import { useTheme } from '../../shared/theme/theme';
import { CARD_APPEARANCES } from '../cards/card-appearance';
import type { ConflictResolution, TextCard } from './conflict-resolution';

interface VersionPanelProps {
  cardType: TextCard['type'];
  title: string;
  text: string;
  actionLabel?: string;
  onPress: () => void;
}

function VersionPanel({
  cardType,
  title,
  text,
  actionLabel = 'Keep only this',
  onPress,
}: VersionPanelProps) {
  const backgroundColor = useTheme().colors[CARD_APPEARANCES[cardType].color];
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <Text variant="overline" color="textSecondary">
        {title}
      </Text>
      <Text variant="prose" selectable>
        {text}
      </Text>
      <Button
        isCompact
        label={actionLabel}
        aria-label={`${actionLabel}: ${text}`}
        variant="plain"
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

interface VersionsProps<Type extends TextCard['type']> {
  card: Card<Type>;
  onResolve: (resolution: ConflictResolution) => void;
}

export function NoteVersions({ card, onResolve }: VersionsProps<'note'>) {
  return (
    <>
      <Text color="textSecondary">
        This note was changed on two phones. Choose one version, or keep each as its own note.
      </Text>
      <VersionPanel
        cardType="note"
        title="On the card now"
        text={card.payload.text}
        onPress={() => onResolve({ kind: 'current' })}
      />
      {card.conflictTexts.map((text) => (
        <VersionPanel
          key={text}
          cardType="note"
          title="Other version"
          text={text}
          onPress={() => onResolve({ kind: 'replace', text })}
        />
      ))}
    </>
  );
}

export function ChecklistVersions({ card, onResolve }: VersionsProps<'checklist'>) {
  const [selectedText, setSelectedText] = useState<string | null>(null);
  const { items } = card.payload;
  if (selectedText !== null) {
    return (
      <>
        <VersionPanel
          cardType="checklist"
          title="Other wording"
          text={selectedText}
          actionLabel="Cancel"
          onPress={() => setSelectedText(null)}
        />
        <ListGroup title="Which item does it replace?">
          {items.map(({ id: itemId, text }) => (
            <ListRow
              key={itemId}
              title={text}
              onPress={() => onResolve({ kind: 'replaceItem', itemId, text: selectedText })}
            />
          ))}
        </ListGroup>
      </>
    );
  }
  return (
    <>
      <Text color="textSecondary">
        An item was changed on two phones. Choose one wording, or keep each as its own item.
      </Text>
      <VersionPanel
        cardType="checklist"
        title="On the list now"
        text={items.map(({ text }) => `• ${text}`).join('\n')}
        onPress={() => onResolve({ kind: 'current' })}
      />
      {card.conflictTexts.map((text) => (
        <VersionPanel
          key={text}
          cardType="checklist"
          title="Other wording"
          text={text}
          actionLabel="Use this instead"
          onPress={() => setSelectedText(text)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { ...leafCorners, gap: spacing.xs, padding: spacing.md },
  button: { alignSelf: 'flex-end', margin: -spacing.sm, marginTop: -spacing.xs },
});
