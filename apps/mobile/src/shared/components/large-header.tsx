import { spacing } from '@dayleaf/tokens';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext, Text } from './text';

interface LargeHeaderProps extends PropsWithChildren {
  overline: string;
  title: string | ReactElement;
}

/** The header of a tab: a serif title under a mono overline, with `children` as its actions. */
export function LargeHeader({ overline, title, children }: LargeHeaderProps) {
  return (
    <MaxFontScaleContext value={1.3}>
      <View style={styles.header}>
        <Text variant="overline" color="accent" numberOfLines={1}>
          {overline}
        </Text>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Text role="heading" variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit>
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {children}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  titleRow: { minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingTop: spacing.xxs },
});
