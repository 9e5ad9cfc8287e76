import { leafCorners, spacing } from '@dayleaf/tokens';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Text } from '../../../shared/components/text';
import { createStyleHook } from '../../../shared/theme/theme';
import { BoardGrid } from '../../cards/renderer/board-grid';

/** A friend's cards. A shared day has none if it is empty or holds only expenses. */
export function SharedBoard(props: Omit<ComponentProps<typeof BoardGrid>, 'mode'>) {
  const styles = useStyles();
  if (props.cards.length > 0) return <BoardGrid mode="readOnly" {...props} />;
  return (
    <View style={styles.placeholder}>
      <Text variant="prose" color="textSecondary" align="center">
        Nothing on this day yet
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  placeholder: {
    ...leafCorners,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
