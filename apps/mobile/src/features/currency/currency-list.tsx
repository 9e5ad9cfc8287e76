import { radii, spacing } from '@dayleaf/tokens';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { TextField } from '../../shared/components/text-field';
import { Touchable } from '../../shared/components/touchable';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { createStyleHook } from '../../shared/theme/theme';
import { searchCurrencies, type Currency } from './currency-search';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'JPY', 'CNY'];

interface CurrencyRowProps {
  currency: Currency;
  isSelected: boolean;
  onSelect: (code: string) => void;
}

function CurrencyRow({ currency: { code, name }, isSelected, onSelect }: CurrencyRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${code}`}
      aria-checked={isSelected}
      onPress={() => onSelect(code)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Text
        variant="labelStrong"
        color={isSelected ? 'accent' : 'textSecondary'}
        style={styles.code}
      >
        {code}
      </Text>
      <Text style={styles.name}>{name}</Text>
      {isSelected && <Icon name="check" size={20} color="accent" />}
    </Touchable>
  );
}

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
  paddingHorizontal: number;
}

/** A search field above every ISO 4217 currency. It fills its parent. */
export function CurrencyList({ selectedCode, onSelect, paddingHorizontal }: CurrencyListProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { currencyCode: regionCode } = useDeviceLocale();
  const [query, setQuery] = useState('');
  // Fixed at mount, so that a row does not move when it is selected.
  const [preferredCodes] = useState([selectedCode, regionCode, ...COMMON_CODES]);

  return (
    <View style={[styles.container, { paddingHorizontal }]}>
      <TextField
        label="Search currencies"
        placeholder="Currency or country"
        icon="search"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        // Each query starts at the top of its results.
        key={query}
        data={searchCurrencies(query, preferredCodes)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        renderItem={({ item }) => (
          <CurrencyRow
            currency={item}
            isSelected={item.code === selectedCode}
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyMessage}>
            No currency matches that. Try a country’s name.
          </Text>
        }
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, gap: spacing.xs },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  selectedRow: { backgroundColor: colors.accentSubtle },
  code: { minWidth: 36 },
  name: { flex: 1 },
  emptyMessage: { padding: spacing.xl },
}));
