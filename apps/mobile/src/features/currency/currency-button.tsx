import { radii, sizes, spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { ModalOverlay } from '../../shared/feedback/modal-overlay';
import { Sheet } from '../../shared/sheet/sheet';
import { useSheetController } from '../../shared/sheet/use-sheet-controller';
import { createStyleHook } from '../../shared/theme/theme';
import { CurrencyList } from './currency-list';

interface CurrencyButtonProps {
  currency: string;
  onChange: (currency: string) => void;
}

function CurrencySheet({
  currency,
  onChange,
  onClosed,
}: CurrencyButtonProps & { onClosed: () => void }) {
  const controller = useSheetController(onClosed);
  return (
    <ModalOverlay label="Currency picker" onRequestClose={controller.close}>
      <Sheet controller={controller} title="Currency" isFullHeight>
        <CurrencyList
          selectedCode={currency}
          paddingHorizontal={spacing.lg}
          onSelect={(code) => {
            onChange(code);
            controller.close();
          }}
        />
      </Sheet>
    </ModalOverlay>
  );
}

/** Shows `currency`, and opens the picker over the current sheet. */
export function CurrencyButton({ currency, onChange }: CurrencyButtonProps) {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <Touchable aria-label={`Currency: ${currency}`} onPress={openPicker} style={styles.button}>
        <Text variant="labelStrong">{currency}</Text>
        <Icon name="chevronDown" size={18} />
      </Touchable>
      {isPickerOpen && (
        <CurrencySheet
          currency={currency}
          onChange={onChange}
          onClosed={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
