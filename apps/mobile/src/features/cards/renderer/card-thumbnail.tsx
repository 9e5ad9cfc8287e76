import { radii } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/icon';
import { useTheme } from '../../../shared/theme/theme';
import { MediaImage } from '../../media/media-image';
import { CARD_APPEARANCES } from '../card-appearance';

/** Represents a card in a list row, by its first photo or the icon of its type. */
export function CardThumbnail({ card }: { card: Card }) {
  const { colors } = useTheme();
  const { icon, color } = CARD_APPEARANCES[card.type];
  const mediaId = card.type === 'photo' ? card.payload.mediaIds[0] : undefined;
  return (
    <View style={[styles.frame, { backgroundColor: colors[color] }]}>
      {mediaId ? (
        <MediaImage mediaId={mediaId} variant="thumbnail" />
      ) : (
        <Icon name={icon} size={20} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderTopLeftRadius: 4,
    borderBottomRightRadius: 4,
  },
});
