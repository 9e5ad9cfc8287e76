import { spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Button } from '../src/shared/components/button';
import { Panel } from '../src/shared/components/panel';
import { Text } from '../src/shared/components/text';
import { TextField } from '../src/shared/components/text-field';
import { ModalOverlay } from '../src/shared/feedback/modal-overlay';
import { useTheme } from '../src/shared/theme/theme';

const TEST_USER_NAMES = ['Alex', 'Mara', 'Jon', 'Ines'];

const useLoginRequest = create<{ resolve: ((idToken: string | null) => void) | null }>(() => ({
  resolve: null,
}));

/** Replaces Google's account chooser. The dev server accepts `dev:<name>` as an ID token. */
export function requestTestIdToken(): Promise<string | null> {
  return new Promise((resolve) => useLoginRequest.setState({ resolve }));
}

function selectUser(name: string | null): void {
  useLoginRequest.getState().resolve?.(name ? `dev:${name}` : null);
  useLoginRequest.setState({ resolve: null });
}

export function TestLoginChooser() {
  const isOpen = useLoginRequest(({ resolve }) => resolve !== null);
  const [typedName, setTypedName] = useState('');
  const { colors } = useTheme();
  if (!isOpen) return null;
  return (
    <ModalOverlay label="Test logins" onRequestClose={() => selectUser(null)}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Panel style={styles.panel}>
          <Text role="heading" variant="heading">
            Choose a test login
          </Text>
          <View style={styles.names}>
            {TEST_USER_NAMES.map((name) => (
              <Button
                key={name}
                isCompact
                label={name}
                variant="secondary"
                onPress={() => selectUser(name)}
              />
            ))}
          </View>
          <TextField
            label="Another name"

            value={typedName}
            onChangeText={setTypedName}
          />
          <Button
            label="Continue"
            disabled={typedName.trim() === ''}
            onPress={() => selectUser(typedName.trim())}
          />
          <Button label="Cancel" variant="neutral" onPress={() => selectUser(null)} />
        </Panel>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  // The panel is at the top, where the keyboard does not cover it.
  scrim: { flex: 1, padding: spacing.md, paddingTop: 2 * spacing.xxl },
  panel: { gap: spacing.sm, padding: spacing.lg },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
