import { leafCorners, sizes, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { Button } from '../../../shared/components/button';
import { MaxFontScaleContext, Text } from '../../../shared/components/text';
import { createStyleHook } from '../../../shared/theme/theme';
import { CardIcon } from '../../cards/renderer/card-icon';
import { openBoxMembers } from '../box-routes';
import { COLUMN_HEADER_HEIGHT, MAX_COLUMN_FONT_SCALE } from './member-column';

/** Fills the second column while the user is the box's only member. */
export function InviteColumn({ boxId, width }: { boxId: string; width: number }) {
  const styles = useStyles();
  return (
    <MaxFontScaleContext value={MAX_COLUMN_FONT_SCALE}>
      <View style={[styles.column, { width }]}>
        <CardIcon icon="personAdd" size={56} />
        <Text variant="subheading" align="center">
          Invite someone
        </Text>
        <Text variant="label" color="textSecondary" align="center">
          Their day will show here, next to yours.
        </Text>
        <Button label="Invite" isCompact onPress={() => openBoxMembers(boxId)} />
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  column: {
    ...leafCorners,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: COLUMN_HEADER_HEIGHT + sizes.gridGap,
    padding: spacing.sm,
    backgroundColor: colors.accentSubtle,
  },
}));
