import { useState, type PropsWithChildren } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { ModalOverlay } from '../../shared/feedback/modal-overlay';
import { useAppLock } from './app-lock-provider';
import { LockView } from './lock-view';

/**
 * Covers every screen, sheet and overlay while the journal is hidden. `children` are the root's
 * own overlays, which wait for the unlock: one that opened later would be drawn on top.
 */
export function LockOverlayGuard({ children }: PropsWithChildren) {
  const { status } = useAppLock();
  if (status === 'unlocked') return children;
  return (
    <ModalOverlay label="App lock" onRequestClose={() => BackHandler.exitApp()}>
      <LockView />
    </ModalOverlay>
  );
}

/**
 * Hides one route, from screen readers too, and keeps its state. A route that opens while locked
 * mounts only after the unlock. It draws the lock itself meanwhile, because iOS presents a new
 * sheet above an existing overlay.
 */
export function LockRouteGuard({ children }: PropsWithChildren) {
  const isUnlocked = useAppLock().status === 'unlocked';
  const [isContentMounted, setIsContentMounted] = useState(isUnlocked);
  if (isUnlocked && !isContentMounted) setIsContentMounted(true);

  if (!isContentMounted) return <LockView />;
  return (
    <View
      aria-hidden={!isUnlocked}
      collapsable={false}
      style={[styles.route, !isUnlocked && styles.hiddenRoute]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flex: 1 },
  hiddenRoute: { opacity: 0, pointerEvents: 'none' },
});
