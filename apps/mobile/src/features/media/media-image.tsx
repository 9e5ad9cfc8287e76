import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { useReportImageLoading } from '../../shared/images/image-load-tracker';
import { createStyleHook } from '../../shared/theme/theme';
import { useMediaUri, type MediaSource } from './media-queries';

interface MediaImageProps extends MediaSource, Pick<ImageProps, 'contentFit'> {
  onLoadAspectRatio?: (aspectRatio: number) => void;
  /** Must give the image a size. By default it fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** A stored photo, downloaded if necessary. It is decorative: its parent carries the label. */
export function MediaImage({
  contentFit = 'cover',
  onLoadAspectRatio,
  style = StyleSheet.absoluteFill,
  ...source
}: MediaImageProps) {
  const styles = useStyles();
  const { uri, isDownloading } = useMediaUri(source);
  const [displayedUri, setDisplayedUri] = useState<string>();
  const [failedUri, setFailedUri] = useState<string>();
  const hasImage = uri !== null && uri !== failedUri;
  useReportImageLoading(isDownloading || (hasImage && uri !== displayedUri));

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {hasImage ? (
        <Image
          testID="photo"
          alt=""
          source={{ uri }}
          contentFit={contentFit}
          // A disk cache would keep a second copy that outlives the photo's deletion.
          cachePolicy="memory"
          loading="eager"
          onLoad={({ source: { width, height } }) => onLoadAspectRatio?.(width / height)}
          onDisplay={() => setDisplayedUri(uri)}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View testID="photo-placeholder" style={styles.placeholder}>
          <Icon name="image" color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cardPhoto,
  },
}));
