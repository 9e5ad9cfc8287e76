import { spacing, textVariants } from '@dayleaf/tokens';
import { useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FieldError } from '../../../shared/components/field-error';
import { FittedText } from '../../../shared/components/fitted-text';
import { Touchable } from '../../../shared/components/touchable';
import { playHaptic } from '../../../shared/feedback/haptics';
import { useAnnouncement } from '../../../shared/feedback/use-announcement';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { formatPartialAmount, hasMinorUnit } from '../../../shared/money/money-format';
import { CurrencyButton } from '../../currency/currency-button';
import { applyKey, type KeypadKey, type Money } from './amount-input';
import { AmountKeypad } from './amount-keypad';

const AMOUNT_HEIGHT = textVariants.figure.lineHeight;

interface AmountEntryProps extends PropsWithChildren {
  /** `amount` is partly typed; `parseAmount` completes it. */
  value: Money;
  error: string | undefined;
  onChange: (edits: Partial<Money>) => void;
}

/** An amount with its currency, and the keypad. `children` are the fields between the two. */
export function AmountEntry({
  value: { amount, currency },
  error,
  onChange,
  children,
}: AmountEntryProps) {
  const { languageTag } = useDeviceLocale();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [amountWidth, setAmountWidth] = useState(Infinity);
  const [keyError, setKeyError] = useState<string>();
  const amountText = formatPartialAmount(amount, currency, languageTag);
  useAnnouncement(amount === '' ? undefined : amountText);

  function pressKey(key: KeypadKey): void {
    const result = applyKey(amount, key);
    playHaptic('selection');
    setKeyError(result.error);
    onChange({ amount: result.amount });
  }

  return (
    <>
      <View>
        <View style={styles.row}>
          <Touchable
            aria-label={`Amount: ${amountText}`}
            onPress={() => Keyboard.dismiss()}
            onLayout={(event) => setAmountWidth(event.nativeEvent.layout.width)}
            style={styles.amount}
          >
            <FittedText
              variant="figure"
              color={amount === '' ? 'textSecondary' : 'textPrimary'}
              maxWidth={amountWidth}
              maxHeight={AMOUNT_HEIGHT}
            >
              {amountText}
            </FittedText>
          </Touchable>
          <CurrencyButton currency={currency} onChange={(code) => onChange({ currency: code })} />
        </View>
        <FieldError message={error ?? keyError} />
      </View>
      {children}
      {!isKeyboardVisible && (
        <AmountKeypad hasSeparator={hasMinorUnit(currency)} onPressKey={pressKey} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  amount: { flex: 1, height: AMOUNT_HEIGHT, justifyContent: 'center' },
});
