import { leafCorners, spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useServices } from '../../../infrastructure/services';
import { showToast } from '../../../shared/feedback/feedback';
import { moveItem } from '../../../shared/reorder/item-order';
import { createStyleHook } from '../../../shared/theme/theme';
import { getPhotoPath } from '../../media/media-paths';
import { usePlanLimits } from '../../pro/use-plan-limits';
import type { CardEditorProps } from '../card-definition';
import { CardEditorSheet } from '../editor/card-editor-sheet';
import { useCardEditor } from '../editor/use-card-editor';
import { CameraModal } from './camera-modal';
import { CropModal } from './crop/crop-modal';
import { parsePhotoDraft, photoDraftSchema } from './photo-draft';
import { PhotoPreview } from './photo-preview';
import { PhotoPrompt } from './photo-prompt';
import { PhotoSourceControls } from './photo-source-controls';
import { PhotoStrip } from './photo-strip';
import { usePhotoSources } from './use-photo-sources';
import { openPhotoViewer } from './viewer/open-photo-viewer';

/** The share of the window that leaves room for the thumbnails, a banner and the buttons. */
const PREVIEW_HEIGHT_RATIO = 0.33;

export function PhotoEditor({ session }: CardEditorProps<'photo'>) {
  const styles = useStyles();
  const { files } = useServices();
  const { maxPhotosPerCard } = usePlanLimits();
  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const editor = useCardEditor({
    session,
    draftSchema: photoDraftSchema,
    initialDraft: { mediaIds: [...new Set(session.card?.payload.mediaIds)] },
    parseDraft: (draft) => parsePhotoDraft(draft, isAddingPhotos),
    hasPendingInput: isAddingPhotos,
    getInitialSize: () => 'square',
  });
  const { mediaIds } = editor.draft;
  const [selectedId, setSelectedId] = useState(mediaIds[0]);
  const [cropTargetId, setCropTargetId] = useState<string>();
  const selectedIndex = mediaIds.findIndex((id) => id === selectedId);

  function appendPhoto(mediaId: string): void {
    editor.updateDraft((draft) => ({ mediaIds: [...draft.mediaIds, mediaId] }));
    setSelectedId(mediaId);
  }

  const sources = usePhotoSources({
    photoCount: mediaIds.length,
    onStored: appendPhoto,
    onBusyChange: setIsAddingPhotos,
  });

  function removeSelectedPhoto(): void {
    editor.updateDraft({ mediaIds: mediaIds.filter((id) => id !== selectedId) });
    setSelectedId(mediaIds[selectedIndex + 1] ?? mediaIds[selectedIndex - 1]);
  }

  function startCrop(mediaId: string): void {
    if (files.hasFile(getPhotoPath(mediaId, 'full'))) setCropTargetId(mediaId);
    else showToast({ message: 'You can crop this photo once it has downloaded.' });
  }

  function finishCrop(croppedId: string): void {
    editor.updateDraft((draft) => ({
      mediaIds: draft.mediaIds.map((id) => (id === cropTargetId ? croppedId : id)),
    }));
    setSelectedId(croppedId);
    setCropTargetId(undefined);
  }

  return (
    <>
      <CardEditorSheet editor={editor} title="Photos" formError={editor.errors.mediaIds}>
        <View style={styles.content}>
          <View style={[styles.preview, { height: previewHeight }]}>
            {selectedId === undefined ? (
              <PhotoPrompt onPress={() => sources.openSource('library')} />
            ) : (
              <PhotoPreview
                mediaId={selectedId}
                onOpen={() => openPhotoViewer({ mediaIds, initialIndex: selectedIndex })}
                onCrop={() => startCrop(selectedId)}
                onRemove={removeSelectedPhoto}
                onMoveToStart={
                  selectedIndex > 0
                    ? () => editor.updateDraft({ mediaIds: moveItem(mediaIds, selectedIndex, 0) })
                    : undefined
                }
              />
            )}
          </View>
          {mediaIds.length > 0 && (
            <PhotoStrip
              mediaIds={mediaIds}
              selectedIndex={selectedIndex}
              maxCount={maxPhotosPerCard}
              onSelect={setSelectedId}
              onReorder={(reorderedIds) => editor.updateDraft({ mediaIds: reorderedIds })}
            />
          )}
          <PhotoSourceControls sources={sources} />
        </View>
      </CardEditorSheet>
      {sources.isCameraOpen && (
        <CameraModal onCapture={sources.addCapturedPhoto} onClose={sources.closeCamera} />
      )}
      {cropTargetId !== undefined && (
        <CropModal
          mediaId={cropTargetId}
          onCrop={finishCrop}
          onClose={() => setCropTargetId(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { gap: spacing.sm },
  preview: { ...leafCorners, overflow: 'hidden', backgroundColor: colors.surfaceInput },
}));
