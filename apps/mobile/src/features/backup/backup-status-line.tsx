import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import type { BackupStatus } from './backup-status';

export function BackupStatusLine({ status: { icon, label } }: { status: BackupStatus }) {
  const color = icon === 'alert' ? 'highlightText' : 'textSecondary';
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={icon === 'cloudDone' ? 'accent' : color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  label: { flexShrink: 1 },
});
