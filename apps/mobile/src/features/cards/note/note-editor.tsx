import { leafCorners, spacing } from '@dayleaf/tokens';
import { countCodePoints, sanitizeText, TEXT_LIMITS } from '@dayleaf/types';
import { useWindowDimensions, View } from 'react-native';

import { FieldError } from '../../../shared/components/field-error';
import { Text } from '../../../shared/components/text';
import { TextInput } from '../../../shared/components/text-input';
import { createStyleHook } from '../../../shared/theme/theme';
import type { CardEditorProps } from '../card-definition';
import { CardEditorSheet } from '../editor/card-editor-sheet';
import { useCardEditor } from '../editor/use-card-editor';
import { getNoteSize, noteDraftSchema, parseNoteDraft } from './note-draft';

/** The share of the window that leaves room for the header, Save and the keyboard. */
const INPUT_HEIGHT_RATIO = 0.19;

export function NoteEditor({ session }: CardEditorProps<'note'>) {
  const styles = useStyles();
  const inputHeight = useWindowDimensions().height * INPUT_HEIGHT_RATIO;
  const editor = useCardEditor({
    session,
    draftSchema: noteDraftSchema,
    initialDraft: session.card?.payload ?? { text: '' },
    parseDraft: parseNoteDraft,
    getInitialSize: getNoteSize,
  });
  const length = countCodePoints(sanitizeText(editor.draft.text));

  return (
    <CardEditorSheet editor={editor} title="Note">
      <View style={styles.container}>
        <View style={[styles.field, editor.errors.text !== undefined && styles.invalidField]}>
          <TextInput
            label="Note text"
            variant="prose"
            placeholder="What do you want to remember?"
            autoFocus
            multiline
            value={editor.draft.text}
            onChangeText={(text) => editor.updateDraft({ text })}
            style={[styles.input, { height: inputHeight }]}
          />
          <Text
            variant="overline"
            color={length > TEXT_LIMITS.note ? 'danger' : 'textSecondary'}
            align="right"
          >
            {length} / {TEXT_LIMITS.note}
          </Text>
        </View>
        <FieldError message={editor.errors.text} />
      </View>
    </CardEditorSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: spacing.xxs },
  field: {
    ...leafCorners,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardNote,
  },
  invalidField: { borderColor: colors.danger },
  input: { paddingHorizontal: 0, paddingVertical: spacing.xxs, textAlignVertical: 'top' },
}));
