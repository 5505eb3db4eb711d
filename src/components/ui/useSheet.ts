import type { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useLayoutEffect, useRef } from 'react';

/**
 * Controls a Sheet, which presents itself when mounted. `onClose` must unmount the calling component.
 * Await `close` before navigating or opening another sheet or system dialog: iOS presents one at a time.
 */
export function useSheet(onClose: () => void) {
  const sheetRef = useRef<TrueSheet>(null);
  const isClosingRef = useRef(false);

  // On iOS a sheet that is unmounted while presented, as when the app locks, stays on screen as a snapshot.
  useLayoutEffect(
    () => () => {
      if (!isClosingRef.current) sheetRef.current?.dismiss(false).catch(() => undefined);
    },
    [],
  );

  return {
    attachSheet(sheet: TrueSheet | null): void {
      sheetRef.current = sheet;
    },
    handleDismiss(): void {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      onClose();
    },
    /** Resolves to true once closed, or at once to false for a repeated call, such as a double tap. */
    async close(): Promise<boolean> {
      if (isClosingRef.current) return false;
      isClosingRef.current = true;
      await sheetRef.current?.dismiss();
      onClose();
      return true;
    },
  };
}
