import { radii } from '@dayleaf/tokens';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '../../../shared/components/icon-button';
import type { LocalDate } from '../../../shared/dates/local-date';
import { createStyleHook } from '../../../shared/theme/theme';
import { openCardPicker } from './open-card-picker';

export const ADD_BUTTON_SIZE = 56;

export function AddCardButton({ date, style }: { date: LocalDate; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <IconButton
      icon="add"
      label="Add card"
      color="onAccent"
      iconSize={28}
      onPress={() => openCardPicker(date)}
      style={[styles.button, style]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 10px ${colors.shadow}`,
  },
}));
