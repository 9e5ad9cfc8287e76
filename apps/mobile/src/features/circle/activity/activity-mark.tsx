import { radii } from '@dayleaf/tokens';
import { View } from 'react-native';

import { createStyleHook } from '../../../shared/theme/theme';

const MARK_SIZE = 12;

/** A dot on the top right corner of its parent. The parent's label says what it means. */
export function ActivityMark() {
  const styles = useStyles();
  return <View style={styles.mark} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    position: 'absolute',
    top: -2,
    right: -6,
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
