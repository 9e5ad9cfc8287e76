import { leafCorners, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { createStyleHook } from '../../../shared/theme/theme';

interface AddCardPlaceholderProps {
  label: string;
  height: number;
  onPress: () => void;
}

export function AddCardPlaceholder({ label, height, onPress }: AddCardPlaceholderProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Add ${label.toLowerCase()}`}
      onPress={onPress}
      style={[styles.placeholder, styles.button, { minHeight: height }]}
    >
      <Icon name="add" size={18} color="accent" />
      <Text variant="labelStrong" color="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function EmptyCardPlaceholder({ message, height }: { message: string; height: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.placeholder, { minHeight: height }]}>
      <Text variant="caption" color="textSecondary" align="center" style={styles.label}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  placeholder: {
    ...leafCorners,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  button: { borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
