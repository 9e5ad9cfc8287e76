import { spacing } from '@dayleaf/tokens';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components/button';
import { SectionTitle } from '../../../shared/components/section-title';

interface SectionHeaderProps {
  title: string;
  action: Pick<ComponentProps<typeof Button>, 'label' | 'aria-label' | 'icon' | 'onPress'>;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <SectionTitle>{title}</SectionTitle>
      <Button variant="plain" isCompact style={styles.button} {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: { paddingHorizontal: spacing.xxs },
});
