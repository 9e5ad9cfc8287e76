import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { ButtonVariant } from '../components/button';
import type { IconName } from '../components/icon-symbols';
import type { Severity } from './severity';

export interface ToastOptions {
  message: string;
  severity?: Severity;
  action?: { label: string; onPress: () => void };
}

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface MenuOptions {
  title: string;
  items: readonly MenuItem[];
}

interface DialogContent {
  title: string;
  message?: string;
  icon: IconName;
  severity?: Severity;
  /** The label of the last button, which dismisses the dialog. The default is "Cancel". */
  dismissLabel?: string;
}

interface DialogAction<Value> {
  value: Value;
  label: string;
  variant?: ButtonVariant;
}

export interface ActiveDialog extends DialogContent {
  buttons: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  onDismiss: () => void;
}

interface FeedbackState {
  toast: ToastOptions | null;
  menu: MenuOptions | null;
  dialog: ActiveDialog | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({
  toast: null,
  menu: null,
  dialog: null,
}));

export function showToast(toast: ToastOptions): void {
  useFeedbackStore.setState({ toast });
}

export function hideToast(): void {
  useFeedbackStore.setState({ toast: null });
}

/** Shows a sheet of actions. The selected item's `onPress` runs after the sheet has closed. */
export function showMenu(menu: MenuOptions): void {
  Keyboard.dismiss();
  useFeedbackStore.setState({ menu });
}

export function hideMenu(): void {
  useFeedbackStore.setState({ menu: null });
}

/** Resolves with the selected action's `value`, or null when the dialog is dismissed. */
export function showDialog<const Value>({
  actions = [],
  ...content
}: DialogContent & { actions?: readonly DialogAction<Value>[] }): Promise<Value | null> {
  Keyboard.dismiss();
  useFeedbackStore.getState().dialog?.onDismiss();
  return new Promise((resolve) => {
    function closeDialog(value: Value | null): void {
      useFeedbackStore.setState({ dialog: null });
      resolve(value);
    }
    const buttons = actions.map(({ value, ...button }) => ({
      ...button,
      onPress: () => closeDialog(value),
    }));
    useFeedbackStore.setState({
      dialog: { ...content, buttons, onDismiss: () => closeDialog(null) },
    });
  });
}

/** Asks before an action that removes something. */
export async function confirmDestructiveAction({
  confirmLabel = 'Delete',
  icon = 'delete',
  ...content
}: {
  title: string;
  message?: string;
  confirmLabel?: string;
  icon?: IconName;
}): Promise<boolean> {
  const selection = await showDialog({
    ...content,
    icon,
    severity: 'danger',
    actions: [{ value: 'confirm', label: confirmLabel, variant: 'danger' }],
  });
  return selection === 'confirm';
}
