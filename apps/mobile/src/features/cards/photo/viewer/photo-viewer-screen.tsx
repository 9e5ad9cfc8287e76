import { spacing } from '@dayleaf/tokens';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { IconButton } from '../../../../shared/components/icon-button';
import { useAnnouncement } from '../../../../shared/feedback/use-announcement';
import { navigateBack } from '../../../../shared/navigation/navigate-back';
import { TodayRedirect } from '../../../../shared/navigation/today-redirect';
import { FullScreenLayout } from '../full-screen-layout';
import { MeasuredArea } from '../measured-area';
import { PhotoPager } from './photo-pager';

const paramsSchema = z.object({
  mediaIds: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.string().uuid())),
  ownerId: z.string().uuid().optional(),
  initialIndex: z.coerce.number().int().min(0),
});

function PhotoViewer({ mediaIds, ownerId, initialIndex }: z.infer<typeof paramsSchema>) {
  const lastIndex = mediaIds.length - 1;
  const [index, setIndex] = useState(Math.min(initialIndex, lastIndex));
  const title = lastIndex > 0 ? `Photo ${index + 1} of ${mediaIds.length}` : 'Photo';
  useAnnouncement(title);

  return (
    <FullScreenLayout title={title} onClose={navigateBack}>
      <MeasuredArea>
        {(size) => (
          <PhotoPager
            mediaIds={mediaIds}
            ownerId={ownerId}
            index={index}
            size={size}
            onChangeIndex={setIndex}
            onDismiss={navigateBack}
          />
        )}
      </MeasuredArea>
      {lastIndex > 0 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevronLeft"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            icon="chevronRight"
            label="Next photo"
            disabled={index === lastIndex}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </FullScreenLayout>
  );
}

export default function PhotoViewerScreen() {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  return params ? <PhotoViewer {...params} /> : <TodayRedirect />;
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingTop: spacing.xs,
  },
});
