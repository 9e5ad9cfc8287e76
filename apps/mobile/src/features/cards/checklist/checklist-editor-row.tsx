import { radii, sizes, spacing } from '@dayleaf/tokens';
import type { ChecklistItem } from '@dayleaf/types';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CheckIndicator } from '../../../shared/components/check-indicator';
import { Divider } from '../../../shared/components/divider';
import { FieldError } from '../../../shared/components/field-error';
import { Icon } from '../../../shared/components/icon';
import { IconButton } from '../../../shared/components/icon-button';
import { Text } from '../../../shared/components/text';
import { TextInput } from '../../../shared/components/text-input';
import { Touchable } from '../../../shared/components/touchable';
import { playHaptic } from '../../../shared/feedback/haptics';
import type { ReorderControls } from '../../../shared/reorder/reorderable-item';
import { createStyleHook } from '../../../shared/theme/theme';
import { getItemError } from './checklist-draft';
import type { ItemActions } from './use-checklist-editor';

/** Below this window width, at a font scale of 1, the "Daily" label would crowd out the text. */
const MIN_WIDTH_FOR_LABEL = 360;

interface RepeatSwitchProps {
  label: string;
  isOn: boolean;
  onPress: () => void;
}

function RepeatSwitch({ label, isOn, onPress }: RepeatSwitchProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.pill, isOn && styles.activePill]}>
        <Icon name="repeat" size={18} color={isOn ? 'accent' : 'textSecondary'} />
        {isOn && width / fontScale >= MIN_WIDTH_FOR_LABEL && (
          <Text variant="captionStrong" color="accent">
            Daily
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface ChecklistEditorRowProps {
  item: ChecklistItem;
  canRepeat: boolean;
  isRepeating: boolean;
  autoFocus: boolean;
  actions: ItemActions;
  reorderControls: ReorderControls;
}

export function ChecklistEditorRow({
  item,
  canRepeat,
  isRepeating,
  autoFocus,
  actions,
  reorderControls: { index, dragGesture, accessibilityProps },
}: ChecklistEditorRowProps) {
  const styles = useStyles();
  const name = item.text.trim() || 'empty item';

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={item.done}
          onPress={() => {
            playHaptic('selection');
            actions.toggleDone(item);
          }}
          style={styles.control}
        >
          <CheckIndicator isChecked={item.done} />
        </Touchable>
        <TextInput
          label={`Item ${index + 1}`}
          placeholder="Something to do"
          autoFocus={autoFocus}
          multiline
          scrollEnabled={false}
          returnKeyType="next"
          submitBehavior="submit"
          value={item.text}
          onChangeText={(text) => actions.changeText(item, text)}
          onSubmitEditing={({ nativeEvent }) => actions.changeText(item, `${nativeEvent.text}\n`)}
          style={[styles.input, item.done && styles.doneInput]}
        />
        {canRepeat && (
          <RepeatSwitch
            label={`Repeat ${name} daily`}
            isOn={isRepeating}
            onPress={() => actions.toggleRepeat(item)}
          />
        )}
        <IconButton
          icon="close"
          iconSize={18}
          color="textSecondary"
          label={`Remove ${name}`}
          onPress={() => void actions.removeItem(item)}
        />
        <GestureDetector gesture={dragGesture}>
          <View
            accessible
            role="img"
            aria-label={`Reorder ${name}`}
            collapsable={false}
            style={styles.control}
            {...accessibilityProps}
          >
            <Icon name="dragHandle" size={20} color="textSecondary" />
          </View>
        </GestureDetector>
      </View>
      <FieldError message={getItemError(item)} />
      <Divider />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: spacing.xxs, paddingTop: spacing.xxs, backgroundColor: colors.surface },
  // The negative margin aligns the outer icons, not their touch areas, with the sheet's content.
  row: { flexDirection: 'row', alignItems: 'flex-start', marginHorizontal: -10 },
  control: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  doneInput: { color: colors.textSecondary },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  activePill: { backgroundColor: colors.accentSubtle },
}));
