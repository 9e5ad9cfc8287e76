import { colorsByScheme, radii, spacing } from '@dayleaf/tokens';
import { useFonts } from 'expo-font';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';

import { fontSources } from '../../src/shared/theme/fonts';
import { ColorSchemeContext } from '../../src/shared/theme/theme';
import { useDevSettings } from '../dev-settings';
import { ControlPanel } from './control-panel';

const MIN_WIDTH_FOR_PANEL = 840;
const PHONE_SIZE = { width: 390, height: 844 };

export function isWideBrowserWindow(): boolean {
  return window.self === window.top && window.innerWidth >= MIN_WIDTH_FOR_PANEL;
}

/** The app reads the window's size, so it runs in a frame of a phone's size beside the controls. */
export function PreviewShell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = colorsByScheme[scheme];
  const hasPanel = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  const [areFontsLoaded] = useFonts(fontSources);

  useEffect(() => {
    void useDevSettings.persist.rehydrate();
  }, []);

  const boxShadow = `0 0 0 1px ${colors.borderStrong}, 0 16px 48px ${colors.shadow}`;
  return (
    <ColorSchemeContext value={scheme}>
      <View
        style={[styles.page, hasPanel && styles.widePage, { backgroundColor: colors.surfaceMuted }]}
      >
        <View style={hasPanel ? [styles.phone, { boxShadow }] : StyleSheet.absoluteFill}>
          <iframe
            ref={frameRef}
            title="Dayleaf"
            src={location.href}
            style={{ flex: 1, border: 0 }}
          />
        </View>
        {hasPanel && areFontsLoaded && (
          <ScrollView style={styles.controls}>
            <ControlPanel getCommands={() => frameRef.current?.contentWindow?.window.devCommands} />
          </ScrollView>
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  widePage: { gap: spacing.xxl, padding: spacing.md },
  phone: {
    width: PHONE_SIZE.width,
    height: '100%',
    maxHeight: PHONE_SIZE.height,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  controls: { flexGrow: 0, height: '100%', maxHeight: PHONE_SIZE.height },
});
