import { sizes, spacing } from '@dayleaf/tokens';
import type { CardType } from '@dayleaf/types';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { derivePersonalCardId } from '../../../infrastructure/journal/derived-ids';
import { Avatar } from '../../../shared/components/avatar';
import { MaxFontScaleContext, Text } from '../../../shared/components/text';
import { useToday } from '../../../shared/dates/today-store';
import { CARD_APPEARANCES } from '../../cards/card-appearance';
import { PERSONAL_CARD_TYPES } from '../../cards/card-types';
import { buildEditorHref } from '../../cards/editor/editor-target';
import { CARD_SPANS } from '../../cards/grid/card-size';
import type { BoxDay } from '../../cards/storage/box-card-repository';
import { findPersonalCard, getMemberLabel } from '../box-members';
import type { Box, BoxMember } from '../box-repository';
import { BoxCardTile } from './box-card-tile';
import { AddCardPlaceholder, EmptyCardPlaceholder } from './card-placeholder';

export const COLUMN_HEADER_HEIGHT = 28;
/** The rows of all columns must stay aligned, so none can grow with its text. */
export const MAX_COLUMN_FONT_SCALE = 1.3;

interface MemberColumnProps {
  box: Box;
  day: BoxDay;
  member: BoxMember;
  width: number;
}

function PersonalCardSlot({
  box,
  day,
  member: { userId },
  width,
  type,
}: MemberColumnProps & { type: CardType }) {
  const isPastDay = day.date < useToday();
  const card = findPersonalCard(day, userId, type);
  const height = (width - sizes.gridGap) / 2;
  const { label } = CARD_APPEARANCES[type];

  function openEditor(): void {
    const target = { boxId: box.id, date: day.date, type };
    const cardId = derivePersonalCardId({ ...target, authorId: userId });
    router.navigate(buildEditorHref({ ...target, cardId }));
  }

  if (card) {
    return (
      <BoxCardTile box={box} card={{ ...card, ...CARD_SPANS.wide }} width={width} height={height} />
    );
  }
  if (userId === box.accountId) {
    return <AddCardPlaceholder label={label} height={height} onPress={openEditor} />;
  }
  const message = `No ${label.toLowerCase()}${isPastDay ? '' : ' yet'}`;
  return <EmptyCardPlaceholder message={message} height={height} />;
}

export function MemberColumn(props: MemberColumnProps) {
  const { box, member, width } = props;
  return (
    <MaxFontScaleContext value={MAX_COLUMN_FONT_SCALE}>
      <View style={{ width, gap: sizes.gridGap }}>
        <View style={styles.header}>
          <Avatar
            userId={member.userId}
            displayName={member.displayName}
            size={COLUMN_HEADER_HEIGHT}
          />
          <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {getMemberLabel(box, member.userId)}
          </Text>
        </View>
        {PERSONAL_CARD_TYPES.map((type) => (
          <PersonalCardSlot key={type} type={type} {...props} />
        ))}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
});
