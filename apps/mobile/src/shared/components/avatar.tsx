import { avatarColors, radii, staticColors } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

interface AvatarProps {
  /** A UUID. It selects the color, so a renamed user keeps theirs. */
  userId: string;
  displayName: string;
  size?: number;
}

export function Avatar({ userId, displayName, size = 40 }: AvatarProps) {
  const backgroundColor = avatarColors[parseInt(userId.slice(-4), 16) % avatarColors.length];
  const [initial = ''] = displayName.trim();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={size < 32 ? 'captionStrong' : 'bodyStrong'}
        allowFontScaling={false}
        style={styles.initial}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  initial: { color: staticColors.white },
});
