import { getStringAsync as readClipboard } from 'expo-clipboard';

import { IconButton } from '../../shared/components/icon-button';
import { TextField } from '../../shared/components/text-field';
import { showToast } from '../../shared/feedback/feedback';
import { formatInviteCode, getInviteCodeError, normalizeInviteCode } from './invite-code';

interface InviteCodeFieldProps {
  /** The text as typed. Pass it through `normalizeInviteCode` before sending it. */
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function InviteCodeField({ value, error, onChange, onSubmit }: InviteCodeFieldProps) {
  async function pasteCode(): Promise<void> {
    const text = await readClipboard().catch(() => '');
    if (getInviteCodeError(text)) showToast({ message: 'Copy a code first, then paste it here.' });
    else onChange(formatInviteCode(normalizeInviteCode(text)));
  }

  return (
    <TextField
      label="Invite code"
      placeholder="ABCD-2345"
      variant="code"
      maxFontSizeMultiplier={1.1}
      autoFocus={value === ''}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="ascii-capable"
      returnKeyType="go"
      submitBehavior="submit"
      value={value}
      error={error}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton icon="paste" label="Paste" color="accent" onPress={() => void pasteCode()} />
      }
    />
  );
}
