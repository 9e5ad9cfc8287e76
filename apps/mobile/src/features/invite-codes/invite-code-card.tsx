import { colorsByScheme, leafCorners, spacing } from '@dayleaf/tokens';
import { setStringAsync as writeClipboard } from 'expo-clipboard';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../infrastructure/services';
import { Button } from '../../shared/components/button';
import { IconButton } from '../../shared/components/icon-button';
import { Text } from '../../shared/components/text';
import { showMenu, showToast, type MenuItem } from '../../shared/feedback/feedback';
import { ColorSchemeContext } from '../../shared/theme/theme';
import { formatInviteCode } from './invite-code';

/** The dark scheme's accent is too bright for an area of this size. */
const CARD_SCHEME = 'light';
const MIN_WIDTH_FOR_SEND_ICON = 360;

interface InviteCodeCardProps {
  overline: string;
  code: string;
  /** The text that Send passes to the system share sheet. */
  shareMessage: string;
  /** Follow "Copy code" in the card's menu. */
  menuItems?: readonly MenuItem[];
}

function showFailureToast(): void {
  showToast({ severity: 'danger', message: 'That didn’t work. Please try again.' });
}

export function InviteCodeCard({
  overline,
  code,
  shareMessage,
  menuItems = [],
}: InviteCodeCardProps) {
  const hasSendIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_SEND_ICON;
  const { sharing } = useServices();
  const formattedCode = formatInviteCode(code);

  function copyCode(): void {
    writeClipboard(formattedCode).then(
      () => showToast({ message: 'Code copied' }),
      showFailureToast,
    );
  }

  function openMenu(): void {
    showMenu({
      title: formattedCode,
      items: [{ label: 'Copy code', icon: 'copy', onPress: copyCode }, ...menuItems],
    });
  }

  return (
    <ColorSchemeContext value={CARD_SCHEME}>
      <View style={styles.card}>
        <View style={styles.header}>
          <Text
            variant="overline"
            color="onAccent"
            maxFontSizeMultiplier={1.4}
            style={styles.overline}
          >
            {overline}
          </Text>
          <IconButton icon="more" label="Code options" color="onAccent" onPress={openMenu} />
        </View>
        <View style={styles.body}>
          <Text testID="invite-code" variant="code" color="onAccent" maxFontSizeMultiplier={1.4}>
            {formattedCode}
          </Text>
          <Button
            label="Send"
            icon={hasSendIcon ? 'share' : undefined}
            variant="plain"
            isCompact
            onPress={() => void sharing.shareText(shareMessage).catch(showFailureToast)}
            style={styles.sendButton}
          />
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const colors = colorsByScheme[CARD_SCHEME];
const styles = StyleSheet.create({
  card: { ...leafCorners, paddingLeft: spacing.md, backgroundColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  overline: { flex: 1 },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingRight: spacing.sm,
    paddingBottom: spacing.md,
  },
  sendButton: { backgroundColor: colors.onAccent },
});
