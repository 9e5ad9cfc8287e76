import { spacing } from '@dayleaf/tokens';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@dayleaf/types';
import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { Chip } from '../../../shared/components/chip';
import { CATEGORY_APPEARANCES } from './expense-categories';

interface CategoryPickerProps {
  value: ExpenseCategory;
  onChange: (category: ExpenseCategory) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolledRef = useRef(false);

  function scrollToInitialValue({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({
      x: Math.max(nativeEvent.layout.x - spacing.xxl, 0),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label="Category"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {EXPENSE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          {...CATEGORY_APPEARANCES[category]}
          isSelected={category === value}
          onLayout={category === value ? scrollToInitialValue : undefined}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xxs },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
