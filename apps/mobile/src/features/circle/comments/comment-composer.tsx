import { radii, sizes, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '../../../shared/components/bottom-bar';
import { FieldError } from '../../../shared/components/field-error';
import { IconButton } from '../../../shared/components/icon-button';
import { TextInput } from '../../../shared/components/text-input';
import { createStyleHook } from '../../../shared/theme/theme';
import type { DayKey } from '../circle-types';
import { useCommentDraft } from './use-comment-draft';

const MAX_INPUT_HEIGHT = 128;

/** The last child of a screen. It grows by the keyboard's height, so its input stays above it. */
export function CommentComposer({ day, onFocus }: { day: DayKey; onFocus: () => void }) {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const draft = useCommentDraft(day);
  // `keyboardOffset` is negative while the keyboard is open.
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(spacing.sm - keyboardOffset.get(), bottomInset),
  }));

  return (
    <BottomBar style={styles.bar}>
      <View style={styles.content}>
        <FieldError message={draft.error} />
        <View style={styles.row}>
          <TextInput
            label="Write a comment"
            placeholder="Write a comment"
            multiline
            value={draft.input}
            onChangeText={draft.changeInput}
            onFocus={onFocus}
            style={styles.input}
          />
          <IconButton
            icon="arrowUp"
            label="Send comment"
            color={draft.canSend ? 'onAccent' : 'accent'}
            disabled={!draft.canSend}
            onPress={draft.sendComment}
            style={draft.canSend ? styles.sendButton : styles.disabledSendButton}
          />
        </View>
      </View>
      <Animated.View style={spacerStyle} />
    </BottomBar>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { gap: spacing.xs, paddingTop: 10, paddingHorizontal: sizes.screenMargin },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInput,
  },
  sendButton: { backgroundColor: colors.accent },
  disabledSendButton: { opacity: 1, backgroundColor: colors.accentSubtle },
}));
