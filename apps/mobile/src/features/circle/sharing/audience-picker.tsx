import { sizes, spacing } from '@dayleaf/tokens';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../shared/components/avatar';
import { CheckIndicator } from '../../../shared/components/check-indicator';
import { Divider } from '../../../shared/components/divider';
import { Icon } from '../../../shared/components/icon';
import { SegmentedControl } from '../../../shared/components/segmented-control';
import { Text } from '../../../shared/components/text';
import { Toggle } from '../../../shared/components/toggle';
import { Touchable } from '../../../shared/components/touchable';
import type { Friend } from '../circle-types';
import { resolveRecipientIds, type SharingDraft } from './sharing-draft';

const AUDIENCE_OPTIONS = [
  { value: 'all', label: 'All friends' },
  { value: 'selected', label: 'Choose friends' },
] as const;

function FriendCheckbox({
  friend,
  isChecked,
  onPress,
}: {
  friend: Friend;
  isChecked: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={friend.displayName}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.friend}
    >
      <Avatar userId={friend.id} displayName={friend.displayName} size={36} />
      <Text style={styles.fill}>{friend.displayName}</Text>
      <CheckIndicator isChecked={isChecked} />
    </Touchable>
  );
}

interface AudiencePickerProps {
  friends: readonly Friend[];
  draft: SharingDraft;
  onChange: (edits: Partial<SharingDraft>) => void;
}

export function AudiencePicker({ friends, draft, onChange }: AudiencePickerProps) {
  const friendIds = friends.map(({ id }) => id);
  const checkedIds = resolveRecipientIds(draft, friendIds);

  function toggleFriend(friendId: string): void {
    const selectedIds = checkedIds.includes(friendId)
      ? checkedIds.filter((id) => id !== friendId)
      : [...checkedIds, friendId];
    onChange({ audience: 'selected', selectedIds });
  }

  return (
    <View style={styles.picker}>
      <View style={styles.row}>
        <Text aria-hidden variant="bodyStrong" style={styles.fill}>
          Share with circle
        </Text>
        <Toggle
          label="Share with circle"
          value={draft.isShared}
          onChange={(isShared) => onChange({ isShared })}
        />
      </View>
      {draft.isShared && friends.length > 0 && (
        <>
          <SegmentedControl
            label="Who can see this day"
            options={AUDIENCE_OPTIONS}
            value={draft.audience}
            onChange={(audience) => onChange({ audience })}
          />
          <View>
            {friends.map((friend, index) => (
              <Fragment key={friend.id}>
                {index > 0 && <Divider />}
                <FriendCheckbox
                  friend={friend}
                  isChecked={checkedIds.includes(friend.id)}
                  onPress={() => toggleFriend(friend.id)}
                />
              </Fragment>
            ))}
          </View>
        </>
      )}
      <View style={styles.row}>
        <Icon name="lock" size={18} color="textSecondary" />
        <Text variant="label" color="textSecondary" style={styles.fill}>
          Your expenses are never shared.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  friend: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  fill: { flex: 1 },
});
