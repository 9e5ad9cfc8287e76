import { radii } from '@dayleaf/tokens';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '../theme/theme';

/** A bordered surface. It has no padding of its own. */
export function Panel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...props} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
