import { durations, radii, spacing } from '@dayleaf/tokens';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '../components/button';
import { IconBadge } from '../components/icon-badge';
import { Text } from '../components/text';
import { createStyleHook } from '../theme/theme';
import type { ActiveDialog } from './feedback';
import { ModalOverlay } from './modal-overlay';

export function Dialog({
  title,
  message,
  icon,
  severity,
  buttons,
  dismissLabel = 'Cancel',
  onDismiss,
}: ActiveDialog) {
  const styles = useStyles();
  return (
    <ModalOverlay label={title} onRequestClose={onDismiss}>
      <Animated.View entering={FadeIn.duration(durations.short)} style={styles.scrim}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={styles.dialog}
          >
            <IconBadge icon={icon} severity={severity} />
            <View style={styles.group}>
              <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
            </View>
            <View style={styles.group}>
              {buttons.map((button) => (
                <Button key={button.label} {...button} />
              ))}
              <Button label={dismissLabel} variant="neutral" onPress={onDismiss} />
            </View>
          </View>
        </ScrollView>
      </Animated.View>
    </ModalOverlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 64,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.md,
    padding: 24,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  group: { gap: spacing.xs },
}));
