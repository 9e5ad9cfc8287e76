import type { RefreshControlProps } from 'react-native';

import { useServices } from '../../infrastructure/services';
import { useTheme } from '../../shared/theme/theme';
import { useManualSync } from './use-manual-sync';

/** A scroll view's `refreshControl`. On Android the scroll view passes `style` and `children`. */
export function SyncRefreshControl(props: Omit<RefreshControlProps, 'refreshing' | 'onRefresh'>) {
  const { RefreshControl } = useServices();
  const { colors } = useTheme();
  const { isSyncing, startSync } = useManualSync();
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={startSync}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
