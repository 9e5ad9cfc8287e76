import { leafCorners, spacing } from '@dayleaf/tokens';
import { getStringAsync as readClipboard } from 'expo-clipboard';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../../shared/components/button';
import { useFontScale } from '../../../shared/components/text';
import { TextField } from '../../../shared/components/text-field';
import { showToast } from '../../../shared/feedback/feedback';
import { createStyleHook } from '../../../shared/theme/theme';
import type { CardEditorProps } from '../card-definition';
import { CardEditorSheet } from '../editor/card-editor-sheet';
import { useCardEditor } from '../editor/use-card-editor';
import { LinkContent } from './link-content';
import { getLinkSize, linkDraftSchema, parseLinkDraft } from './link-draft';
import { openLink } from './open-link';
import { useLinkPreview } from './use-link-preview';

const PREVIEW_HEIGHT = 80;

export function LinkEditor({ session }: CardEditorProps<'link'>) {
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const height = PREVIEW_HEIGHT * useFontScale();
  const [preview, setPreview] = useState(session.card?.payload);
  const editor = useCardEditor({
    session,
    draftSchema: linkDraftSchema,
    initialDraft: { url: session.card?.payload.url ?? '' },
    parseDraft: (draft) => parseLinkDraft(draft, preview),
    getInitialSize: getLinkSize,
  });
  const parsedDraft = parseLinkDraft(editor.draft, preview);
  const link = 'payload' in parsedDraft ? parsedDraft.payload : undefined;
  useLinkPreview(link?.title === null ? link.url : undefined, setPreview);

  async function pasteUrl(): Promise<void> {
    const url = (await readClipboard().catch(() => '')).trim();
    if (url === '') showToast({ message: 'Copy a link first, then paste it here.' });
    else editor.updateDraft({ url });
  }

  return (
    <CardEditorSheet editor={editor} title="Link">
      <TextField
        label="Web address"
        placeholder="example.com/article"
        icon="link"
        autoFocus={session.card === null}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="done"
        value={editor.draft.url}
        error={editor.errors.url}
        onChangeText={(url) => editor.updateDraft({ url })}
      />
      <View style={styles.buttons}>
        <Button
          label="Paste"
          icon="paste"
          variant="secondary"
          onPress={() => void pasteUrl()}
          style={styles.button}
        />
        <Button
          label="Open"
          icon="openExternal"
          variant="secondary"
          disabled={!link}
          onPress={link && (() => openLink(link.url))}
          style={styles.button}
        />
      </View>
      {link && (
        <View style={[styles.preview, { height }]}>
          <LinkContent link={link} size="wide" width={width} height={height} />
        </View>
      )}
    </CardEditorSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  buttons: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1 },
  preview: { ...leafCorners, overflow: 'hidden', backgroundColor: colors.cardLink },
}));
