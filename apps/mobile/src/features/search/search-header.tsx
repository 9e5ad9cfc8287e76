import { radii, sizes, spacing } from '@dayleaf/tokens';
import type { CardType } from '@dayleaf/types';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../shared/components/chip';
import { Icon } from '../../shared/components/icon';
import { IconButton } from '../../shared/components/icon-button';
import { MaxFontScaleContext, Text } from '../../shared/components/text';
import { TextInput } from '../../shared/components/text-input';
import { Touchable } from '../../shared/components/touchable';
import { navigateBack } from '../../shared/navigation/navigate-back';
import { createStyleHook } from '../../shared/theme/theme';
import type { SearchRequest } from './search-repository';

const TYPE_FILTERS: { type: CardType | null; label: string }[] = [
  { type: null, label: 'All' },
  { type: 'note', label: 'Notes' },
  { type: 'checklist', label: 'Checklists' },
  { type: 'link', label: 'Links' },
  { type: 'expense', label: 'Expenses' },
  { type: 'weather', label: 'Places' },
];

export type SearchCriteria = Pick<SearchRequest, 'query' | 'type'>;

export function SearchHeader({
  criteria: { query, type },
  onChange,
}: {
  criteria: SearchCriteria;
  onChange: (criteria: SearchCriteria) => void;
}) {
  const styles = useStyles();
  return (
    <MaxFontScaleContext value={1.4}>
      <View style={styles.queryRow}>
        <View style={styles.field}>
          <Icon name="search" size={20} />
          <TextInput
            label="Search your journal"
            placeholder="Search your journal"
            value={query}
            onChangeText={(text) => onChange({ query: text, type })}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.input}
          />
          {query !== '' && (
            <IconButton
              icon="close"
              label="Clear search"
              iconSize={18}
              color="textSecondary"
              onPress={() => onChange({ query: '', type })}
            />
          )}
        </View>
        <Touchable onPress={navigateBack} style={styles.cancelButton}>
          <Text color="accent">Cancel</Text>
        </Touchable>
      </View>
      <View role="radiogroup" aria-label="Card type">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          {TYPE_FILTERS.map((filter) => (
            <Chip
              key={filter.label}
              label={filter.label}
              isSelected={filter.type === type}
              onPress={() => onChange({ query, type: filter.type })}
            />
          ))}
        </ScrollView>
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  queryRow: { flexDirection: 'row', paddingLeft: sizes.screenMargin, paddingVertical: spacing.xs },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
  cancelButton: { justifyContent: 'center', paddingHorizontal: sizes.screenMargin },
  filters: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxs },
}));
