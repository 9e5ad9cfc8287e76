import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../shared/components/banner';
import { Button } from '../../../shared/components/button';
import { PermissionBanner } from '../../../shared/components/permission-banner';
import { useAnnouncement } from '../../../shared/feedback/use-announcement';
import type { PhotoSources } from './use-photo-sources';

const SOURCE_OPTIONS = [
  {
    source: 'library',
    label: 'Library',
    icon: 'photoLibrary',
    deniedMessage: 'Photo access is off for Dayleaf.',
  },
  {
    source: 'camera',
    label: 'Camera',
    icon: 'camera',
    deniedMessage: 'The camera is off for Dayleaf.',
  },
] as const;

/** The Library and Camera buttons, beneath the reason for their last failure. */
export function PhotoSourceControls({ sources }: { sources: PhotoSources }) {
  const { busySource, deniedSource, errorMessage, openSource } = sources;
  const deniedOption = SOURCE_OPTIONS.find(({ source }) => source === deniedSource);
  useAnnouncement(deniedOption?.deniedMessage ?? errorMessage);
  return (
    <>
      {deniedOption && (
        <PermissionBanner icon={deniedOption.icon} message={deniedOption.deniedMessage} />
      )}
      {errorMessage !== undefined && (
        <Banner severity="warning" icon="alert" message={errorMessage} />
      )}
      <View style={styles.buttons}>
        {SOURCE_OPTIONS.map(({ source, label, icon }) => (
          <Button
            key={source}
            label={label}
            icon={icon}
            variant="secondary"
            isBusy={source === busySource}
            onPress={() => openSource(source)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
