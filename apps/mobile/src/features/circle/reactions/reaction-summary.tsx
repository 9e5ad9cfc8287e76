import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../infrastructure/session/session-hooks';
import { Text } from '../../../shared/components/text';
import { formatNames } from '../circle-format';
import type { Reaction } from '../circle-types';

/** The emoji that a day received, and who chose them. */
export function ReactionSummary({ reactions }: { reactions: readonly Reaction[] }) {
  const userId = useAccount()?.id;
  if (reactions.length === 0) return null;
  const emojis = new Set(reactions.map(({ emoji }) => emoji));
  const otherNames = reactions
    .filter(({ user }) => user.id !== userId)
    .map(({ user }) => user.displayName);
  const names = otherNames.length < reactions.length ? ['You', ...otherNames] : otherNames;
  return (
    <View style={styles.summary}>
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {[...emojis].join(' ')}
      </Text>
      <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.names}>
        {formatNames(names)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  names: { flex: 1 },
});
