import { radii, sizes } from '@dayleaf/tokens';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { createStyleHook } from '../../../shared/theme/theme';
import { KEYPAD_ROWS, type KeypadKey } from './amount-input';

/** Below this window height, smaller keys keep the whole editor in view. */
const MIN_HEIGHT_FOR_LARGE_KEYS = 740;
const KEY_GAP = 6;

const KEY_LABELS: Partial<Record<KeypadKey, string>> = {
  separator: 'Decimal point',
  backspace: 'Backspace',
};

interface AmountKeypadProps {
  hasSeparator: boolean;
  onPressKey: (key: KeypadKey) => void;
}

export function AmountKeypad({ hasSeparator, onPressKey }: AmountKeypadProps) {
  const styles = useStyles();
  const { decimalSeparator } = useDeviceLocale();
  const hasLargeKeys = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_KEYS;

  function renderKey(key: KeypadKey): ReactElement {
    if (key === 'separator' && !hasSeparator) return <View key={key} style={styles.spacer} />;
    return (
      <Touchable
        key={key}
        aria-label={KEY_LABELS[key] ?? key}
        onPress={() => onPressKey(key)}
        style={[styles.key, hasLargeKeys && styles.largeKey]}
      >
        {key === 'backspace' ? (
          <Icon name="backspace" />
        ) : (
          <Text variant="keypad" maxFontSizeMultiplier={1.4}>
            {key === 'separator' ? decimalSeparator : key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {KEYPAD_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  keypad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  spacer: { flex: 1 },
  key: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInput,
  },
  largeKey: { minHeight: sizes.control },
}));
