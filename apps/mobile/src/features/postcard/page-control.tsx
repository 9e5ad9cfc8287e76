import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../shared/components/icon-button';
import { Text } from '../../shared/components/text';

interface PageControlProps {
  pageIndex: number;
  pageCount: number;
  onSelectPage: (pageIndex: number) => void;
}

export function PageControl({ pageIndex, pageCount, onSelectPage }: PageControlProps) {
  return (
    <View style={styles.control}>
      <IconButton
        icon="chevronLeft"
        label="Previous page"
        disabled={pageIndex === 0}
        onPress={() => onSelectPage(pageIndex - 1)}
      />
      <Text aria-live="polite" variant="overline" color="textSecondary">
        {`Page ${pageIndex + 1} of ${pageCount}`}
      </Text>
      <IconButton
        icon="chevronRight"
        label="Next page"
        disabled={pageIndex === pageCount - 1}
        onPress={() => onSelectPage(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
