import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { PermissionBanner } from '../../shared/components/permission-banner';
import { Text } from '../../shared/components/text';
import { showMenu } from '../../shared/feedback/feedback';
import { useSavePostcard, useSharePostcard } from './postcard-queries';
import type { CapturePage } from './use-page-capture';

interface PostcardActionsProps {
  pageIndex: number;
  pageCount: number;
  capturePage: CapturePage;
}

export function PostcardActions({ pageIndex, pageCount, capturePage }: PostcardActionsProps) {
  const saveMutation = useSavePostcard(capturePage);
  const shareMutation = useSharePostcard(capturePage);

  function requestSave(): void {
    const allPageIndexes = Array.from({ length: pageCount }, (_, index) => index);
    if (pageCount === 1) return saveMutation.mutate(allPageIndexes);
    showMenu({
      title: 'Save to Photos',
      items: [
        {
          label: `All ${pageCount} pages`,
          icon: 'photoLibrary',
          onPress: () => saveMutation.mutate(allPageIndexes),
        },
        { label: 'Only this page', icon: 'image', onPress: () => saveMutation.mutate([pageIndex]) },
      ],
    });
  }

  return (
    <>
      {saveMutation.data === 'denied' && (
        <PermissionBanner icon="photoLibrary" message="Saving to Photos is off for Dayleaf." />
      )}
      {pageCount > 1 && (
        // expo-sharing takes one file per call.
        <Text variant="caption" color="textSecondary" align="center">
          To send all pages together, save them to Photos.
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          label="Save to Photos"
          icon="download"
          variant="secondary"
          disabled={pageCount === 0 || shareMutation.isPending}
          isBusy={saveMutation.isPending}
          onPress={requestSave}
          style={styles.button}
        />
        <Button
          label={pageCount > 1 ? `Share page ${pageIndex + 1}` : 'Share'}
          icon="share"
          disabled={pageCount === 0 || saveMutation.isPending}
          isBusy={shareMutation.isPending}
          onPress={() => shareMutation.mutate(pageIndex)}
          style={[styles.button, styles.shareButton]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1 },
  shareButton: { flexGrow: 10 },
});
