import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View, type HostInstance } from 'react-native';

import { Button } from '../../shared/components/button';
import { PermissionBanner } from '../../shared/components/permission-banner';
import { useSavePostcard, useSharePostcard } from './postcard-queries';

/** `pageView` is null while there is no complete page to capture. */
export function PostcardActions({ pageView }: { pageView: HostInstance | null }) {
  const saveMutation = useSavePostcard();
  const shareMutation = useSharePostcard();
  return (
    <>
      {saveMutation.data === 'denied' && (
        <PermissionBanner
          icon="photoLibrary"
          message="Allow Dayleaf to add photos, then save again."
        />
      )}
      <View style={styles.buttons}>
        <Button
          label="Save to Photos"
          icon="download"
          variant="secondary"
          disabled={!pageView}
          isBusy={saveMutation.isPending}
          onPress={() => pageView && saveMutation.mutate(pageView)}
          style={styles.button}
        />
        <Button
          label="Share"
          icon="share"
          disabled={!pageView}
          isBusy={shareMutation.isPending}
          onPress={() => pageView && shareMutation.mutate(pageView)}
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
