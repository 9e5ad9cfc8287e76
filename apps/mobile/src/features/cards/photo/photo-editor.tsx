import { Button } from '../../../shared/components/button';
import { useServices } from '../../../infrastructure/services';
import { FieldError } from '../../../shared/components/field-error';
import { MediaImage } from '../../media/media-image';
import { storePhoto } from '../../media/photo-storage';
import { useMediaDependencies } from '../../media/use-media-dependencies';
import type { CardEditorProps } from '../card-definition';
import { CardEditorSheet } from '../editor/card-editor-sheet';
import { useCardEditor } from '../editor/use-card-editor';
import { parsePhotoDraft, photoDraftSchema } from './photo-draft';

export function PhotoEditor({ session }: CardEditorProps<'photo'>) {
  const { photoPicker } = useServices();
  const dependencies = useMediaDependencies();
  const editor = useCardEditor({
    session,
    draftSchema: photoDraftSchema,
    initialDraft: session.card?.payload ?? { mediaIds: [] },
    parseDraft: parsePhotoDraft,
    getInitialSize: () => 'square',
  });
  const lastMediaId = editor.draft.mediaIds.at(-1);

  async function pickPhoto(): Promise<void> {
    const uris = await photoPicker.pickPhotos(1);
    if (uris === 'denied' || !uris[0]) return;
    const mediaId = await storePhoto(dependencies, uris[0]);
    editor.updateDraft(({ mediaIds }) => ({ mediaIds: [...mediaIds, mediaId] }));
  }

  return (
    <CardEditorSheet editor={editor} title="Photos">
      {lastMediaId && <MediaImage mediaId={lastMediaId} variant="full" style={{ height: 240 }} />}
      <FieldError message={editor.errors.mediaIds} />
      <Button
        label="Library"
        icon="photoLibrary"
        variant="secondary"
        onPress={() => void pickPhoto()}
      />
    </CardEditorSheet>
  );
}
