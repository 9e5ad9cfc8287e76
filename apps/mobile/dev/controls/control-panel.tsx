import { spacing } from '@dayleaf/tokens';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../src/shared/components/banner';
import { Button } from '../../src/shared/components/button';
import { Chip } from '../../src/shared/components/chip';
import { ListGroup } from '../../src/shared/components/list-group';
import { ListRow } from '../../src/shared/components/list-row';
import { SectionTitle } from '../../src/shared/components/section-title';
import { Text } from '../../src/shared/components/text';
import { Toggle } from '../../src/shared/components/toggle';
import type { Severity } from '../../src/shared/feedback/severity';
import { useDevSettings, type DevPermission, type DevSettings } from '../dev-settings';
import { PERMISSION_OPTIONS, PRO_STATUS_OPTIONS, STORE_RESPONSE_OPTIONS } from './control-options';

type DevCommands = typeof devCommands;

function ChipGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View role="group" aria-label={title} style={{ gap: spacing.xxs }}>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

/** `getCommands` returns those of the app's frame, or undefined while the app is starting. */
export function ControlPanel({ getCommands }: { getCommands: () => DevCommands | undefined }) {
  const { deniedPermissions, storeResponse } = useDevSettings();
  const [isRunning, setIsRunning] = useState(false);
  const [result, setResult] = useState<{ severity: Severity; message: string }>();

  function runCommand(command: (commands: DevCommands) => Promise<void>, message: string): void {
    const commands = getCommands();
    if (!commands) return setResult({ severity: 'warning', message: 'The app is still starting.' });
    setResult(undefined);
    setIsRunning(true);
    command(commands)
      .then(() => setResult({ severity: 'info', message }))
      .catch((error) => setResult({ severity: 'danger', message: String(error) }))
      .finally(() => setIsRunning(false));
  }

  /** This window and the app's frame each have an instance of the store. */
  function updateSettings(settings: Partial<DevSettings>): void {
    useDevSettings.setState(settings);
    getCommands()?.updateSettings(settings);
  }

  function setPermission(permission: DevPermission, isGranted: boolean): void {
    const others = deniedPermissions.filter((denied) => denied !== permission);
    updateSettings({ deniedPermissions: isGranted ? others : [...others, permission] });
  }

  return (
    <View role="complementary" aria-label="Dev controls" style={styles.panel}>
      <View style={{ gap: spacing.xs }}>
        <Text role="heading" variant="title">
          Dev controls
        </Text>
        <Text variant="label" color="textSecondary">
          The sample has 400 days, three friends and a shared box. Loading it or setting a Pro
          status signs in as Alex, unless you’re signed in.
        </Text>
      </View>
      <Button
        label="Load sample journal"
        isBusy={isRunning}
        onPress={() => runCommand((commands) => commands.loadSampleAccount(), 'Sample loaded')}
      />
      <ChipGroup title="Set Pro status">
        {PRO_STATUS_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            disabled={isRunning}
            onPress={() => runCommand((commands) => commands.setProStatus(value), `Pro: ${label}`)}
          />
        ))}
      </ChipGroup>
      <ChipGroup title="Store response">
        {STORE_RESPONSE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === storeResponse}
            onPress={() => updateSettings({ storeResponse: value })}
          />
        ))}
      </ChipGroup>
      <ListGroup title="Permissions">
        {PERMISSION_OPTIONS.map(({ value, label }) => (
          <ListRow
            key={value}
            title={label}
            trailing={
              <Toggle
                label={label}
                value={!deniedPermissions.includes(value)}
                onChange={(isGranted) => setPermission(value, isGranted)}
              />
            }
          />
        ))}
      </ListGroup>
      {result && <Banner icon="info" {...result} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: 360, gap: spacing.lg, paddingVertical: spacing.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
