import { sizes, spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../shared/components/banner';
import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { ReorderableList } from '../../../shared/reorder/reorderable-list';
import type { CardEditorProps } from '../card-definition';
import { CardEditorSheet } from '../editor/card-editor-sheet';
import { MAX_ITEM_COUNT } from './checklist-draft';
import { ChecklistEditorRow } from './checklist-editor-row';
import { useChecklistEditor } from './use-checklist-editor';

const LIST_FULL_MESSAGE = `A checklist holds up to ${MAX_ITEM_COUNT} items. Start another for more.`;

export function ChecklistEditor({ session }: CardEditorProps<'checklist'>) {
  const { editor, newItemId, isItemRepeating, appendItem, itemActions } =
    useChecklistEditor(session);
  const isFull = editor.draft.items.length >= MAX_ITEM_COUNT;

  return (
    <CardEditorSheet editor={editor} title="Checklist" formError={editor.errors.items}>
      <View>
        <ReorderableList
          items={editor.draft.items}
          getKey={(item) => item.id}
          onReorder={(items) => editor.updateDraft({ items })}
          renderItem={(item, reorderControls) => (
            <ChecklistEditorRow
              item={item}
              // Routines belong to the journal.
              canRepeat={session.target.boxId === null}
              isRepeating={isItemRepeating(item)}
              autoFocus={item.id === newItemId}
              actions={itemActions}
              reorderControls={reorderControls}
            />
          )}
        />
        {!isFull && (
          <Touchable aria-label="Add an item" onPress={appendItem} style={styles.addButton}>
            <Icon name="add" color="accent" />
            <Text variant="bodyStrong" color="accent">
              Add an item
            </Text>
          </Touchable>
        )}
      </View>
      {isFull && <Banner severity="info" icon="info" message={LIST_FULL_MESSAGE} />}
    </CardEditorSheet>
  );
}

const styles = StyleSheet.create({
  addButton: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
