import { avatarColors, fontFamilies, radii, staticColors, type TextVariant } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

interface AvatarProps {
  /** A UUID. It selects the color, so a renamed user keeps theirs. */
  userId: string;
  displayName: string;
  size?: number;
}

function getInitialVariant(size: number): TextVariant {
  if (size >= 48) return 'keypad';
  return size >= 32 ? 'bodyStrong' : 'captionStrong';
}

export function Avatar({ userId, displayName, size = 40 }: AvatarProps) {
  const backgroundColor = avatarColors[parseInt(userId.slice(-4), 16) % avatarColors.length];
  const [initial = ''] = displayName.trim();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text variant={getInitialVariant(size)} allowFontScaling={false} style={styles.initial}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  initial: { fontFamily: fontFamilies.bodySemiBold, color: staticColors.white },
});
