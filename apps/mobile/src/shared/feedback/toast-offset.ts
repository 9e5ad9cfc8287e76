import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { create } from 'zustand';

export const useToastOffsetStore = create<{ offsets: DerivedValue<number>[] }>(() => ({
  offsets: [],
}));

/** Keeps toasts at least `offset` points above the window's bottom edge while the route has focus. */
export function useToastOffset(offset: DerivedValue<number>): void {
  useFocusEffect(useCallback(() => addOffset(offset), [offset]));
}

/** Returns the function that removes `offset`. */
function addOffset(offset: DerivedValue<number>): () => void {
  useToastOffsetStore.setState(({ offsets }) => ({ offsets: [...offsets, offset] }));
  return () =>
    useToastOffsetStore.setState(({ offsets }) => ({
      offsets: offsets.filter((storedOffset) => storedOffset !== offset),
    }));
}
