import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../shared/theme/theme';
import { BoardBackground } from './board-background';
import { resolveBackground } from './resolve-background';

/** Replaces `Screen` where a board's background fills the screen, behind the status bar too. */
export function DecoratedScreenLayout({
  backgroundId,
  children,
}: PropsWithChildren<{ backgroundId: string }>) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { contentScheme } = resolveBackground(backgroundId, useTheme().scheme);
  return (
    <BoardBackground backgroundId={backgroundId} style={{ flex: 1, paddingTop: insets.top }}>
      {isFocused && contentScheme === 'dark' && <StatusBar style="light" />}
      {children}
    </BoardBackground>
  );
}
