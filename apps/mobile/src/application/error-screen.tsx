import { sizes } from '@dayleaf/tokens';
import { View } from 'react-native';

import { ErrorState } from '../shared/components/error-state';
import { useTheme } from '../shared/theme/theme';

/** Shown when startup fails, and as the router's error boundary. */
export function ErrorScreen({ retry }: { retry: () => unknown }) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, padding: sizes.screenMargin, backgroundColor: colors.background }}>
      <ErrorState onRetry={retry} />
    </View>
  );
}
