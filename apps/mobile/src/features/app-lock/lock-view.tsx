import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { Logo } from '../../shared/components/logo';
import { createStyleHook } from '../../shared/theme/theme';
import { useAppLock } from './app-lock-provider';

export function LockView() {
  const styles = useStyles();
  const { status, requestUnlock } = useAppLock();
  const logo = <Logo size={84} />;
  return (
    <View style={styles.container}>
      {status === 'locked' ? (
        <EmptyState artwork={logo} title="Dayleaf is locked">
          <Button label="Unlock" icon="lock" onPress={requestUnlock} style={styles.button} />
        </EmptyState>
      ) : (
        logo
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  button: { minWidth: 200 },
}));
